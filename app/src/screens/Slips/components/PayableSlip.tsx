import type {Slip} from '@guiche/core/api/records';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Button} from '@/components/atoms/Button';
import {Card} from '@/components/atoms/Card';
import {Divider} from '@/components/atoms/Divider';
import {Banner} from '@/components/molecules/Banner';
import {config} from '@/config/config';
import {useAppSelector} from '@/hooks/store';
import {selectIsDemo} from '@/store/account/selectors';
import type {SlipCheck} from '../use-slip-check';
import {useSlipCodes} from '../use-slip-codes';
import {AmountChange} from './AmountChange';
import {CheckStatus} from './CheckStatus';
import {DocumentButton} from './DocumentButton';
import {LineCard} from './LineCard';
import {PaidAlready} from './PaidAlready';
import {PayeeNote} from './PayeeNote';
import {PixSteps} from './PixSteps';
import {QrCard} from './QrCard';
import {SlipSummary} from './SlipSummary';

interface Props {
  slip: Slip;
  check: SlipCheck;
  /** The citizen may be back from paying it. */
  back: boolean;
}

export function PayableSlip({slip, check, back}: Props): ReactElement {
  const {t} = useTranslation('slips');
  const {copied, copy, sharePix, noteTaken} = useSlipCodes(slip);
  const demo = useAppSelector(selectIsDemo);
  const {municipalityId} = slip;
  // No payment code goes in an address: the citizen pastes it there.
  const openDemoBank = (): void =>
    void Linking.openURL(`${config.serverUrl}/demo#pagar`);

  return (
    <>
      {back && <PaidAlready tone="warning" municipalityId={municipalityId} />}
      <AmountChange slip={slip} />
      <Card>
        <SlipSummary slip={slip} />
        <Divider />
        <PayeeNote payee={slip.payee} label={t('payee.compare')} />
        <Button
          icon="content-copy"
          label={t('pix.copy')}
          onPress={() => copy('pixCode')}
        />
        {copied === 'pixCode' && <PixSteps />}
        <CheckStatus check={check} municipalityId={slip.municipalityId} />
      </Card>
      {demo && (
        <Banner
          icon="science"
          message={t('demo.message')}
          action={{label: t('demo.action'), onPress: openDemoBank}}
        />
      )}
      <QrCard code={slip.pixCode}>
        <Button
          variant="secondary"
          icon="share"
          label={t('pix.share')}
          onPress={sharePix}
        />
      </QrCard>
      <LineCard
        line={slip.barcodeLine}
        copied={copied === 'barcodeLine'}
        onCopy={() => copy('barcodeLine')}
      />
      <DocumentButton document="slipPdf" record={slip} onFetched={noteTaken} />
      {!back && <PaidAlready municipalityId={municipalityId} />}
    </>
  );
}
