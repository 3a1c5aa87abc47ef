import type {Debt, Offer} from '@guiche/core/api/records';
import {formatCents} from '@guiche/core/money/cents';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/atoms/Card';
import {Divider} from '@/components/atoms/Divider';
import {Touchable} from '@/components/atoms/Touchable';
import {Section} from '@/components/molecules/Section';
import {spoken} from '@/i18n/format';
import {DebtSummary} from '@/screens/Debts/components/DebtSummary';
import {OfferPanel} from '@/screens/Debts/components/OfferPanel';
import {PayButton} from '@/screens/Debts/components/PayButton';
import {useDebtFacts} from '@/screens/Debts/use-debt-facts';
import {ringRoom} from '@/theme/tokens';

interface Props {
  bill: Debt;
  offer: Offer | null;
}

export function NextBill({bill, offer}: Props): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const facts = useDebtFacts(bill);
  return (
    <Section title={t('nextBill')}>
      <Card gap="lg">
        <Touchable
          style={ringRoom}
          label={spoken(
            bill.description,
            facts.details,
            formatCents(bill.amountCents),
            facts.badge.label,
          )}
          onPress={() => navigation.navigate('Debt', {debtId: bill.id})}>
          <DebtSummary debt={bill} facts={facts} />
        </Touchable>
        <PayButton label={t('pay')} debtIds={[bill.id]} />
        {offer && (
          <>
            <Divider />
            <OfferPanel
              offer={offer}
              alternative={offer.debtIds.includes(bill.id)}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
