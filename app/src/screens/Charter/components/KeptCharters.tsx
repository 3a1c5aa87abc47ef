import {cityLabel} from '@guiche/core/municipalities/label';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '@/components/molecules/Row';
import {RowGroup} from '@/components/molecules/RowGroup';
import {useAppSelector} from '@/hooks/store';
import {selectKept} from '../slice';

/** The charters on the phone, which open with no connection too. */
export function KeptCharters(): ReactElement | null {
  const {t} = useTranslation('charter');
  const navigation = useNavigation();
  const kept = useAppSelector(selectKept);
  if (kept.length === 0) return null;
  return (
    <RowGroup>
      {kept.map(city => (
        <Row
          key={city.id}
          icon="menu-book"
          title={t('titleOf', {city: cityLabel(city)})}
          onPress={() =>
            navigation.navigate('Charter', {municipalityId: city.id})
          }
        />
      ))}
    </RowGroup>
  );
}
