/** The files of the data directory that belong to the household. A factory reset deletes them. */
export const DATA_FILE_NAMES = {
  clock: 'clock.json',
  deviceModes: 'device-modes.json',
  energy: 'energy.json',
  plannedSettings: 'planned-settings.json',
  planProgress: 'plan-progress.json',
  // Last, so that an interrupted reset never leaves the old data under a new ID.
  identity: 'identity.json',
};
