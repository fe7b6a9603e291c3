import { startBridge } from '../startBridge.js';
import { DEFAULT_TIMINGS } from '../timings.js';
import { FakeDriver } from './fakeDriver.js';
import { startFakeServer } from './fakeServer.js';
import { FakeClock } from './fakeClock.js';
import { silentLogger } from './silentLogger.js';
import { createTemporaryDirectory } from './temporaryDirectory.js';

export const START_TIME = '2025-01-10T09:00:00.000Z';

const TEST_TIMINGS = {
  ...DEFAULT_TIMINGS,
  reconnectBackoff: { initialDelayMs: 10, maxDelayMs: 40 },
  stateFlushIntervalMs: 1,
  planCheckIntervalMs: 5,
};

/**
 * Starts a bridge in this process, with a fake driver and a fake clock that reads `START_TIME`.
 *
 * @param {import('node:test').TestContext} context The bridge stops when this test ends.
 * @param {object} [options] `server` and `dataDirectory` to reuse, `timings` to override, and any
 *   option of `startBridge`.
 */
export async function startTestBridge(context, { timings, ...options } = {}) {
  const server = options.server ?? (await startFakeServer(context));
  const dataDirectory = options.dataDirectory ?? createTemporaryDirectory();
  const driver = new FakeDriver();
  const systemClock = new FakeClock(START_TIME);
  const bridge = await startBridge({
    config: { serverUrl: server.url, dataDirectory },
    firmwareVersion: '1.0.0',
    logger: silentLogger,
    startDriver: () => driver,
    systemClock,
    timings: { ...TEST_TIMINGS, ...timings },
    ...options,
  });
  context.after(() => bridge.stopBridge());
  return { ...bridge, server, dataDirectory, driver, systemClock };
}

/** Stops a test bridge, and starts another on the same server and data directory. */
export async function restartTestBridge(context, { stopBridge, server, dataDirectory }) {
  await stopBridge();
  return startTestBridge(context, { server, dataDirectory });
}

/** Waits for the next connection, and completes a sync at the fake clock's time. */
export async function syncTestBridge({ server, driver, systemClock }, timezone = 'UTC') {
  await server.readMessage('hello');
  driver.announceDevices(['radiator']);
  server.sendMessage('syncRequest', { timezone, serverTime: new Date(systemClock.getNowMs()) });
  await server.readMessage('devices');
}

/** Takes the options of `startTestBridge`. The bridge has one device, `radiator`. */
export async function startPairedBridge(context, options) {
  const bridge = await startTestBridge(context, options);
  await syncTestBridge(bridge);
  return bridge;
}
