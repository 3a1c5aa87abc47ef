import type {Municipality} from '@guiche/core/api/municipalities';
import {cityLabel} from '@guiche/core/municipalities/label';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/components/atoms/Badge';
import {Stack} from '@/components/atoms/Stack';
import {Row} from '@/components/molecules/Row';
import {spoken} from '@/i18n/format';

export function AvailabilityRow({city}: {city: Municipality}): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const {available, id: municipalityId} = city;
  const status = t(available ? 'cities.available' : 'cities.unavailable');
  const hasCharter = available && !!city.profile?.services.includes('charter');
  return (
    <Row
      title={cityLabel(city)}
      label={spoken(cityLabel(city), status, t('cities.openCharter'))}
      onPress={
        hasCharter
          ? () => navigation.navigate('Charter', {municipalityId})
          : undefined
      }>
      <Stack row wrap>
        <Badge
          label={status}
          tone={available ? 'paid' : 'canceled'}
          icon={available ? 'check-circle' : 'schedule'}
        />
      </Stack>
    </Row>
  );
}
