import type {Link} from '@guiche/core/api/municipalities';
import type {CityService} from '@guiche/core/records/city';
import type {Collection} from '@guiche/core/records/collections';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '@/hooks/store';
import {useOnline, useSync} from '@/hooks/sync';
import {problemText, withCityPhone} from '@/i18n/messages';
import {selectAccountLoaded, selectLinks} from '@/store/account/selectors';
import {selectRecordsLoaded} from '@/store/records/selectors';
import {selectStaleLinks} from '@/store/sync/selectors';
import type {Props as EmptyProps} from '../molecules/EmptyState';

export interface CachedList {
  loading: boolean;
  /** Set when records are missing, so an empty list would be a lie. */
  error: string | null;
  /** Why there can be no records: no city is linked, or none has the service. */
  unavailable: EmptyProps | null;
  refreshing: boolean;
  onRefresh: () => void;
  onRetry: () => void;
}

const SERVICE_OF: Record<Collection, CityService> = {
  relationships: 'debts',
  debts: 'debts',
  offers: 'debts',
  slips: 'slips',
  invoices: 'invoices',
  processes: 'processes',
  signatures: 'signatures',
  messages: 'messages',
  certificates: 'certificates',
};

export function useNoCities(): EmptyProps {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return {
    icon: 'location-city',
    title: t('noCities.title'),
    message: t('noCities.message'),
    action: {
      label: t('noCities.action'),
      onPress: () => navigation.navigate('LinkCity'),
    },
  };
}

function useUnavailable(
  links: Link[],
  service: CityService,
): EmptyProps | null {
  const {t} = useTranslation();
  const noCities = useNoCities();
  const profiles = links.map(link => link.municipality.profile);
  if (profiles.length === 0) return noCities;
  if (profiles.some(({services}) => services.includes(service))) return null;
  const only = profiles.length === 1 ? profiles[0] : null;
  return {
    icon: 'block',
    tone: 'canceled',
    title: t('notOffered.title', {count: profiles.length}),
    message: withCityPhone(t('notOffered.message'), only),
  };
}

export function useCachedList(
  collection: Collection,
  municipalityId?: string,
): CachedList {
  const inScope = (link: Link): boolean =>
    !municipalityId || link.municipalityId === municipalityId;
  const {refreshing, error, refresh} = useSync();
  const online = useOnline();
  const known = useAppSelector(selectAccountLoaded);
  const links = useAppSelector(selectLinks).filter(inScope);
  const cityDown = useAppSelector(selectStaleLinks).some(inScope);
  const loaded = useAppSelector(state =>
    selectRecordsLoaded(state, collection, municipalityId),
  );
  const unavailable = useUnavailable(links, SERVICE_OF[collection]);
  const missing = !known || (!loaded && !unavailable);
  const cause = online
    ? (error ?? (cityDown && {code: 'platform_unreachable'}))
    : {code: 'offline'};
  return {
    loading: missing && !cause,
    error: missing && cause ? problemText(cause) : null,
    unavailable: known ? unavailable : null,
    refreshing,
    onRefresh: refresh,
    onRetry: refresh,
  };
}
