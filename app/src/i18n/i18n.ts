import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {deviceLanguages} from '@/services/device/languages';
import {resources} from './resources';

export type Language = keyof typeof resources;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.pt;
  }
}

/** Portuguese, unless the phone puts English before it. */
function systemLanguage(): Language {
  const first = deviceLanguages().find(code => code === 'pt' || code === 'en');
  return first ?? 'pt';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: systemLanguage(),
  fallbackLng: 'pt',
  defaultNS: 'common',
  initAsync: false,
  // React escapes text already.
  interpolation: {escapeValue: false},
});

// Hermes has no plural rules, and a browser's would write "0 débito".
const singularAtOne = {
  select: (count: number) => (count === 1 ? 'one' : 'other'),
  resolvedOptions: () => ({pluralCategories: ['one', 'other']}),
};
i18n.services.pluralResolver.getRule = () => singularAtOne;

export function setLanguage(choice: Language | 'system'): void {
  const language = choice === 'system' ? systemLanguage() : choice;
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
