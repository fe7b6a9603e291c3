import { requireSuccess } from './apiClient.js';
import { addRoom, createHome } from './factories.js';

/** Runs the jobs, then lists the account's notifications, or only those of `kind`. */
export async function listNotifications(server, { api }, kind) {
  await server.runJobs();
  const notifications = await requireSuccess(api.get('/notifications'));
  return notifications.filter((notification) => !kind || notification.kind === kind);
}

/** Reports each of `values` for one field of a device, and runs the jobs after each. */
export async function reportValues(server, { bridge }, localId, field, values) {
  for (const value of values) {
    await bridge.sendState(localId, { [field]: value });
    await server.runJobs();
  }
}

/** @returns {Promise<object>} A result of `createHome`, with its devices in the `room` Cellar. */
export async function createHomeWithCellar(server, options) {
  const home = await createHome(server, options);
  return { ...home, room: await addRoom(home, 'Cellar', Object.values(home.devices)) };
}

export function reportTemperatures(server, home, temperaturesC) {
  return reportValues(server, home, 'radiator', 'tempC', temperaturesC);
}
