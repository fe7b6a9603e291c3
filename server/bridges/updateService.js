import { hasUnfinishedUpdate, isBridgeOnline } from '@inglenook/domain/bridges';
import { MINUTE_MS } from '@inglenook/domain/durations';
import semver from 'semver';
import { runTransaction } from '../database/transaction.js';
import { addMilliseconds } from '../dates.js';
import { listReleaseVersions } from '../firmware/firmwareQueries.js';
import { ApiError } from '../http/apiError.js';
import { createBridgeEvent, publishEvents, publishSiteChange } from '../realtime/events.js';
import { requireLockedBridge } from './bridgeAccess.js';
import { findBridge } from './bridgeQueries.js';
import { buildBridgeRecord, publishBridgeStatuses } from './bridgeRecords.js';
import { lockRegistration } from './registrationQueries.js';
import { failExpiredUpdates, markBridgeUsable, saveUpdateStatus } from './updateQueries.js';

const PROGRESS_TIMEOUT_MS = 5 * MINUTE_MS;

function isOutdated({ config }, bridge) {
  return semver.lt(bridge.firmwareVersion, config.bridgeMinVersion);
}

function buildProgressStatus({ clock }, version, progressPct) {
  const expiresAt = addMilliseconds(clock.getNow(), PROGRESS_TIMEOUT_MS);
  return { state: 'updating', version, progressPct, expiresAt };
}

// The bridge receives `startUpdate` when its connection next synchronises.
async function startUpdate(context, transaction, bridgeId) {
  const [newestVersion] = semver.rsort(await listReleaseVersions(transaction));
  const status =
    newestVersion && semver.gte(newestVersion, context.config.bridgeMinVersion)
      ? buildProgressStatus(context, newestVersion, 0)
      : { state: 'failed', version: null, failureReason: 'releaseNotFound' };
  await saveUpdateStatus(transaction, bridgeId, status);
}

/** @returns {object | null} The status that `report` leads to, or null when it changes nothing. */
function buildReportedStatus(context, bridge, report) {
  const version = bridge.updateVersion;
  if (report.updateState === 'updating') {
    const hasProgressed = report.updateProgressPct > bridge.updateProgressPct;
    return hasProgressed ? buildProgressStatus(context, version, report.updateProgressPct) : null;
  }
  // A hello with a sufficient version has already ended a successful update.
  const failureReason = report.updateState === 'done' ? 'versionUnchanged' : report.reason;
  return { state: 'failed', version, failureReason };
}

export function requireValidVersion(firmwareVersion) {
  if (!semver.valid(firmwareVersion)) {
    const message = `firmwareVersion must be semver, received ${firmwareVersion}`;
    throw new ApiError(400, 'validationFailed', message);
  }
}

/**
 * Acts on a paired bridge's version. A sufficient one makes it usable for good and completes its
 * update. An outdated one starts an update, unless one is running or has failed and awaits Retry.
 */
export async function applyVersionGate(context, transaction, bridge) {
  if (isOutdated(context, bridge)) {
    if (!hasUnfinishedUpdate(bridge)) await startUpdate(context, transaction, bridge.id);
    return;
  }
  if (hasUnfinishedUpdate(bridge)) {
    const status = { state: 'done', version: bridge.firmwareVersion, progressPct: 100 };
    await saveUpdateStatus(transaction, bridge.id, status);
  }
  if (!bridge.usable) {
    await markBridgeUsable(transaction, bridge.id);
    await publishSiteChange(transaction, bridge.siteId);
  }
}

/** Leaves a bridge that is up to date or already updating as it is. */
export function retryUpdate(context, { accountId, bridgeId }) {
  return runTransaction(context.pool, async (transaction) => {
    await requireLockedBridge(transaction, accountId, bridgeId);
    await lockRegistration(transaction, bridgeId);
    const bridge = await findBridge(transaction, bridgeId);
    if (!isBridgeOnline(bridge.lastSeen, context.clock.getNow())) {
      throw new ApiError(409, 'bridgeOffline', `bridge ${bridgeId} is offline`);
    }
    if (isOutdated(context, bridge) && bridge.updateState !== 'updating') {
      await startUpdate(context, transaction, bridgeId);
      await publishBridgeStatuses(context, transaction, [bridgeId]);
      await publishEvents(transaction, [createBridgeEvent(bridgeId, 'bridgeChanged')]);
    }
    return buildBridgeRecord(context, await findBridge(transaction, bridgeId));
  });
}

/** Handles `updateStatus`. A report is ignored unless an update is running. */
export function recordUpdateReport(context, { bridgeId }, report) {
  return runTransaction(context.pool, async (transaction) => {
    await lockRegistration(transaction, bridgeId);
    const bridge = await findBridge(transaction, bridgeId);
    if (bridge?.updateState !== 'updating') return;

    const status = buildReportedStatus(context, bridge, report);
    if (!status) return;
    await saveUpdateStatus(transaction, bridgeId, status);
    await publishBridgeStatuses(context, transaction, [bridgeId]);
  });
}

export function expireUpdates(context) {
  return runTransaction(context.pool, async (transaction) => {
    const bridgeIds = await failExpiredUpdates(transaction, context.clock.getNow());
    await publishBridgeStatuses(context, transaction, bridgeIds);
  });
}
