import type {Slip} from '@guiche/core/api/records';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/molecules/Banner';
import {Screen} from '@/components/molecules/Screen';
import {MissingRecord} from '@/components/organisms/MissingRecord';
import {SyncBanner} from '@/components/organisms/SyncBanner';
import {useAppSelector} from '@/hooks/store';
import {useSync} from '@/hooks/sync';
import type {ScreenProps} from '@/navigation/types';
import {selectRecord} from '@/store/records/selectors';
import {EndedSlip} from './components/EndedSlip';
import {PaidSlip} from './components/PaidSlip';
import {PayableSlip} from './components/PayableSlip';
import {ReviewedSlip} from './components/ReviewedSlip';
import {SlipItems} from './components/SlipItems';
import {selectOvertaken, selectStanding} from './selectors';
import {type SlipCheck, useSlipCheck} from './use-slip-check';
import {useSlipVisit} from './use-slip-visit';

interface Props {
  slip: Slip;
  check: SlipCheck;
}

function SlipDetail({slip, check}: Props): ReactElement {
  const {t} = useTranslation('slips');
  const back = useSlipVisit(slip.id);
  const {refresh, refreshing} = useSync();
  const standing = useAppSelector(state => selectStanding(state, slip));
  const overtaken = useAppSelector(state => selectOvertaken(state, slip));
  const recheck = (): void => void Promise.all([check.run(), refresh()]);

  function body(): ReactElement {
    if (slip.review) return <ReviewedSlip slip={slip} review={slip.review} />;
    if (standing === 'paid') return <PaidSlip slip={slip} />;
    if (standing === 'expired') return <EndedSlip slip={slip} check={check} />;
    if (!overtaken)
      return <PayableSlip slip={slip} check={check} back={back} />;
    const action = {label: t('check.again'), onPress: recheck};
    return <Banner message={t('check.overtaken')} action={action} />;
  }

  // The key takes a citizen who had scrolled to the codes up to the news.
  return (
    <Screen
      key={standing}
      title={t('title')}
      onRefresh={recheck}
      refreshing={refreshing}>
      <SyncBanner municipalityId={slip.municipalityId} />
      {body()}
      <SlipItems slip={slip} />
    </Screen>
  );
}

function CheckedSlip({slipId}: {slipId: string}): ReactElement {
  const {t} = useTranslation('slips');
  const check = useSlipCheck(slipId);
  const slip = useAppSelector(state => selectRecord(state, 'slips', slipId));
  const gone =
    check.last?.ok === false && check.last.error.code === 'not_found';
  if (slip && !gone) return <SlipDetail slip={slip} check={check} />;
  return <MissingRecord title={t('title')} collection="slips" />;
}

export function SlipScreen({route}: ScreenProps<'Slip'>): ReactElement {
  const {slipId} = route.params;
  // A reissue opens in this same screen, and must start afresh.
  return <CheckedSlip key={slipId} slipId={slipId} />;
}
