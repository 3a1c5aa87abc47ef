import {formatPhone} from '@guiche/core/documents/phone';
import {formatTaxId} from '@guiche/core/documents/tax-id';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Skeleton} from '@/components/atoms/Skeleton';
import {Row} from '@/components/molecules/Row';
import {RowGroup} from '@/components/molecules/RowGroup';
import {useAppSelector} from '@/hooks/store';
import {formatInstant} from '@/i18n/format';
import {selectDevice, selectUser} from '@/store/account/selectors';

export function AccountSettings(): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const device = useAppSelector(selectDevice);
  if (!user || !device) return <Skeleton />;
  return (
    <RowGroup>
      <Row
        icon="person"
        title={user.name}
        subtitle={t('cpf', {cpf: formatTaxId(user.cpf)})}
        detail={formatPhone(user.phone)}
      />
      <Row
        icon="smartphone"
        title={t('device')}
        subtitle={device.name}
        detail={t('boundAt', {when: formatInstant(device.boundAt)})}
      />
      <Row
        icon="mail-outline"
        title={t('email.title')}
        subtitle={user.email}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
      <Row
        icon="lock-outline"
        title={t('password.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </RowGroup>
  );
}
