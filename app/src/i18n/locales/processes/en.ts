import type {Translation} from '../../translation';
import type {pt} from './pt';

export const en: Translation<typeof pt> = {
  title: 'Processes',
  none: 'No processes',
  noneHint: 'Your processes at the city hall show here.',
  one: 'Process',
  number: 'Number',
  taxpayer: 'Taxpayer',
  step: 'Current step',
  timeline: 'Timeline',
  noMovements: 'Nothing has happened yet.',
};
