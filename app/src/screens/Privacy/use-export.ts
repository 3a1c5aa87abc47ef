import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '@/components/molecules/toast';
import {useFacade} from '@/hooks/services';
import {problemText} from '@/i18n/messages';
import {shareFile} from '@/services/device/files';
import {accountFacade} from '@/services/facades/account';

export function useExport(): {busy: boolean; download(): Promise<void>} {
  const {t} = useTranslation('privacy');
  const {exportData} = useFacade(accountFacade);
  const [busy, setBusy] = useState(false);

  async function download(): Promise<void> {
    setBusy(true);
    const answer = await exportData();
    setBusy(false);
    if (!answer.ok) return showToast(problemText(answer.error), 'error');
    if (!(await shareFile(answer.value))) {
      showToast(t('export.failed'), 'error');
    }
  }

  return {busy, download};
}
