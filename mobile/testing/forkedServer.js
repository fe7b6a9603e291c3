import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { act } from '@testing-library/react-native';
import { createPool } from '../../server/database/pool';
import { ApiClient } from '../../server/testing/apiClient';
import { updateClock } from '../stores/clockStore';

const MAX_CONNECTION_COUNT = 2;
const getRealNowMs = Date.now;

let serverProcess;

/** @param {Date | number} time The phone's clock keeps running from there. */
export function setPhoneTime(time) {
  const offsetMs = time - getRealNowMs();
  Date.now = () => getRealNowMs() + offsetMs;
}

/** The server runs in a child process, because jest's React Native environment cannot run it. */
export function forkServerProcess() {
  serverProcess = fork(require.resolve('./serverProcess.mjs'), { execArgv: [] });
}

export async function endServerProcess() {
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
}

async function callProcedure(procedureName, argument) {
  const callId = randomUUID();
  serverProcess.send({ callId, procedureName, argument });
  for await (const [reply] of on(serverProcess, 'message', { close: ['exit'] })) {
    if (reply.callId !== callId) continue;
    if (reply.errorStack) throw new Error(`${procedureName} failed: ${reply.errorStack}`);
    return reply.result;
  }
  throw new Error(`the server process exited with code ${serverProcess.exitCode}`);
}

/**
 * A TestServer in the child process. It has the members that the factories of `server/testing`
 * use, so they work unchanged.
 */
class ForkedServer {
  #now = new Date();
  clock = { getNow: () => this.#now };

  async createServer(options) {
    const { url, config } = await callProcedure('createServer', options);
    this.url = url;
    this.pool = createPool(config.databaseUrl, MAX_CONNECTION_COUNT);
    this.operatorApi = new ApiClient(url, { token: config.operatorToken });
  }

  async destroyServer() {
    await this.pool.end();
    await callProcedure('destroyServer');
  }

  startServer = () => callProcedure('startServer');
  stopServer = () => callProcedure('stopServer');
  runJobs = () => callProcedure('runJobs');
  readSignInCode = (email) => callProcedure('readSignInCode', email);

  /** Sets the server's clock, which then stands still, and the phone's, which keeps running. */
  async advanceClockTo(time) {
    this.#now = new Date(time);
    setPhoneTime(this.#now);
    await callProcedure('advanceClockTo', this.#now);
    act(updateClock);
  }

  advanceClock(durationMs) {
    return this.advanceClockTo(this.#now.getTime() + durationMs);
  }
}

/**
 * Registers the hooks that run one real server, on its own database, for the calling suite.
 *
 * @param {{ now?: Date | string }} [options] `now` is the time at which the server's and the
 *   phone's clocks start.
 * @returns {ForkedServer}
 */
export function setUpServer({ now = new Date() } = {}) {
  const server = new ForkedServer();
  beforeAll(async () => {
    await server.createServer({ now });
    await server.advanceClockTo(now);
  });
  beforeEach(() => server.advanceClockTo(Date.now()));
  afterAll(() => server.destroyServer());
  return server;
}
