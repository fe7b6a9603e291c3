import { useTranslation } from 'react-i18next';
import { formatAge, formatDate, formatDuration } from '../helpers/dateFormat';
import { formatNumber, formatPercent } from '../helpers/numberFormat';
import { formatSetpoint, formatTemperature } from '../helpers/temperatureFormat';
import { useTemperatureUnit } from './useAccount';

/** The formatters of `helpers/`, bound to the current language and temperature unit. */
export function useFormatters() {
  const { t, i18n } = useTranslation('ui');
  const { language } = i18n;
  const preferences = { language, temperatureUnit: useTemperatureUnit() };

  return {
    formatNumber: (value, digits) => formatNumber(value, { language, digits }),
    formatPercent: (valuePct, digits) => formatPercent(valuePct, { language, digits }),
    formatTemperature: (tempC, options) =>
      formatTemperature(tempC, { ...preferences, hasUnit: true, ...options }),
    formatDegrees: (tempC) => formatTemperature(tempC, preferences),
    formatSetpoint: (setpointC, options) =>
      formatSetpoint(setpointC, { ...preferences, ...options }),
    formatDate: (instant, patternName, timeZone) =>
      formatDate(instant, { pattern: t(`datePatterns.${patternName}`), language, timeZone }),
    formatAge: (instant, nowMs) =>
      formatAge(instant, { nowMs, language, justNowText: t('justNow') }),
    formatDuration: (durationMs) => formatDuration(durationMs, language),
  };
}
