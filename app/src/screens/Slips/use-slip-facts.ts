import type {Slip} from '@guiche/core/api/records';
import {useTranslation} from 'react-i18next';
import type {Props as BadgeProps} from '@/components/atoms/Badge';
import {useCityLabel} from '@/components/organisms/use-city-label';
import {useAppSelector} from '@/hooks/store';
import {dotted} from '@/i18n/format';
import {selectProfile, selectStanding} from './selectors';
import {useInstalment} from './use-instalment';
import {badgeOf, subjectOf, whenOf} from './wording';

export interface SlipFacts {
  subject: string;
  city: string;
  when: string;
  badge: BadgeProps;
}

export function useSlipFacts(slip: Slip): SlipFacts {
  const {t} = useTranslation('slips');
  const standing = useAppSelector(state => selectStanding(state, slip));
  const timeZone = useAppSelector(
    state => selectProfile(state, slip.municipalityId)?.timeZone,
  );
  const single = slip.debtIds.length === 1 && !slip.offerId;
  const instalment = useInstalment(single ? slip.debtIds[0] : undefined);
  return {
    subject: dotted(subjectOf(slip, t), instalment),
    city: useCityLabel(slip.municipalityId),
    when: whenOf(slip, standing, timeZone, t),
    badge: badgeOf(slip, standing, t),
  };
}
