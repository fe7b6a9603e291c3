import { createPlanningHome } from './planningHome.js';

/** Takes the parameters of `createPlanningHome`, and starts an absence at once. */
export async function createAbsentHome(server, devices) {
  const home = await createPlanningHome(server, devices);
  await home.createAbsence();
  return home;
}

export function buildRadiators(count) {
  return Array.from({ length: count }, (_, index) => ({ localId: `radiator${index}` }));
}

/** Like `createAbsentHome`, with a bridge that answers no command. */
export async function createUnacknowledgedHome(server, devices, absence) {
  const home = await createPlanningHome(server, devices);
  home.bridge.isAcknowledging = false;
  await home.createAbsence(absence);
  return home;
}

export async function listPriorValues(home) {
  return Object.values((await home.getAbsence()).priorModes);
}

/** @returns {Promise<string[]>} Such as `notFollowing since 01:00`. */
export async function listProblems(server, home) {
  const { rows } = await server.pool.query(
    'SELECT problem, since FROM absence_device_problems WHERE site_id = $1',
    [home.siteId],
  );
  return rows.map(({ problem, since }) => `${problem} since ${home.formatTime(since)}`);
}
