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
  one: 'Signature',
  taxpayer: 'On behalf of',
  deadline: 'Deadline',
  signedAt: 'Signed on',
  declinedAt: 'Declined on',
  kind: 'Simple electronic signature.',
  sign: 'Sign',
  decline: 'Decline',
  prompt: 'Confirm that it is you to sign',
  lock: {
    no_lock:
      'This phone has no screen lock. Set a PIN or biometrics in its settings to sign.',
    failed: 'We could not confirm that it is you. Nothing was signed.',
  },
  password: {
    title: 'Confirm that it is you',
    message: 'In a browser, your password stands in for biometrics.',
    label: 'Password',
    confirm: 'Confirm and sign',
  },
  reason: {
    title: 'Decline to sign?',
    message: 'The city hall receives your reason. This cannot be undone.',
    label: 'Reason',
    confirm: 'Confirm and decline',
  },
};
