import { readFile } from 'node:fs/promises';
import pino from 'pino';
import { DEFAULT_DISCOVERY_PREFIX } from '../config.js';
import { captureConfigs, parseCapture } from '../mqtt/captures.js';
import { formatInspection, inspectMessages } from '../mqtt/inspection.js';
import { printResult, resolveUserPath } from './commandLine.js';

const USAGE =
  'Usage: npm run inspect -w bridge -- <broker URL or capture file>\n' +
  'Without an argument, the broker at MQTT_URL is inspected.';

async function readMessages(source, discoveryPrefix) {
  if (!source.includes('://')) return parseCapture(await readFile(resolveUserPath(source), 'utf8'));
  if (!/^(mqtt|ws)s?:\/\/[^/]/.test(source) || !URL.canParse(source)) {
    throw new Error('The broker URL must be an mqtt://, mqtts://, ws:// or wss:// URL');
  }
  return captureConfigs({ mqttUrl: source, discoveryPrefix, logger: pino({ level: 'silent' }) });
}

async function inspectSource() {
  const source = (process.argv[2] ?? process.env.MQTT_URL)?.trim();
  if (source === '--help') return USAGE;
  if (!source) throw new Error(USAGE);

  const discoveryPrefix =
    process.env.MQTT_DISCOVERY_PREFIX?.trim().replace(/\/+$/, '') || DEFAULT_DISCOVERY_PREFIX;
  const messages = await readMessages(source, discoveryPrefix);
  return formatInspection(inspectMessages(messages, discoveryPrefix));
}

await printResult(inspectSource);
