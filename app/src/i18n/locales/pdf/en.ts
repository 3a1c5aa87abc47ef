import type {Translation} from '../../translation';
import type {pt} from './pt';

export const en: Translation<typeof pt> = {
  share: 'Share PDF',
  offline: 'Connect to the internet to see the document.',
  unreadable:
    'This document could not be shown. Share it to open it in another app.',
};
