import { createHash } from 'node:crypto';
import { keyBy } from 'es-toolkit';
import { NO_PENDING_CHANGE } from './absenceDelivery.js';

function hashSettings(settings) {
  return createHash('sha256').update(JSON.stringify(settings)).digest('base64');
}

/** @returns {object} The `bridge_plans` row of a bridge that has never been sent a plan. */
export function createEmptyPlan(bridgeId) {
  const settingsHash = hashSettings([]);
  return { bridgeId, revision: 0, settingsHash, syncCount: 0, ...NO_PENDING_CHANGE };
}

function listBridgeSettings(bridge, devices, upcomingSettings) {
  const devicesById = keyBy(devices, (device) => device.id);
  return upcomingSettings
    .filter(({ deviceId }) => devicesById[deviceId].bridgeId === bridge.id)
    .map(({ deviceId, field, value, offlineApplyAt, skipModes }) => ({
      localId: devicesById[deviceId].localId,
      field,
      value,
      applyAt: offlineApplyAt,
      skipModes,
    }));
}

/** Until each due setting has been sent, the bridge needs its old plan in case the server stops. */
function isSendingDueSettings(bridge, devices) {
  return devices
    .filter((device) => device.bridgeId === bridge.id && device.online)
    .flatMap((device) => device.desiredSettings)
    .some((desired) => desired.status === 'pending' && desired.attemptCount === 0);
}

/**
 * A plan gets a new revision when its settings or the absence change. It is sent then, and again
 * after each reconnection.
 *
 * @param {import('./loadSites.js').PlanningBridge} bridge
 * @param {import('@inglenook/domain/planner').PlanningDevice[]} devices Those of the whole site.
 * @param {import('@inglenook/domain/planner').PlannedSetting[]} upcomingSettings
 * @returns {object} `bridge` with its new plan, and `settingsToSend`: null when nothing is sent.
 */
export function updateBridgePlan(bridge, devices, upcomingSettings) {
  const { plan } = bridge;
  const isAbsenceChanged = plan.changeRevision !== null && plan.changeRevision > plan.revision;
  if (!isAbsenceChanged && !bridge.isReconnected && isSendingDueSettings(bridge, devices)) {
    return { ...bridge, settingsToSend: null };
  }

  const settings = listBridgeSettings(bridge, devices, upcomingSettings);
  const settingsHash = hashSettings(settings);
  const isChanged = isAbsenceChanged || settingsHash !== plan.settingsHash;
  const revision = isChanged ? plan.revision + 1 : plan.revision;
  const isOutdated = isChanged || (bridge.isReconnected && revision > 0);
  return {
    ...bridge,
    plan: { ...plan, revision, settingsHash, syncCount: bridge.syncCount },
    settingsToSend: bridge.isSynced && isOutdated ? settings : null,
  };
}
