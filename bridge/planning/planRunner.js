import { getBackoffDelayMs } from '@inglenook/domain/backoff';
import { isSettingApplied } from '@inglenook/domain/commands';
import { MINUTE_MS, SECOND_MS } from '@inglenook/domain/durations';

const SERVER_TAKEOVER_DELAY_MS = MINUTE_MS;
const FIRST_MODE_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_CONCURRENT_DEVICE_COUNT = 4;

/**
 * Applies planned settings while the server is unreachable.
 *
 * An open socket may be dead, so a setting that comes due while connected is not dropped. It stays
 * due until the server commands that device field, replaces the plan, or is still in contact a
 * minute later. If the connection fails first, the setting is applied here.
 */
export class PlanRunner {
  #options;
  #firstModeDeadlineMs;
  #busyLocalIds = new Set();
  /** `{ reason, retryCount, retryAtMs }` by setting; `retryAtMs` is monotonic. */
  #failures = new WeakMap();

  constructor({ plan, connection, driver, clock, timings, logger }) {
    this.#options = { plan, connection, driver, clock, timings, logger };
    this.#firstModeDeadlineMs = clock.getMonotonicMs() + FIRST_MODE_TIMEOUT_MS;
  }

  async handleServerContact() {
    const { plan, clock } = this.#options;
    await plan.completeSettings(plan.listDueSettings(clock.getNowMs() - SERVER_TAKEOVER_DELAY_MS));
  }

  async handleServerCommand({ localId, field }) {
    const { plan, clock } = this.#options;
    const supersededSettings = plan
      .listDueSettings(clock.getNowMs())
      .filter((setting) => setting.localId === localId && setting.field === field);
    await plan.completeSettings(supersededSettings);
  }

  /** Starts the due settings, one at a time per device. Resolves when those have settled. */
  async applyDueSettings() {
    const { plan, connection, clock } = this.#options;
    if (!connection.isUnreachable) return;

    const tasks = [];
    for (const setting of plan.listDueSettings(clock.getNowMs())) {
      if (this.#isConfirmedLate(setting)) {
        tasks.push(plan.recordAttempt(setting, { isConfirmed: true }));
      } else if (plan.isSkippedInMode(setting, this.#getMode(setting.localId))) {
        tasks.push(plan.completeSettings([setting]));
      } else if (this.#canStartSetting(setting)) {
        tasks.push(this.#applySetting(setting));
      }
    }
    await Promise.all(tasks);
  }

  #isConfirmedLate(setting) {
    const wasPublished = this.#failures.get(setting)?.reason === 'unconfirmed';
    if (!wasPublished) return false;
    return isSettingApplied(this.#options.driver.getReadings(setting.localId), setting);
  }

  #getMode(localId) {
    return this.#options.driver.getReadings(localId)?.mode ?? null;
  }

  /** Just after the bridge's start, a device may not have reported that it is off. */
  #isAwaitingMode({ localId, skipModes }) {
    const isStarting = this.#options.clock.getMonotonicMs() < this.#firstModeDeadlineMs;
    return isStarting && skipModes.length > 0 && this.#getMode(localId) === null;
  }

  #canStartSetting(setting) {
    const retryAtMs = this.#failures.get(setting)?.retryAtMs ?? 0;
    return (
      this.#busyLocalIds.size < MAX_CONCURRENT_DEVICE_COUNT &&
      !this.#busyLocalIds.has(setting.localId) &&
      !this.#isAwaitingMode(setting) &&
      this.#options.clock.getMonotonicMs() >= retryAtMs
    );
  }

  /**
   * Only the device's confirmation completes a setting. After a power cut the broker may still hold
   * a retained `online` for a device that has not started yet, and the first attempt is then lost.
   */
  async #applySetting(setting) {
    const { plan, driver, logger } = this.#options;
    const { localId, field, value } = setting;
    this.#busyLocalIds.add(localId);
    try {
      await driver.applySetting({ localId, field, value });
      await plan.recordAttempt(setting, { isConfirmed: true });
      logger.info({ localId, field, value }, 'Applied a planned setting');
    } catch (error) {
      this.#recordFailure(setting, error.reason ?? error.message);
      if (error.reason === 'unconfirmed') await plan.recordAttempt(setting, { isConfirmed: false });
    } finally {
      this.#busyLocalIds.delete(localId);
    }
  }

  #recordFailure(setting, reason) {
    const { clock, timings, logger } = this.#options;
    const previousFailure = this.#failures.get(setting);
    const retryCount = previousFailure?.reason === reason ? previousFailure.retryCount + 1 : 0;
    const backoff =
      reason === 'unconfirmed' ? timings.unconfirmedSettingBackoff : timings.unsentSettingBackoff;
    const retryAtMs = clock.getMonotonicMs() + getBackoffDelayMs(retryCount, backoff);
    this.#failures.set(setting, { reason, retryCount, retryAtMs });
    if (retryCount === 0) logger.warn({ ...setting, reason }, 'Planned setting failed; retrying');
  }
}
