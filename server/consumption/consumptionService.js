import { COMMAND_FIELDS } from '@inglenook/domain/commands';
import { summarizeConsumption } from '@inglenook/domain/consumption';
import { hasCapability } from '@inglenook/domain/devices';
import {
  getComparisonRange,
  getLocalDate,
  listPeriodBuckets,
  listPreviousPeriodDays,
} from '@inglenook/domain/periods';
import { requireSite } from '../sites/siteAccess.js';
import {
  hasMissingDay,
  listDeviceConsumption,
  sumSiteConsumption,
  upsertConsumptionSamples,
} from './consumptionQueries.js';

async function getPreviousTotalKWh({ pool, clock }, siteId, selection) {
  const range = getComparisonRange(selection, clock.getNow());
  if (range === null) return null;

  const [totalKWh, isIncomplete] = await Promise.all([
    sumSiteConsumption(pool, siteId, range),
    hasMissingDay(pool, siteId, listPreviousPeriodDays(selection)),
  ]);
  return isIncomplete ? null : totalKWh;
}

/** A sensor takes no commands, and nobody expects it to appear in the consumption. */
function listUnmeteredDevices(devices) {
  return devices
    .filter((device) => COMMAND_FIELDS.some((field) => hasCapability(device, field)))
    .filter((device) => device.bridgeId !== null && !hasCapability(device, 'energy'))
    .filter((device) => device.bucketKWh.every((kWh) => kWh === null))
    .map(({ deviceId, name, roomId }) => ({ deviceId, name, roomId }));
}

/**
 * @param {object} context
 * @param {{ accountId: string, siteId: string, period: string, date?: string }} request `date`
 *   defaults to today.
 * @returns {Promise<object>} The reply to `GET /sites/:siteId/consumption`.
 */
export async function getConsumptionReport(context, { accountId, siteId, period, date }) {
  const { timezone } = await requireSite(context.pool, accountId, siteId);
  const today = getLocalDate(context.clock.getNow(), timezone);
  const selection = { period, date: date ?? today, timezone };
  const buckets = listPeriodBuckets(selection);

  const [devices, previousTotalKWh] = await Promise.all([
    listDeviceConsumption(context.pool, siteId, buckets),
    getPreviousTotalKWh(context, siteId, selection),
  ]);

  const bucketStartDates = buckets.map((bucket) => bucket.startDate);
  return {
    ...summarizeConsumption(devices, bucketStartDates),
    previousTotalKWh,
    unmeteredDevices: listUnmeteredDevices(devices),
  };
}

/** Handles a bridge's `consumption` message. The acknowledgement follows the commit. */
export async function recordConsumption({ pool }, connection, { batchId, samples }) {
  await upsertConsumptionSamples(pool, connection.bridgeId, samples);
  connection.sendMessage('consumptionAck', { batchId });
}
