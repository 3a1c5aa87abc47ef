import {cityLabel} from '@guiche/core/municipalities/label';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@/components/atoms/Chip';
import {Stack} from '@/components/atoms/Stack';
import {PickerChip} from '@/components/molecules/PickerChip';
import {TabScreen} from '@/components/organisms/TabScreen';
import {useAppDispatch, useAppSelector} from '@/hooks/store';
import {selectLinks} from '@/store/account/selectors';
import {CityCharterTab} from './CityCharterTab';
import {CityChoice} from './components/CityChoice';
import {charterCityChosen, selectChosenId} from './slice';

export function ServicesScreen(): ReactElement {
  const {t} = useTranslation('charter');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const chosenId = useAppSelector(selectChosenId);
  const options = useAppSelector(selectLinks)
    .map(({municipality}) => municipality)
    .filter(({profile}) => profile.services.includes('charter'))
    .map(city => ({value: city.id, label: cityLabel(city)}));
  const city = options.find(({value}) => value === chosenId) ?? options[0];

  if (!city) {
    return (
      <TabScreen title={t('tab')} scroll={false}>
        <CityChoice
          onChoose={municipalityId =>
            navigation.navigate('Charter', {municipalityId})
          }
        />
      </TabScreen>
    );
  }
  const header = (
    <Stack row wrap gap="sm">
      <PickerChip
        onNavy
        label={t('city')}
        options={options}
        value={city.value}
        onChange={id => id && dispatch(charterCityChosen(id))}
      />
      <Chip
        onNavy
        label={t('otherCity')}
        onPress={() => navigation.navigate('CharterCities')}
      />
    </Stack>
  );
  return (
    <TabScreen title={t('tab')} header={header} scroll={false}>
      <CityCharterTab municipalityId={city.value} />
    </TabScreen>
  );
}
