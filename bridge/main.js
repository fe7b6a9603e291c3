// The entry point of a release. The launcher in index.js runs it as a child process; updates never
// replace the launcher, so the argument and the IPC messages used here must stay compatible.
import pino from 'pino';
import { parseConfig } from './config.js';
import { FIRMWARE_VERSION } from './firmwareVersion.js';
import { startBridge } from './startBridge.js';
import { createUpdater } from './update/updater.js';

const config = parseConfig(process.env);
const { failedUpdate } = JSON.parse(process.argv[2]);
let bridge = null;
let isStopping = false;

async function stopProcess() {
  if (isStopping) return;
  isStopping = true;
  await bridge?.stopBridge();
  process.exit(0);
}

process.on('SIGINT', stopProcess);
process.on('SIGTERM', stopProcess);
process.on('disconnect', stopProcess);
// The launcher may have been killed while the modules were loading.
if (!process.connected) await stopProcess();

bridge = await startBridge({
  config,
  failedUpdate,
  firmwareVersion: FIRMWARE_VERSION,
  updater: createUpdater({ ...config, firmwareVersion: FIRMWARE_VERSION }),
  logger: pino({ level: config.logLevel }),
  onBridgeId: (bridgeId) => process.stdout.write(`Bridge ID: ${bridgeId}\n`),
  onFirstContact: () => process.send({ type: 'serverContacted' }),
  onUpdateInstalled: (version) => process.send({ type: 'updateInstalled', version }),
});
