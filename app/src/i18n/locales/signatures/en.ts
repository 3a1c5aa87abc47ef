import type {Translation} from '../../translation';
import type {pt} from './pt';

export const en: Translation<typeof pt> = {
  title: 'Signatures',
  none: 'Nothing to sign',
  noneHint: 'Signature requests show here.',
  state: {
    pending: 'Pending',
    signed: 'Signed',
    declined: 'Declined',
    expired: 'Request expired',
  },
};
