// Hermes has no Intl.PluralRules, which i18next's plurals require.
import 'intl-pluralrules';
import { DEFAULT_LOCALE } from '@inglenook/domain/accounts';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resources } from './resources';

/** The instance behind `useTranslation`, for code outside components. */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LOCALE,
  fallbackLng: DEFAULT_LOCALE,
  defaultNS: 'ui',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
