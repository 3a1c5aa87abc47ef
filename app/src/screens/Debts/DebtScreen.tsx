import type {Debt} from '@guiche/core/api/records';
import {offerFor, openOffersOf} from '@guiche/core/debts/next-bill';
import {slipObstacleOf} from '@guiche/core/debts/standing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/atoms/Card';
import {Banner} from '@/components/molecules/Banner';
import {Fact} from '@/components/molecules/Fact';
import {Screen} from '@/components/molecules/Screen';
import {Section} from '@/components/molecules/Section';
import {MissingRecord} from '@/components/organisms/MissingRecord';
import {SyncBanner} from '@/components/organisms/SyncBanner';
import {useAppSelector} from '@/hooks/store';
import {formatDay, formatInstant} from '@/i18n/format';
import {problemText, withCityPhone} from '@/i18n/messages';
import type {ScreenProps} from '@/navigation/types';
import {RelationshipCard} from '@/screens/Relationships/components/RelationshipCard';
import {DebtReceiptButton} from '@/screens/Slips/components/DebtReceiptButton';
import {selectLink} from '@/store/account/selectors';
import {selectToday, selectTodayByCity} from '@/store/clock/selectors';
import {selectRecord, selectRecords} from '@/store/records/selectors';
import type {RootState} from '@/store/types';
import {Breakdown} from './components/Breakdown';
import {DebtSummary} from './components/DebtSummary';
import {OfferPanel} from './components/OfferPanel';
import {PayButton} from './components/PayButton';
import {instalmentOf, useDebtFacts} from './use-debt-facts';

function selectOffer(
  state: RootState,
  debt: Debt,
): ReturnType<typeof offerFor> {
  const offers = openOffersOf(
    selectRecords(state, 'offers', debt.municipalityId),
    selectRecords(state, 'debts', debt.municipalityId),
    selectTodayByCity(state),
  );
  return offerFor(debt, offers);
}

function DebtDetail({debt}: {debt: Debt}): ReactElement {
  const {t} = useTranslation('debts');
  const {municipalityId, relationshipId} = debt;
  const facts = useDebtFacts(debt);
  const offer = useAppSelector(state => selectOffer(state, debt));
  const today = useAppSelector(state => selectToday(state, municipalityId));
  const city = useAppSelector(
    state => selectLink(state, municipalityId)?.municipality.profile,
  );
  const relationship = useAppSelector(state =>
    selectRecord(state, 'relationships', relationshipId),
  );
  const obstacle = slipObstacleOf(debt, today);
  const instalment = instalmentOf(debt, t);

  return (
    <Screen
      title={t('detail.title')}
      footer={
        !obstacle && <PayButton label={t('issue')} debtIds={[debt.id]} />
      }>
      <SyncBanner municipalityId={municipalityId} />
      <Card>
        <DebtSummary debt={debt} facts={facts} />
        <DebtReceiptButton debt={debt} />
      </Card>
      {obstacle && obstacle !== 'debt_not_payable' && (
        <Banner
          tone="warning"
          message={withCityPhone(problemText({code: obstacle}), city)}
        />
      )}
      {debt.suspended && debt.status === 'pending' && (
        <Banner message={t('detail.suspended')} />
      )}
      {offer && (
        <Card>
          <OfferPanel offer={offer} alternative />
        </Card>
      )}
      <Section title={t('detail.breakdown')}>
        <Breakdown debt={debt} />
      </Section>
      <Section title={t('detail.about')}>
        <Card>
          <Fact label={t('filter.tax')} value={t(`tax.${debt.taxType}`)} />
          <Fact label={t('detail.year')} value={String(debt.year)} />
          {instalment && <Fact label={t('detail.part')} value={instalment} />}
          <Fact label={t('detail.dueDate')} value={formatDay(debt.dueDate)} />
          {debt.paidAt && (
            <Fact
              label={t('detail.paidAt')}
              value={formatInstant(debt.paidAt, city?.timeZone)}
            />
          )}
          {city?.dataAsOf && (
            <Fact
              label={t('detail.dataAsOf')}
              value={formatDay(city.dataAsOf)}
            />
          )}
        </Card>
        {relationship && <RelationshipCard relationship={relationship} />}
      </Section>
    </Screen>
  );
}

export function DebtScreen({route}: ScreenProps<'Debt'>): ReactElement {
  const {t} = useTranslation('debts');
  const debt = useAppSelector(state =>
    selectRecord(state, 'debts', route.params.debtId),
  );
  if (debt) return <DebtDetail debt={debt} />;
  return <MissingRecord title={t('detail.title')} collection="debts" />;
}
