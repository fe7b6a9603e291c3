import { useTranslation } from 'react-i18next';
import { groupAlerts } from '../helpers/siteGroups';
import { NO_BREAK_SPACE } from '../helpers/textFormat';
import { colors } from '../theme';
import { useFormatters } from './useFormatters';

/**
 * @param {object} site An entry of `GET /sites`.
 * @param {number} fetchedAtMs When that entry was received; an outage is measured up to then.
 * @returns {{ text: string, color: string }[]} One line for each kind of alert, the most urgent
 *   first. Without an alert, the absence or else the temperatures.
 */
export function useSiteStatusLines(site, fetchedAtMs) {
  const { t } = useTranslation('sites');
  const { formatDate, formatDegrees, formatDuration, formatTemperature } = useFormatters();
  const { alerts, activeAbsence, bridgeIds, temperatureRange, timezone } = site;

  // The no-break space keeps the number with its unit.
  const formatOutage = (lastSeen) =>
    formatDuration(fetchedAtMs - Date.parse(lastSeen)).replace(' ', NO_BREAK_SPACE);

  const describeAlerts = (alertGroup) => {
    const [{ kind, tempC, roomName, lastSeen, deviceCount }] = alertGroup;
    const text = t(`alerts.${kind}`, {
      count: deviceCount ?? alertGroup.length,
      roomName,
      temperature: formatTemperature(tempC),
      duration: lastSeen && formatOutage(lastSeen),
    });
    return { text, color: kind === 'frostRisk' ? colors.error : colors.accent };
  };

  const describeTemperatures = () => {
    if (!temperatureRange) return t('status.noTemperature');
    const min = formatDegrees(temperatureRange.minC);
    const max = formatDegrees(temperatureRange.maxC);
    return min === max ? min : t('status.temperatureRange', { min, max });
  };

  const describeStatus = () => {
    if (bridgeIds.length === 0) return t('status.noBridge');
    if (!activeAbsence) return describeTemperatures();
    return t('status.absence', { date: formatDate(activeAbsence.returnAt, 'dayMonth', timezone) });
  };

  if (alerts.length > 0) return groupAlerts(alerts).map(describeAlerts);
  if (activeAbsence && !activeAbsence.isConfirmed && bridgeIds.length > 0) {
    return [{ text: t('status.absenceUnconfirmed'), color: colors.accent }];
  }
  return [{ text: describeStatus(), color: colors.textSecondary }];
}
