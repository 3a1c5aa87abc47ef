import {charterPath} from '@guiche/core/charter/links';
import {Linking} from 'react-native';
import {showToast} from '@/components/molecules/toast';
import {config} from '@/config/config';
import {i18n} from '@/i18n/i18n';
import {copyText} from '@/services/device/clipboard';
import {shareText} from '@/services/device/share';
import type {ServiceKey} from './slice';

export function openLink(link: string): void {
  Linking.openURL(link).catch(() =>
    showToast(i18n.t('charter:cannotOpen'), 'error'),
  );
}

/** Shares the public page, which opens without the app or an account. */
export async function shareService({
  municipalityId,
  serviceId,
}: ServiceKey): Promise<void> {
  const link = config.serverUrl + charterPath(municipalityId, serviceId);
  if (await shareText(link)) return;
  if (await copyText(link)) showToast(i18n.t('charter:linkCopied'));
  else showToast(i18n.t('charter:cannotOpen'), 'error');
}
