import { getEffectiveMedium, hasCapability } from '@inglenook/domain/devices';
import { DAY_MS, HOUR_MS } from '@inglenook/domain/durations';
import { learnWarmUpProfile } from '@inglenook/domain/preheat';
import { runTransaction } from '../database/transaction.js';
import { addMilliseconds } from '../dates.js';
import { listSiteDevices } from '../devices/deviceQueries.js';
import { requestPlanning } from './planningQueries.js';
import {
  claimSiteWithOutdatedWarmUps,
  findSiteWarmUps,
  listHeatingHistory,
  upsertSiteWarmUps,
} from './warmUpQueries.js';

// Recent enough to reflect the season's weather.
const HISTORY_SPAN_MS = 14 * DAY_MS;
const MIN_LEARNING_INTERVAL_MS = HOUR_MS;
const MAX_LEARNING_INTERVAL_MS = DAY_MS;
const MAX_SITE_COUNT_PER_RUN = 5;

function getSetpointsByMode(history) {
  const states = history.filter(({ mode, setpointC }) => mode !== null && setpointC !== null);
  return Object.fromEntries(states.map(({ mode, setpointC }) => [mode, setpointC]));
}

/** What was learned earlier stays when the history has nothing new, as after a long absence. */
async function learnDeviceWarmUp(transaction, { device, previous, historyEndAt }) {
  const from = addMilliseconds(historyEndAt, -HISTORY_SPAN_MS);
  const history = await listHeatingHistory(transaction, {
    deviceId: device.id,
    from,
    to: historyEndAt,
  });
  const profile = learnWarmUpProfile(history, getEffectiveMedium(device));
  return {
    warmUpProfile: profile ?? previous?.warmUpProfile ?? null,
    setpointsByMode: { ...previous?.setpointsByMode, ...getSetpointsByMode(history) },
  };
}

function isUpToDate({ departureAt, historyEndAt }, now) {
  if (historyEndAt === null) return false;
  return departureAt ? historyEndAt >= departureAt : now - historyEndAt < MIN_LEARNING_INTERVAL_MS;
}

/**
 * Learns from their history how the site's devices warm up. During an absence the history ends at
 * the departure.
 *
 * @param {Transaction} transaction It must hold the lock of the site.
 * @param {string} siteId
 * @param {Date} now
 */
export async function learnSiteWarmUps(transaction, siteId, now) {
  const stored = await findSiteWarmUps(transaction, siteId);
  if (isUpToDate(stored, now)) return;

  const historyEndAt = stored.departureAt ?? now;
  const siteDevices = await listSiteDevices(transaction, siteId);
  const devices = {};
  for (const device of siteDevices.filter((device) => hasCapability(device, 'setpointC'))) {
    const previous = stored.devices[device.id];
    devices[device.id] = await learnDeviceWarmUp(transaction, { device, previous, historyEndAt });
  }
  await upsertSiteWarmUps(transaction, { siteId, historyEndAt, devices });
}

/** @returns {Promise<boolean>} False when no site needs learning. */
function learnNextSite({ pool, clock }) {
  return runTransaction(pool, async (transaction) => {
    const now = clock.getNow();
    const minHistoryEndAt = addMilliseconds(now, -MAX_LEARNING_INTERVAL_MS);
    const site = await claimSiteWithOutdatedWarmUps(transaction, minHistoryEndAt);
    if (!site) return false;
    await learnSiteWarmUps(transaction, site.id, now);
    await requestPlanning(transaction, site.id);
    return true;
  });
}

/**
 * The job that learns daily and at each departure. Reading history is slow, so it stays out of the
 * planning run that starts the absence.
 */
export async function learnOutdatedWarmUps(context) {
  for (let siteCount = 0; siteCount < MAX_SITE_COUNT_PER_RUN; siteCount += 1) {
    if (!(await learnNextSite(context))) return;
  }
}
