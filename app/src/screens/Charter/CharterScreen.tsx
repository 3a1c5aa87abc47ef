import {cityLabel} from '@guiche/core/municipalities/label';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@/components/molecules/Screen';
import {useAppSelector} from '@/hooks/store';
import type {ScreenProps} from '@/navigation/types';
import {CityCharterTab} from './CityCharterTab';
import {selectCharter} from './slice';

export function CharterScreen({route}: ScreenProps<'Charter'>): ReactElement {
  const {t} = useTranslation('charter');
  const {municipalityId} = route.params;
  const city = useAppSelector(
    state => selectCharter(state, municipalityId)?.city,
  );
  return (
    <Screen
      title={city ? t('titleOf', {city: cityLabel(city)}) : t('title')}
      scroll={false}>
      <CityCharterTab municipalityId={municipalityId} />
    </Screen>
  );
}
