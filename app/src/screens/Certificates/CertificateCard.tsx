import type {Certificate} from '@guiche/core/api/records';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/components/atoms/Badge';
import {RowCard} from '@/components/molecules/RowCard';
import {useAppSelector} from '@/hooks/store';
import {formatDay, spoken} from '@/i18n/format';
import {selectRecord} from '@/store/records/selectors';

export const STATE_TONES = {issued: 'paid', refused: 'overdue'} as const;

export function CertificateCard({
  certificate: {id, type, state, relationshipId, validUntil},
}: {
  certificate: Certificate;
}): ReactElement {
  const {t} = useTranslation('certificates');
  const navigation = useNavigation();
  const subject = useAppSelector(
    root => selectRecord(root, 'relationships', relationshipId)?.label,
  );
  const validity = validUntil
    ? t('validUntil', {day: formatDay(validUntil)})
    : undefined;
  return (
    <RowCard
      icon={state === 'issued' ? 'verified' : 'block'}
      title={t(`type.${type}`)}
      subtitle={subject}
      detail={validity}
      label={spoken(t(`type.${type}`), subject, validity, t(`state.${state}`))}
      onPress={() => navigation.navigate('Certificate', {certificateId: id})}>
      <Badge tone={STATE_TONES[state]} label={t(`state.${state}`)} />
    </RowCard>
  );
}
