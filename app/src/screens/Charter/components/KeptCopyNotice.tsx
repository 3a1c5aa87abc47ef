import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/molecules/Banner';
import {problemText} from '@/i18n/messages';
import type {ApiError} from '@/services/result';

/** Says why the charter shown is the one kept on the device. */
export const KeptCopyNotice = memo(function KeptCopyNotice({
  error,
}: {
  error: ApiError;
}): ReactElement {
  const {t} = useTranslation('charter');
  return (
    <Banner
      tone="warning"
      icon="cloud-off"
      message={error.code === 'offline' ? t('offline') : problemText(error)}
    />
  );
});
