import { getLocales } from 'react-native-localize';

export function getLanguageTag(): string {
  return getLocales()[0]?.languageTag ?? 'en';
}
