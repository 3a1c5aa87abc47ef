import type {Translation} from '../../translation';
import type {pt} from './pt';

export const en: Translation<typeof pt> = {
  new_debt: {
    channel: 'New debts',
    title: 'New debt',
    body: 'Tap to see the details.',
  },
  due_soon: {
    channel: 'Due dates',
    title: 'A bill is due soon',
    body: 'Tap to see it and issue the slip.',
  },
  new_message: {
    channel: 'Messages',
    title: 'New message from the city',
    body: 'Opening it records that you read it.',
  },
  signature_request: {
    channel: 'Signatures',
    title: 'A document to sign',
    body: 'Tap to read the document.',
  },
};
