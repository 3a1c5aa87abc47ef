import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {Card} from '@/components/atoms/Card';
import {Text} from '@/components/atoms/Text';
import {HeroScreen} from '@/components/molecules/HeroScreen';
import {showToast} from '@/components/molecules/toast';
import {useAppDispatch, useAppSelector} from '@/hooks/store';
import {formatInstant} from '@/i18n/format';
import {copyText} from '@/services/device/clipboard';
import {selectSession} from '@/store/session/selectors';
import {wipe} from '@/store/session/thunks';

export function DeletionReceiptScreen(): ReactElement | null {
  const {t} = useTranslation(['privacy', 'common']);
  const dispatch = useAppDispatch();
  const {receipt} = useAppSelector(selectSession);
  if (!receipt) return null;
  const copy = async (): Promise<void> => {
    if (await copyText(receipt.protocol)) showToast(t('common:copied'));
  };
  return (
    <HeroScreen title={t('receipt.title')} subtitle={t('receipt.subtitle')}>
      <Card gap="xs">
        <Text variant="small" tone="secondary" center>
          {t('receipt.protocol')}
        </Text>
        <Text variant="subheading" center selectable>
          {receipt.protocol}
        </Text>
        <Text variant="small" tone="secondary" center>
          {formatInstant(receipt.deletionRequestedAt)}
        </Text>
      </Card>
      <Text tone="secondary">{t('receipt.next')}</Text>
      <Button
        variant="secondary"
        icon="content-copy"
        label={t('receipt.copy')}
        onPress={copy}
      />
      <Button
        label={t('receipt.done')}
        onPress={() => void dispatch(wipe({phase: 'signedOut'}))}
      />
    </HeroScreen>
  );
}
