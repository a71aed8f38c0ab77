// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { resources } from './resources';

export const i18n = createInstance({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text as text.
  interpolation: { escapeValue: false },
});

void i18n.init();
