import { formatBridgeId } from '@inglenook/domain/bridges';
import { getMessageKey } from '@inglenook/domain/notifications';
import { i18n } from '../locales/i18n';
import { formatDate } from './dateFormat';
import { formatNames } from './nameFormat';
import { formatPercent } from './numberFormat';
import { formatTemperature } from './temperatureFormat';

export const NOTIFICATION_ICONS = {
  absenceStatus: 'bag-suitcase-outline',
  absenceUnconfirmed: 'home-alert-outline',
  equipmentUnreachable: 'access-point-off',
  frostRisk: 'snowflake-alert',
  poorIndoorAir: 'air-filter',
  hotWaterLow: 'water-boiler',
};

/**
 * @param {object} notification
 * @param {{ language: string, temperatureUnit: string }} preferences
 * @returns {{ title: string, body: string }} Times are in the time zone of the notification's site.
 */
export function formatNotification(notification, { language, temperatureUnit }) {
  const { details, timezone: timeZone } = notification;
  const t = i18n.getFixedT(language, 'notifications', `messages.${getMessageKey(notification)}`);
  const pattern = i18n.t('ui:datePatterns.farDateTime', { lng: language });
  const values = {
    ...details,
    context: details.isEstimate ? 'estimate' : undefined,
    count: details.devices?.length,
    deviceNames: formatNames(details.devices ?? []),
    locationName: details.roomName ?? details.deviceName,
    bridgeId: details.bridgeId && formatBridgeId(details.bridgeId),
    temperature: formatTemperature(details.tempC, { language, temperatureUnit, hasUnit: true }),
    percentage: formatPercent(details.hotWaterPct, { language }),
    returnAt: formatDate(details.returnAt, { pattern, language, timeZone }),
    lastSeen: formatDate(details.lastSeen, { pattern, language, timeZone }),
  };
  return { title: t('title', values), body: t('body', values) };
}

function getEquipmentRoute({ bridgeId, devices }) {
  if (bridgeId) return { name: 'BridgeSettings', params: { bridgeId } };
  if (devices.length === 1) return { name: 'Device', params: { deviceId: devices[0].id } };
  return { name: 'Home' };
}

function getRoute({ kind, details }) {
  switch (kind) {
    case 'equipmentUnreachable':
      return getEquipmentRoute(details);
    case 'frostRisk':
      return { name: 'Room', params: { roomId: details.roomId } };
    case 'poorIndoorAir':
      return { name: 'IndoorAir', params: { deviceId: details.deviceId } };
    case 'hotWaterLow':
      return { name: 'Device', params: { deviceId: details.deviceId } };
    default:
      return { name: 'Absence' };
  }
}

/** @returns {{ siteId: string, route: { name: string, params?: object } }} What a press opens. */
export function getNotificationTarget(notification) {
  return { siteId: notification.siteId, route: getRoute(notification) };
}
