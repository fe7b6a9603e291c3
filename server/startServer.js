import { once } from 'node:events';
import { createServer } from 'node:http';
import { SECOND_MS } from '@inglenook/domain/durations';
import { createApp } from './http/createApp.js';
import { startJobs } from './jobs/jobRunner.js';
import { JOBS } from './jobs/jobs.js';
import { startRealtime } from './realtime/startRealtime.js';

const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than the idle timeout of common proxies, which must be the side that closes.
const KEEP_ALIVE_TIMEOUT_MS = 125 * SECOND_MS;

function getListeningUrl(httpServer) {
  const { address, family, port } = httpServer.address();
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

/** Lets the requests in progress finish, up to a timeout. */
async function closeHttpServer(httpServer) {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await new Promise((resolve) => httpServer.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

/**
 * Starts the HTTP API, both WebSocket endpoints and the jobs.
 *
 * @param {object} context Passed on to every router, service and job.
 * @param {object} context.config A result of `parseConfig`.
 * @param {import('pg').Pool} context.pool On a migrated database. The caller ends it.
 * @param {{ sendMail: (message: object) => Promise<unknown> }} context.mailer
 * @param {{ getNow: () => Date }} context.clock
 * @param {import('pino').Logger} context.logger
 * @returns {Promise<{ url: string, runJobs: Function, stopServer: Function }>} `runJobs` runs every
 *   job once without waiting for its interval, for a caller that has moved the clock.
 */
export async function startServer(context) {
  const { config, pool, logger } = context;
  pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection failed'));

  const realtime = await startRealtime(context);
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(context));
  httpServer.on('upgrade', realtime.handleUpgrade);
  try {
    await once(httpServer.listen(config.port, config.host), 'listening');
  } catch (error) {
    await realtime.stopRealtime();
    throw error;
  }
  const { runJobs, stopJobs } = startJobs(context, [realtime.heartbeatJob, ...JOBS]);

  async function stopServer() {
    await Promise.all([closeHttpServer(httpServer), realtime.stopRealtime(), stopJobs()]);
  }

  return { url: getListeningUrl(httpServer), runJobs, stopServer };
}
