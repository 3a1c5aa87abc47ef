import type {Slip} from '@guiche/core/api/records';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '@/components/molecules/toast';
import {useAppDispatch} from '@/hooks/store';
import {copyText} from '@/services/device/clipboard';
import {shareText} from '@/services/device/share';
import {slipNoted} from './slice';

export interface SlipCodes {
  /** The code that is on the clipboard. */
  copied: 'pixCode' | 'barcodeLine' | null;
  copy(code: 'pixCode' | 'barcodeLine'): Promise<void>;
  sharePix(): Promise<void>;
  noteTaken(): void;
}

/** A code leaves alone and unchanged: any text around it spoils the paste. */
export function useSlipCodes(slip: Slip): SlipCodes {
  const {t} = useTranslation('slips');
  const dispatch = useAppDispatch();
  const [copied, setCopied] = useState<SlipCodes['copied']>(null);

  function noteTaken(): void {
    const {id, municipalityId} = slip;
    dispatch(slipNoted({id, municipalityId, taken: true}));
  }

  async function copy(code: 'pixCode' | 'barcodeLine'): Promise<void> {
    noteTaken();
    const done = await copyText(slip[code]);
    setCopied(done ? code : null);
    if (!done) showToast(t('pix.copyFailed'), 'error');
  }

  async function sharePix(): Promise<void> {
    noteTaken();
    if (!(await shareText(slip.pixCode))) await copy('pixCode');
  }

  return {copied, copy, sharePix, noteTaken};
}
