import {useWindowDimensions} from 'react-native';
import {isCramped} from './tokens';

export function useCramped(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return isCramped(width, fontScale);
}
