import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@/components/molecules/Screen';
import type {ScreenProps} from '@/navigation/types';
import {CityChoice} from './components/CityChoice';

export function CharterCitiesScreen({
  navigation,
}: ScreenProps<'CharterCities'>): ReactElement {
  const {t} = useTranslation('charter');
  return (
    <Screen title={t('title')} scroll={false}>
      <CityChoice
        onChoose={municipalityId =>
          navigation.navigate('Charter', {municipalityId})
        }
      />
    </Screen>
  );
}
