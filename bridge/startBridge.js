import { Registration } from './connection/registration.js';
import { ServerConnection } from './connection/serverConnection.js';
import { CorrectedClock } from './correctedClock.js';
import { CommandRunner } from './devices/commandRunner.js';
import { DeviceReporter } from './devices/deviceReporter.js';
import { EnergyOutbox } from './energy/energyOutbox.js';
import { routeConnectionEvents, routeDriverEvents, routeServerMessages } from './eventRoutes.js';
import { startMqttDriver } from './mqtt/mqttDriver.js';
import { PlanRunner } from './planning/planRunner.js';
import { StoredPlan } from './planning/storedPlan.js';
import { DEFAULT_TIMINGS } from './timings.js';
import { UpdateRunner } from './update/updateRunner.js';

const DEFAULT_OPTIONS = {
  failedUpdate: null,
  onBridgeId: () => {},
  onFirstContact: () => {},
  onUpdateInstalled: () => {},
  startDriver: startMqttDriver,
  systemClock: { getNowMs: () => Date.now(), getMonotonicMs: () => performance.now() },
  timings: DEFAULT_TIMINGS,
};

async function createComponents(options) {
  const registration = new Registration(options);
  const clock = new CorrectedClock(options);
  const connection = new ServerConnection({ ...options, registration });
  const plan = new StoredPlan(options);
  const outbox = new EnergyOutbox({ ...options, registration, clock, connection });
  await registration.loadIdentity();
  await Promise.all([clock.loadTime(), plan.loadPlan(), outbox.loadSamples()]);

  // Nothing is awaited after this, so that the caller subscribes before the driver's first event.
  const driver = await options.startDriver(options);
  const core = { registration, clock, connection, plan, outbox, driver };
  return {
    ...core,
    reporter: new DeviceReporter({ ...options, ...core, onSynced: () => outbox.startUploading() }),
    commandRunner: new CommandRunner({ ...options, ...core }),
    planRunner: new PlanRunner({ ...options, ...core }),
    updateRunner: new UpdateRunner({ ...options, ...core }),
  };
}

async function saveComponents({ clock, outbox, plan }) {
  await Promise.all([clock.saveTime(), outbox.flushSamples(), plan.savePlan()]);
}

/**
 * Starts a bridge. It waits for neither the server nor the broker, except at the very first start,
 * when it waits for the server to issue its ID.
 *
 * @param {object} options
 * @param {{ serverUrl: string, mqttUrl: string, dataDirectory: string, discoveryPrefix: string }}
 *   options.config
 * @param {string} options.firmwareVersion
 * @param {{ installUpdate: Function }} options.updater See `createUpdater`.
 * @param {import('pino').Logger} options.logger
 * @param {{ version: string, reason: string }} [options.failedUpdate] A rollback to report.
 * @param {(bridgeId: string) => void} [options.onBridgeId] Called at start and on a new ID.
 * @param {() => void} [options.onFirstContact] Called once, when the server first answers.
 * @param {(version: string) => void} [options.onUpdateInstalled] The caller restarts the bridge.
 * @param {typeof startMqttDriver} [options.startDriver]
 * @param {typeof DEFAULT_OPTIONS.systemClock} [options.systemClock]
 * @param {typeof DEFAULT_TIMINGS} [options.timings]
 * @returns {Promise<{ bridgeId: string, stopBridge: () => Promise<void> }>}
 */
export async function startBridge({ config, ...callerOptions }) {
  const options = { ...DEFAULT_OPTIONS, ...config, ...callerOptions };
  const components = await createComponents(options);
  const { registration, connection, driver, reporter, planRunner } = components;

  routeDriverEvents(components);
  routeServerMessages(components);
  routeConnectionEvents(components, options.firmwareVersion);
  connection.events.once('contact', options.onFirstContact);
  connection.openConnection();
  const timers = [
    setInterval(() => saveComponents(components), options.timings.saveIntervalMs),
    setInterval(() => planRunner.applyDueSettings(), options.timings.planCheckIntervalMs),
  ];

  async function stopBridge() {
    timers.forEach(clearInterval);
    reporter.stopReporting();
    connection.closeConnection();
    await driver.stopDriver();
    await registration.waitForTimezoneWrite();
    await saveComponents(components);
  }

  return { bridgeId: registration.bridgeId, stopBridge };
}
