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
};
