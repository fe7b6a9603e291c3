const OPPOSITE_MODES = new Map([
  ['heat', ['cool']],
  ['cool', ['heat', 'comfort', 'eco', 'boost']],
]);

/** @returns {string|null} The ID of the heat pump that the device is, or is fed by. */
export function getHeatPumpGroupId(device) {
  return device.kind === 'heatPump' ? device.id : device.heatPumpId;
}

/**
 * A heat pump cannot heat and cool at once, so `heat` or `cool` on one member of its group also
 * switches the members that run in the opposite direction and offer the new mode.
 *
 * @param {object} change
 * @param {object} change.device The device that the user changes.
 * @param {string} change.mode Its new mode.
 * @param {object[]} change.devices The site's devices.
 * @param {Object<string, { mode: string|null }>} change.statesByDeviceId
 * @returns {object[]} The other devices that must take `mode` too.
 */
export function findDevicesToSwitch({ device, mode, devices, statesByDeviceId }) {
  const groupId = getHeatPumpGroupId(device);
  if (!groupId || !OPPOSITE_MODES.has(mode)) return [];

  return devices.filter(
    (member) =>
      member.id !== device.id &&
      getHeatPumpGroupId(member) === groupId &&
      member.modes.includes(mode) &&
      OPPOSITE_MODES.get(mode).includes(statesByDeviceId[member.id]?.mode),
  );
}
