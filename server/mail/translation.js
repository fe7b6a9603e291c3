import { readFileSync } from 'node:fs';
import { DEFAULT_LOCALE, LOCALES } from '@inglenook/domain/accounts';
import { createInstance } from 'i18next';

function readLocaleFile(locale) {
  return JSON.parse(readFileSync(new URL(`locales/${locale}.json`, import.meta.url), 'utf8'));
}

const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(
    LOCALES.map((locale) => [locale, { translation: readLocaleFile(locale) }]),
  ),
  fallbackLng: DEFAULT_LOCALE,
  // Every email is plain text.
  interpolation: { escapeValue: false },
});

/**
 * @param {string} locale
 * @param {string} key An entry of the locale files that has a `subject` and a `text`.
 * @param {object} values
 * @returns {{ subject: string, text: string }}
 */
export function translateMail(locale, key, values) {
  const t = i18n.getFixedT(locale, null, key);
  return { subject: t('subject', values), text: t('text', values) };
}
