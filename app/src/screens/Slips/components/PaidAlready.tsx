import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/molecules/Banner';
import {useAppSelector} from '@/hooks/store';
import {selectProfile} from '../selectors';
import {confirmationOf} from '../wording';

interface Props extends Pick<ComponentProps<typeof Banner>, 'tone'> {
  municipalityId: string;
}

export function PaidAlready({municipalityId, tone}: Props): ReactElement {
  const {t} = useTranslation('slips');
  const city = useAppSelector(state => selectProfile(state, municipalityId));
  return (
    <Banner
      tone={tone}
      icon="schedule"
      title={t('confirmation.title')}
      message={confirmationOf(city, t)}
    />
  );
}
