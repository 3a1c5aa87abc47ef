import {NO_FILTER} from '@guiche/core/debts/filter';
import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {TabScreen} from '@/components/organisms/TabScreen';
import {useAppDispatch, useAppSelector} from '@/hooks/store';
import type {TabParams} from '@/navigation/types';
import {selectLink} from '@/store/account/selectors';
import {DebtBrowser} from './components/DebtBrowser';
import {filterChanged} from './filter-slice';
import {selectDebtFilter} from './selectors';

export function DebtsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Debts'>): ReactElement {
  const {t} = useTranslation('debts');
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectDebtFilter);
  const {municipalityId, status = null} = route.params ?? {};
  const linked = useAppSelector(
    state => selectLink(state, municipalityId ?? '')?.municipalityId ?? null,
  );

  // Params ask for a filter once; after that the citizen's choices hold.
  useEffect(() => {
    if (!linked && !status) return;
    dispatch(filterChanged({...NO_FILTER, municipalityId: linked, status}));
    navigation.setParams({municipalityId: undefined, status: undefined});
  }, [dispatch, navigation, linked, status]);

  return (
    <TabScreen title={t('title')} subtitle={t('subtitle')} scroll={false}>
      <DebtBrowser
        filter={filter}
        onFilter={change => dispatch(filterChanged(change))}
      />
    </TabScreen>
  );
}
