import {getLocales} from 'expo-localization';

/** The phone's languages as two-letter codes, the preferred one first. */
export function deviceLanguages(): string[] {
  return getLocales().flatMap(locale => locale.languageCode ?? []);
}
