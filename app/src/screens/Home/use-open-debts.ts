import type {Standing} from '@guiche/core/debts/calendar';
import {useNavigation} from '@react-navigation/native';
import {useAppDispatch} from '@/hooks/store';
import {filterChanged} from '@/screens/Debts/filter-slice';

/** Opens Debts on exactly the debts that a figure on Home adds up. */
export function useOpenDebts(): (status: Standing) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return status => {
    dispatch(filterChanged({status, taxType: null}));
    navigation.navigate('Main', {screen: 'Debts'});
  };
}
