import type {Certificate} from '@guiche/core/api/records';
import {formatCents} from '@guiche/core/money/cents';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {Text} from '@/components/atoms/Text';
import {Row} from '@/components/molecules/Row';
import {RowGroup} from '@/components/molecules/RowGroup';
import {Section} from '@/components/molecules/Section';
import {useAppSelector} from '@/hooks/store';
import {dotted, formatDay} from '@/i18n/format';
import {PayButton} from '@/screens/Debts/components/PayButton';
import {selectRecordsById} from '@/store/records/selectors';

export function BlockingDebts({
  certificate,
}: {
  certificate: Certificate;
}): ReactElement {
  const {t} = useTranslation('certificates');
  const navigation = useNavigation();
  const {municipalityId, relationshipId, blockingDebtIds} = certificate;
  const byId = useAppSelector(state => selectRecordsById(state, 'debts'));
  const debts = blockingDebtIds.flatMap(id => byId.get(id) ?? []);
  const owed = debts.filter(debt => debt.status === 'pending');
  return (
    <Section title={t('blocking')}>
      <Text tone="secondary">{t('blockingHint')}</Text>
      {debts.length > 0 && (
        <RowGroup>
          {debts.map(debt => (
            <Row
              key={debt.id}
              title={debt.description}
              subtitle={dotted(
                formatCents(debt.amountCents),
                t('dueOn', {day: formatDay(debt.dueDate)}),
              )}
              detail={owed.includes(debt) ? undefined : t('settled')}
              onPress={() => navigation.navigate('Debt', {debtId: debt.id})}
            />
          ))}
        </RowGroup>
      )}
      {owed.length > 0 ? (
        <PayButton label={t('pay')} debtIds={owed.map(debt => debt.id)} />
      ) : (
        <Button
          label={t('again')}
          onPress={() =>
            navigation.navigate('CertificateRequest', {
              municipalityId,
              relationshipId,
            })
          }
        />
      )}
    </Section>
  );
}
