import { formatBridgeId } from '@inglenook/domain/bridges';
import { getMessageKey } from '@inglenook/domain/notifications';
import { convertToFahrenheit } from '@inglenook/domain/temperatureUnits';
import { translateMail } from '../mail/translation.js';

function formatTemperature(tempC, { locale, temperatureUnit }) {
  const value = temperatureUnit === 'fahrenheit' ? convertToFahrenheit(tempC) : tempC;
  return value.toLocaleString(locale, {
    style: 'unit',
    unit: temperatureUnit,
    maximumFractionDigits: 1,
    signDisplay: 'negative',
  });
}

function formatTime(instant, { locale, timezone }) {
  return new Date(instant).toLocaleString(locale, {
    timeZone: timezone,
    dateStyle: 'long',
    timeStyle: 'short',
    hourCycle: 'h23',
  });
}

function formatDetails(details, preferences) {
  const { devices, bridgeId, lastSeen, roomName, tempC } = details;
  if (devices) {
    return { count: devices.length, deviceList: devices.map(({ name }) => `- ${name}`).join('\n') };
  }
  if (bridgeId) {
    return { bridgeId: formatBridgeId(bridgeId), lastSeen: formatTime(lastSeen, preferences) };
  }
  return { roomName, temperature: formatTemperature(tempC, preferences) };
}

/**
 * @param {object} notification Of an urgent kind.
 * @param {{ locale: string, temperatureUnit: string }} account
 * @returns {{ subject: string, text: string }} The text states the time of the notification,
 *   because an email can be delayed.
 */
export function buildEmailContent(notification, { locale, temperatureUnit }) {
  const { siteName, timezone, details, createdAt } = notification;
  const preferences = { locale, temperatureUnit, timezone };
  const values = { siteName, ...formatDetails(details, preferences) };
  const { subject, text } = translateMail(locale, getMessageKey(notification), values);
  const footer = translateMail(locale, 'alertFooter', { time: formatTime(createdAt, preferences) });
  return { subject, text: `${text}\n\n${footer.text}` };
}
