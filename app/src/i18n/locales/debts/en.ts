import type {Translation} from '../../translation';
import type {pt} from './pt';

export const en: Translation<typeof pt> = {};
