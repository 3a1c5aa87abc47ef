import {cityLabel} from '@guiche/core/municipalities/label';
import {useAppSelector} from '@/hooks/store';
import {selectLink} from '@/store/account/selectors';

export function useCityLabel(municipalityId: string): string {
  return useAppSelector(state => {
    const link = selectLink(state, municipalityId);
    return link ? cityLabel(link.municipality) : '';
  });
}
