import { groupBy, keyBy } from 'es-toolkit';
import { reviewCommand } from './commandReview.js';
import { attachCommand, selectSettingsToSend } from './settingDispatch.js';
import { mergeDueSettings, mergeUndoSettings } from './settingMerge.js';
import { reviewReports } from './settingReview.js';

// Each step takes a site's PlanningDevices and returns them with their desired settings updated.

function updateEachSetting(devices, updateSetting) {
  return devices.map((device) => ({
    ...device,
    desiredSettings: device.desiredSettings.map((desired) => updateSetting(desired, device)),
  }));
}

function mergeIntoDevices(devices, settings, mergeSettings, now) {
  const settingsByDeviceId = groupBy(settings, (setting) => setting.deviceId);
  return devices.map((device) => ({
    ...device,
    desiredSettings: mergeSettings(device, settingsByDeviceId[device.id] ?? [], now),
  }));
}

export function applyCommandResults(devices, now) {
  return updateEachSetting(devices, (desired, { state }) => reviewCommand(desired, state, now));
}

export function applyUndoSettings(devices, undoSettings, now) {
  return mergeIntoDevices(devices, undoSettings, mergeUndoSettings, now);
}

function applyReports(devices, { absence, bridges }, now) {
  const bridgesById = keyBy(bridges, (bridge) => bridge.id);
  return updateEachSetting(devices, (desired, device) =>
    reviewReports(desired, { absence, device, bridge: bridgesById[device.bridgeId], now }),
  );
}

function attachDueCommands(devices, bridges, now) {
  const devicesByBridgeId = groupBy(devices, (device) => device.bridgeId);
  const settingsToSend = bridges.flatMap((bridge) =>
    selectSettingsToSend(bridge, devicesByBridgeId[bridge.id] ?? [], now),
  );
  return updateEachSetting(devices, (desired, { state }) =>
    settingsToSend.includes(desired) ? attachCommand(desired, state) : desired,
  );
}

/** Makes `dueSettings` desired, confirms what the devices report, and picks the next commands. */
export function reconcileSettings(site, dueSettings, now) {
  const mergedDevices = mergeIntoDevices(site.devices, dueSettings, mergeDueSettings, now);
  return attachDueCommands(applyReports(mergedDevices, site, now), site.bridges, now);
}
