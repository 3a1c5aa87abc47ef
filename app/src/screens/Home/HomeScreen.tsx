import {type ReactElement, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/atoms/Card';
import {EmptyState} from '@/components/molecules/EmptyState';
import {LoadFailed} from '@/components/molecules/LoadFailed';
import {Loading} from '@/components/molecules/Loading';
import {SyncBanner} from '@/components/organisms/SyncBanner';
import {TabScreen} from '@/components/organisms/TabScreen';
import {useCachedList} from '@/components/organisms/use-cached-list';
import {useAppSelector} from '@/hooks/store';
import {selectDebtFilter} from '@/screens/Debts/selectors';
import {useResumeSlip} from '@/screens/Slips/use-resume-slip';
import {selectLinks, selectUser} from '@/store/account/selectors';
import {Balance} from './components/Balance';
import {Counters} from './components/Counters';
import {DebtChart} from './components/DebtChart';
import {FavouriteCities} from './components/FavouriteCities';
import {NextBill} from './components/NextBill';
import {selectOverview} from './selectors';

export function HomeScreen(): ReactElement {
  useResumeSlip();
  const {t} = useTranslation('home');
  const name = useAppSelector(state => selectUser(state)?.name.split(' ')[0]);
  const linked = useAppSelector(state => selectLinks(state).length > 0);
  const overview = useAppSelector(selectOverview);
  const city = useAppSelector(selectDebtFilter).municipalityId ?? undefined;
  const list = useCachedList('debts', city);
  // Until the debts arrive, a total of zero would read as "you owe nothing".
  const failure = overview.count === 0 && list.error;
  const known = !list.loading && !failure && !list.unavailable;
  // The total and the next bill are drawn first; what lies below follows.
  const drawn = useDeferredValue(true, false);

  return (
    <TabScreen
      title={name ? t('greeting', {name}) : t('greetingAnyone')}
      header={linked && <Balance overview={known ? overview : null} />}
      refreshing={list.refreshing}
      onRefresh={list.onRefresh}>
      {failure ? (
        <LoadFailed message={failure} onRetry={list.onRetry} />
      ) : (
        <SyncBanner municipalityId={city} />
      )}
      {list.loading && <Loading />}
      {list.unavailable && (
        <Card>
          <EmptyState {...list.unavailable} />
        </Card>
      )}
      {known && overview.bill && (
        <NextBill bill={overview.bill} offer={overview.offer} />
      )}
      {drawn && linked && !list.loading && (
        <>
          <FavouriteCities />
          {known && <DebtChart overview={overview} />}
          <Counters />
        </>
      )}
    </TabScreen>
  );
}
