// expo-localization would load each language's number formats before Home.
export function deviceLanguages(): string[] {
  return navigator.languages.map(tag => tag.replace(/-.*/, '').toLowerCase());
}
