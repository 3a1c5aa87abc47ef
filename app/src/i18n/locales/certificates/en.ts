import type {Translation} from '../../translation';
import type {pt} from './pt';

export const en: Translation<typeof pt> = {
  none: 'No certificates',
  noneHint: 'The certificates that you request show here.',
  type: {
    clearance: 'Tax clearance',
    registration: 'Registration certificate',
  },
  state: {
    issued: 'Issued',
    refused: 'Refused',
  },
  one: 'Certificate',
  request: 'Request a certificate',
  send: 'Send request',
  again: 'Request again',
  whichType: 'Type',
  relationship: 'Registration',
  requestedAt: 'Requested on',
  validUntil: 'Valid until {{day}}',
  blocking: 'Debts that block the certificate',
  blockingHint:
    'Once the city hall confirms the payment, request the certificate again.',
  dueOn: 'Was due on {{day}}',
  settled: 'No longer owed',
  pay: 'Issue a slip for these debts',
  effect: {
    negative: 'No debts outstanding',
    positive_with_negative_effect:
      'Debts not yet due or suspended; valid as a clearance',
  },
};
