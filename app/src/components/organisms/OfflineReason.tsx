import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOnline} from '@/hooks/sync';
import {Text} from '../atoms/Text';

/** Goes under a button that is disabled while offline. */
export function OfflineReason(): ReactElement | null {
  const {t} = useTranslation();
  if (useOnline()) return null;
  return (
    <Text variant="small" tone="secondary" center>
      {t('offlineAction')}
    </Text>
  );
}
