import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { CleanupStack } from './cleanupStack.js';
import { startControlPage } from './controlPage/controlPage.js';
import { exitUnlessDatabaseAnswers } from './database/connectionCheck.js';
import { ensureDatabase } from './database/databases.js';
import { getDatabaseUrl } from './database/databaseUrl.js';
import { prebuildWebBundle, startMetro } from './metro.js';
import { requireFreePorts } from './ports.js';
import { startPreviewProxy } from './previewProxy.js';
import { TEST_LOGINS } from './seed/homes.js';
import { startBackend } from './startBackend.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

const cleanupStack = new CleanupStack();

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const external = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.DEV_LAN_ADDRESS || external?.address || 'localhost';
}

async function startSeededBackend(databaseUrl, ports) {
  await ensureDatabase(databaseUrl);
  const backend = await startBackend({
    databaseUrl,
    dataDirectory: path.join(import.meta.dirname, 'data'),
    serverEnvironment: {
      HOST: '0.0.0.0',
      PORT: String(ports.server),
      // Passkeys are bound to this origin, so it is the one that the browser shows.
      PUBLIC_URL: `http://localhost:${ports.preview}/api`,
      LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    },
  });
  cleanupStack.addCleanup(backend.stopBackend);
  return backend;
}

async function startPreviewMetro(ports) {
  const projectDirectory = path.join(import.meta.dirname, 'preview');
  const metro = await startMetro({ projectDirectory, port: ports.previewMetro });
  cleanupStack.addCleanup(metro.stopMetro);
  await prebuildWebBundle(metro.url);
  return metro;
}

async function startPhoneMetro(lanAddress, ports) {
  const metro = await startMetro({
    projectDirectory: path.join(import.meta.dirname, '../mobile'),
    port: ports.phoneMetro,
    environment: {
      EXPO_PUBLIC_SERVER_URL: `http://${lanAddress}:${ports.server}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    },
  });
  cleanupStack.addCleanup(metro.stopMetro);
}

function printAddresses({ previewUrl, controlPageUrl, lanAddress, ports }) {
  console.log(`
Inglenook is running. Ctrl-C stops it.

  App in the browser    ${previewUrl}
  Inbox and controls    ${controlPageUrl}
  Metro for the phone   http://${lanAddress}:${ports.phoneMetro}
  Server                http://${lanAddress}:${ports.server}

Sign in as ${TEST_LOGINS.map(({ email }) => email).join(' or ')}. The code arrives in the inbox.
`);
}

async function startEnvironment() {
  const databaseUrl = getDatabaseUrl();
  await exitUnlessDatabaseAnswers(databaseUrl);
  const ports = await requireFreePorts(process.env);
  const lanAddress = getLanAddress();

  console.log('Starting Inglenook. The first start takes up to a minute to seed and bundle.');
  const [backend, previewMetro] = await Promise.all([
    startSeededBackend(databaseUrl, ports),
    startPreviewMetro(ports),
    startPhoneMetro(lanAddress, ports),
  ]);

  const proxy = await startPreviewProxy({
    port: ports.preview,
    serverUrl: backend.serverUrl,
    previewUrl: previewMetro.url,
  });
  cleanupStack.addCleanup(proxy.stopProxy);
  const previewUrl = proxy.url;
  const controlPage = await startControlPage({ port: ports.controlPage, backend, previewUrl });
  cleanupStack.addCleanup(controlPage.stopControlPage);

  printAddresses({ previewUrl, controlPageUrl: controlPage.url, lanAddress, ports });
}

async function stopEnvironment(exitCode) {
  await cleanupStack.runCleanups();
  process.exit(exitCode);
}

STOP_SIGNALS.forEach((signal) => process.on(signal, () => stopEnvironment(0)));
try {
  await startEnvironment();
} catch (error) {
  console.error(error.message);
  await stopEnvironment(1);
}
