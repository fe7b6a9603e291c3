import { sanitizeReadings } from '@inglenook/domain/deviceStates';
import { getEffectiveMedium } from '@inglenook/domain/devices';
import { createSiteEvent } from '../realtime/events.js';
import { listReportingDevices, upsertStates } from './stateQueries.js';

/**
 * @param {string} bridgeId
 * @param {object} payload A `deviceState` payload.
 * @param {Date} now Caps `ts`, so that a bridge with a fast clock cannot block later states.
 * @returns {{ bridgeId: string, localId: string, ts: Date, readings: object }}
 */
export function buildStateReport(bridgeId, payload, now) {
  const ts = payload.ts < now ? payload.ts : now;
  return { bridgeId, localId: payload.localId, ts, readings: payload };
}

function buildState(device, { ts, readings }) {
  const temperatureMedium = getEffectiveMedium(device);
  // Formatting `ts` here spares both the statement and the event from doing it.
  return {
    deviceId: device.id,
    ts: ts.toISOString(),
    ...sanitizeReadings(readings, temperatureMedium),
  };
}

/**
 * A report without a device is dropped, which covers unpaired and unusable bridges. One that is
 * older than its device's current state goes into the history only.
 *
 * @param {Transaction} transaction
 * @param {object[]} reports Results of `buildStateReport`, in order of arrival.
 * @returns {Promise<object[]>} The `deviceState` events to publish.
 */
export async function saveStateReports(transaction, reports) {
  const states = [];
  const events = [];
  const newestTsMsByDeviceId = new Map();
  for (const device of await listReportingDevices(transaction, reports)) {
    const report = reports[device.reportIndex];
    const state = buildState(device, report);
    states.push(state);

    const tsMs = report.ts.getTime();
    const newestTsMs = newestTsMsByDeviceId.get(device.id) ?? device.storedTsMs;
    if (newestTsMs === null || tsMs >= newestTsMs) {
      newestTsMsByDeviceId.set(device.id, tsMs);
      events.push(createSiteEvent(device.siteId, 'deviceState', state));
    }
  }
  await upsertStates(transaction, states);
  return events;
}
