import { getLocales, type Locale } from 'react-native-localize';
import { getLanguageTag } from '../device-language';

jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));

it('returns the first of the user’s languages', () => {
  const locales = [{ languageTag: 'de-CH' }, { languageTag: 'en-US' }] as Locale[];
  jest.mocked(getLocales).mockReturnValue(locales);
  expect(getLanguageTag()).toBe('de-CH');
});

it('falls back to English without a locale', () => {
  jest.mocked(getLocales).mockReturnValue([]);
  expect(getLanguageTag()).toBe('en');
});
