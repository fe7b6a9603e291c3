import { hasCapability, isHeatingDevice } from '@inglenook/domain/devices';
import { DAY_MS, MINUTE_MS } from '@inglenook/domain/durations';

/** A PushGateway that emits the messages it is given, without a server. */
export class PushFake {
  token = null;
  #listeners = new Set();

  register(token) {
    this.token = token;
  }

  onMessage(listener) {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  /** @param {object} notification Dropped while no token is registered. */
  emitMessage(notification) {
    if (this.token !== null) this.#listeners.forEach((listener) => listener(notification));
  }
}

/**
 * @param {{ site: object, bridges: object[], rooms: object[], devices: object[] }} snapshot A site
 *   with at least one bridge, room and device.
 * @returns {Record<string, object>} A Notification for each text that the app has, by message key.
 */
export function buildPushScript({ site, bridges: [bridge], rooms: [room], devices }) {
  const nowMs = Date.now();
  const returnAt = new Date(nowMs + DAY_MS).toISOString();
  const lastSeen = new Date(nowMs - 30 * MINUTE_MS).toISOString();

  function describeDevice(capability) {
    const device = devices.find((candidate) => hasCapability(candidate, capability)) ?? devices[0];
    return { deviceId: device.id, deviceName: device.name };
  }

  const heater = devices.find(isHeatingDevice) ?? devices[0];
  const heaters = [{ id: heater.id, name: heater.name }];
  const entries = [
    ['absenceStarted', 'absenceStatus', { status: 'active', returnAt }],
    ['startUnconfirmed', 'absenceUnconfirmed', { phase: 'start', devices: heaters }],
    ['devicesUnreachable', 'equipmentUnreachable', { devices: heaters }],
    ['frostRisk', 'frostRisk', { roomId: room.id, roomName: room.name, tempC: 4.2 }],
    ['bridgeUnreachable', 'equipmentUnreachable', { bridgeId: bridge.id, lastSeen }],
    ['absenceEnded', 'absenceStatus', { status: 'ended', returnAt }],
    ['returnUnconfirmed', 'absenceUnconfirmed', { phase: 'return', devices: heaters }],
    ['hotWaterLow', 'hotWaterLow', { ...describeDevice('hotWaterPct'), hotWaterPct: 14 }],
    [
      'poorIndoorAir',
      'poorIndoorAir',
      { ...describeDevice('airQualityIndex'), airQualityIndex: 172 },
    ],
  ];

  const commonFields = {
    siteId: site.id,
    siteName: site.name,
    timezone: site.timezone,
    isRead: false,
    createdAt: new Date(nowMs).toISOString(),
  };
  return Object.fromEntries(
    entries.map(([key, kind, details]) => [
      key,
      { id: `${key}-${nowMs}`, kind, details, ...commonFields },
    ]),
  );
}
