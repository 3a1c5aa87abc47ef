import {cityLabel} from '@guiche/core/municipalities/label';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useAppSelector} from '@/hooks/store';
import {useOnline, useSync} from '@/hooks/sync';
import {formatInstant} from '@/i18n/format';
import {problemText} from '@/i18n/messages';
import {selectLastUpdated, selectStaleLinks} from '@/store/sync/selectors';
import type {RootState} from '@/store/types';
import {Banner} from '../molecules/Banner';

interface Props {
  municipalityId?: string;
}

/** Says when the records shown are old, and why. Nothing while all is well. */
export function SyncBanner({municipalityId}: Props): ReactElement | null {
  const {t} = useTranslation();
  const store = useStore<RootState>();
  const online = useOnline();
  const {refresh, refreshing} = useSync();
  const failure = useAppSelector(state => state.sync.error);
  const at = useAppSelector(state => selectLastUpdated(state, municipalityId));
  const stale = useAppSelector(selectStaleLinks).filter(
    link => !municipalityId || link.municipalityId === municipalityId,
  );
  const retry = {label: t(refreshing ? 'loading' : 'retry'), onPress: refresh};

  if (!online || failure) {
    const age = at
      ? t('sync.lastUpdated', {when: formatInstant(at)})
      : t('sync.neverUpdated');
    return (
      <Banner
        tone="warning"
        icon={online ? 'sync-problem' : 'cloud-off'}
        title={t(online ? 'sync.failed' : 'sync.offline')}
        message={online && failure ? `${problemText(failure)} ${age}` : age}
        action={retry}
      />
    );
  }

  if (stale.length === 0) return null;
  const ages = stale.map(link => {
    const city = cityLabel(link.municipality);
    const since = selectLastUpdated(store.getState(), link.municipalityId);
    return since
      ? t('sync.oldTotals', {city, when: formatInstant(since)})
      : t('sync.missingTotals', {city});
  });
  return (
    <Banner
      tone="warning"
      icon="sync-problem"
      title={t('sync.citiesDown', {count: stale.length})}
      message={ages.join(' ')}
      action={retry}
    />
  );
}
