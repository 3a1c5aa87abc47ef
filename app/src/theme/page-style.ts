import type {Theme} from './theme';

/** Only a browser has a page around the app. */
export function stylePage(_theme: Theme, _language: string): void {}
