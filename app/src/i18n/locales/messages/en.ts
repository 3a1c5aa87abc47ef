import type {Translation} from '../../translation';
import type {pt} from './pt';

export const en: Translation<typeof pt> = {
  title: 'Inbox',
  none: 'No messages',
  noneHint: 'Official messages show here.',
  read: 'Read',
  unread: 'Unread',
  one: 'Message',
  from: 'City hall',
  to: 'To',
  sentAt: 'Sent on',
  readAt: 'Read on',
  attachments: 'Attachments',
  legalEffect:
    'Opening a message tells the city hall that you have been served.',
  servedOn: 'Counts as served on {{day}}',
  servedUnlessRead: 'Unless opened earlier, it counts as served on {{day}}.',
  offline:
    'Connect to the internet to open it: the city hall records the first reading.',
};
