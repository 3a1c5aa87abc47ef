import type {Certificate} from '@guiche/core/api/records';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/components/atoms/Badge';
import {Card} from '@/components/atoms/Card';
import {Text} from '@/components/atoms/Text';
import {Fact} from '@/components/molecules/Fact';
import {Screen} from '@/components/molecules/Screen';
import {MissingRecord} from '@/components/organisms/MissingRecord';
import {RecordPdf} from '@/components/organisms/pdf/RecordPdf';
import {useCityInstant} from '@/hooks/city-instant';
import {useAppSelector} from '@/hooks/store';
import {formatDay} from '@/i18n/format';
import type {ScreenProps} from '@/navigation/types';
import {selectRecord} from '@/store/records/selectors';
import {BlockingDebts} from './BlockingDebts';
import {STATE_TONES} from './CertificateCard';

export function CertificateScreen({
  route,
}: ScreenProps<'Certificate'>): ReactElement {
  const {t} = useTranslation('certificates');
  const certificate = useAppSelector(state =>
    selectRecord(state, 'certificates', route.params.certificateId),
  );
  if (!certificate)
    return <MissingRecord title={t('one')} collection="certificates" />;
  return (
    <Screen title={t(`type.${certificate.type}`)}>
      <Summary certificate={certificate} />
      {certificate.state === 'issued' ? (
        <RecordPdf document="certificatePdf" record={certificate} />
      ) : (
        <BlockingDebts certificate={certificate} />
      )}
    </Screen>
  );
}

function Summary({certificate}: {certificate: Certificate}): ReactElement {
  const {t} = useTranslation('certificates');
  const {state, effect, validUntil, relationshipId} = certificate;
  const when = useCityInstant(certificate.municipalityId);
  const relationship = useAppSelector(root =>
    selectRecord(root, 'relationships', relationshipId),
  );
  return (
    <Card>
      <Badge tone={STATE_TONES[state]} label={t(`state.${state}`)} />
      {!!effect && (
        <Text variant="heading" heading={2}>
          {t(`effect.${effect}`)}
        </Text>
      )}
      {!!validUntil && (
        <Text variant="strong">
          {t('validUntil', {day: formatDay(validUntil)})}
        </Text>
      )}
      {relationship && (
        <Fact label={t('relationship')} value={relationship.label} />
      )}
      <Fact label={t('requestedAt')} value={when(certificate.requestedAt)} />
    </Card>
  );
}
