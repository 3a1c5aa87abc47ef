import {useNavigation} from '@react-navigation/native';

/** A screen opened from its address has nothing behind it but the start. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) return navigation.goBack();
    const start = navigation.getState()?.routeNames[0];
    if (start) navigation.reset({routes: [{name: start as never}]});
  };
}
