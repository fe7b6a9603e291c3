import { DEFAULT_LOCALE, LOCALES } from '@inglenook/domain/accounts';
import { getLocales } from 'expo-localization';
import moment from '../helpers/moment';
import { i18n } from '../locales/i18n';
import { useSessionStore } from '../stores/sessionStore';

function getPhoneLocale() {
  return (
    getLocales()
      .map(({ languageCode }) => languageCode)
      .find((languageCode) => LOCALES.includes(languageCode)) ?? DEFAULT_LOCALE
  );
}

function applyLocale({ account }) {
  const locale = account?.locale ?? getPhoneLocale();
  moment.locale(locale);
  if (locale !== i18n.language) i18n.changeLanguage(locale);
}

/**
 * Keeps i18next and moment in the account's language, or in the phone's when signed out.
 *
 * @returns {() => void} Stops the service.
 */
export function startLanguageService() {
  applyLocale(useSessionStore.getState());
  return useSessionStore.subscribe(applyLocale);
}
