import type {FileContent} from '@guiche/core/contract/route';
import {i18n} from '@/i18n/i18n';
import {shareFile} from '@/services/device/files';
import {showToast} from '../../molecules/toast';

export async function shareDocument(
  file: FileContent,
  municipalityId: string,
): Promise<void> {
  if (await shareFile(file, municipalityId)) return;
  showToast(i18n.t('document.failed', {ns: 'slips'}), 'error');
}
