import {formatInstant} from '@/i18n/format';
import {selectLink} from '@/store/account/selectors';
import {useAppSelector} from './store';

/** Writes instants in a linked city's time zone. */
export function useCityInstant(
  municipalityId: string,
): (instant: string) => string {
  const link = useAppSelector(state => selectLink(state, municipalityId));
  return instant => formatInstant(instant, link?.municipality.profile.timeZone);
}
