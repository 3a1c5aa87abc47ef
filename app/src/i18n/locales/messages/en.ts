import type {Translation} from '../../translation';
import type {pt} from './pt';

export const en: Translation<typeof pt> = {
  title: 'Inbox',
  none: 'No messages',
  noneHint: 'Official messages show here.',
  read: 'Read',
  unread: 'Unread',
};
