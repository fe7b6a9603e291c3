import { DAY_MS, HOUR_MS, MINUTE_MS } from '@inglenook/domain/durations';
import { addMilliseconds } from '../dates.js';
import { listDueSiteIds } from '../planning/planningQueries.js';
import { planDueSites } from '../planning/planningService.js';
import { requireSuccess } from './apiClient.js';
import { addRoom, createHome, getSnapshot, postCommand } from './factories.js';
import { waitUntil } from './waitUntil.js';

/**
 * A home in UTC whose test starts at midnight, and gives times as hours since then. Each step
 * resolves when the planning runs and commands that it causes have settled.
 */
class PlanningHome {
  constructor(server, home) {
    Object.assign(this, home, { server, midnight: server.clock.getNow() });
  }

  /** @returns {string} The instant `hours` after the test's start. */
  getTime(hours) {
    return addMilliseconds(this.midnight, Math.round(hours * HOUR_MS)).toISOString();
  }

  /** @returns {string} The time since the test's start, such as `06:30` or `47:20`. */
  formatTime(instant) {
    const minuteCount = (new Date(instant) - this.midnight) / MINUTE_MS;
    const parts = [Math.floor(minuteCount / 60), minuteCount % 60];
    return parts.map((part) => String(part).padStart(2, '0')).join(':');
  }

  async settlePlanning() {
    const { server, bridge } = this;
    await waitUntil(async () => {
      await planDueSites(server);
      const lastCommandCount = this.listCommands().length;
      const wasIdle = await this.#isIdle();
      const { socket } = bridge.connection;
      if (socket.readyState === socket.OPEN && !socket.isPaused) await bridge.flushEvents();
      return wasIdle && this.listCommands().length === lastCommandCount && (await this.#isIdle());
    }, 'the planning to settle');
  }

  async advanceTo(hours) {
    await this.server.advanceClockTo(this.getTime(hours));
    await this.settlePlanning();
  }

  async advanceBy(durationMs) {
    await this.server.advanceClock(durationMs);
    await this.settlePlanning();
  }

  /** Stops the server, and starts it again at `hours`. The bridge stays disconnected. */
  async restartServerAt(hours) {
    await this.server.stopServer();
    await this.bridge.connection.waitForClose();
    this.server.clock.setNow(this.getTime(hours));
    await this.server.startServer();
    await this.settlePlanning();
  }

  /** @returns {Promise<object>} The reply. By default the absence starts now and ends at 18:00. */
  createAbsence({ startHours, returnHours = 18, ...options } = {}) {
    const startAt = startHours === undefined ? undefined : this.getTime(startHours);
    const body = { startAt, returnAt: this.getTime(returnHours), ...options };
    return this.#settleRequest(this.api.post(`/sites/${this.siteId}/absences`, body));
  }

  editAbsence(absence, changes) {
    return this.#settleRequest(this.api.patch(`/absences/${absence.id}`, changes));
  }

  cancelAbsence(absence) {
    return this.#settleRequest(this.api.post(`/absences/${absence.id}/cancel`));
  }

  async getAbsence() {
    return (await getSnapshot(this)).absence;
  }

  /**
   * @param {Record<string, string>} modesByTime The transitions of every day.
   * @param {object} [options] Other fields of the schedule.
   */
  async saveDailySchedule(modesByTime, options) {
    this.room ??= await addRoom(this, 'Living room', Object.values(this.devices));
    const transitions = [1, 2, 3, 4, 5, 6, 7].flatMap((weekday) =>
      Object.entries(modesByTime).map(([time, mode]) => ({ weekday, time, mode })),
    );
    const body = { enabled: true, transitions, ...options };
    return this.#settleRequest(this.api.put(`/rooms/${this.room.id}/schedule`, body));
  }

  editSite(changes) {
    return this.#settleRequest(this.api.patch(`/sites/${this.siteId}`, changes));
  }

  setModeFromApp(localId, mode) {
    const request = postCommand(this, this.devices[localId], { field: 'mode', value: mode });
    return this.#settleRequest(request);
  }

  async reportReadings(localId, readings) {
    await this.bridge.sendState(localId, readings);
    await this.settlePlanning();
  }

  async setDeviceOnline(localId, online) {
    this.bridge.getDevice(localId).online = online;
    await this.bridge.sendDevices();
    await this.settlePlanning();
  }

  /** Changes a device without telling the server, as happens during an outage. */
  setModeUnreported(localId, mode) {
    this.bridge.getDevice(localId).readings.mode = mode;
  }

  /** Does what a disconnected bridge does with the planned settings that are due. */
  applyDuePlannedSettings() {
    const { settings } = this.bridge.listPayloads('plannedSettings').at(-1);
    const dueSettings = settings.filter(
      ({ applyAt }) => new Date(applyAt) <= this.server.clock.getNow(),
    );
    const latestSettings = [...new Map(dueSettings.map((due) => [due.localId, due])).values()];
    for (const { localId, value } of latestSettings) this.setModeUnreported(localId, value);
    this.bridge.appliedSettings = latestSettings.map((setting) => ({
      ...setting,
      isConfirmed: true,
    }));
  }

  async reconnectBridge() {
    await this.bridge.connect();
    await this.settlePlanning();
  }

  getMode(localId) {
    return this.bridge.getDevice(localId).readings.mode;
  }

  /** @returns {string[]} Every command that the bridge has received, such as `radiator eco`. */
  listCommands() {
    return this.bridge.listPayloads('command').map(({ localId, value }) => `${localId} ${value}`);
  }

  /** @returns {string[]} The bridge's latest plan, with entries such as `06:30 radiator eco`. */
  listPlannedSettings() {
    const { settings } = this.bridge.listPayloads('plannedSettings').at(-1);
    return settings.map(
      ({ applyAt, localId, value }) => `${this.formatTime(applyAt)} ${localId} ${value}`,
    );
  }

  async #isIdle() {
    const dueSiteIds = await listDueSiteIds(this.server.pool, this.server.clock.getNow());
    return !dueSiteIds.includes(this.siteId);
  }

  async #settleRequest(request) {
    const body = await requireSuccess(request);
    await this.settlePlanning();
    return body;
  }
}

/**
 * Moves the clock to the next midnight and creates a home there.
 *
 * @param {import('./testServer.js').TestServer} server
 * @param {object[]} [devices] Arguments of `buildDevice`. Default: one radiator in comfort.
 * @returns {Promise<PlanningHome>}
 */
export async function createPlanningHome(server, devices) {
  await server.advanceClockTo(new Date((Math.floor(server.clock.getNow() / DAY_MS) + 1) * DAY_MS));
  return new PlanningHome(server, await createHome(server, { devices, timezone: 'UTC' }));
}
