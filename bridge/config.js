import path from 'node:path';
import { z } from 'zod';
import { parsePublicKey } from './update/releaseSignature.js';

export const DEFAULT_DISCOVERY_PREFIX = 'homeassistant';

const LOOPBACK_HOSTNAME_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

function isHttpsOrLoopback(url) {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOSTNAME_PATTERN.test(hostname);
}

// No message repeats a value, because MQTT_URL may hold a password.
const environmentSchema = z.object({
  SERVER_URL: z
    .url({ protocol: /^https?$/, abort: true, error: 'must be an https:// URL' })
    .refine(isHttpsOrLoopback, 'must use HTTPS, except on loopback'),
  MQTT_URL: z.url({
    protocol: /^(mqtt|ws)s?$/,
    hostname: /./,
    error: 'must be an mqtt://, mqtts://, ws:// or wss:// URL',
  }),
  DATA_DIRECTORY: z.string(),
  MQTT_DISCOVERY_PREFIX: z
    .string()
    .regex(/^[^#+]+$/, 'must not contain the wildcards # and +')
    .default(DEFAULT_DISCOVERY_PREFIX),
  FIRMWARE_PUBLIC_KEY: z
    .string()
    .transform(parsePublicKey)
    .refine((publicKey) => publicKey !== null, 'must be an Ed25519 public key, as base64 or PEM')
    .optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], {
      error: 'must be debug, info, warn, error or silent',
    })
    .default('info'),
});

/**
 * @param {Record<string, string>} environment A blank variable counts as unset.
 * @returns {{ serverUrl: string, mqttUrl: string, dataDirectory: string, discoveryPrefix: string,
 *   firmwarePublicKey: import('node:crypto').KeyObject|null, logLevel: string }}
 * @throws An error that names each missing or invalid variable, one a line.
 */
export function parseConfig(environment) {
  const variables = Object.fromEntries(
    Object.keys(environmentSchema.shape).map((name) => [
      name,
      environment[name]?.trim() || undefined,
    ]),
  );
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) {
    const lines = error.issues.map(
      ({ path: [name], message }) => `${name} ${variables[name] ? message : 'is required'}`,
    );
    throw new Error(lines.join('\n'));
  }
  return {
    serverUrl: data.SERVER_URL.replace(/\/+$/, ''),
    mqttUrl: data.MQTT_URL,
    dataDirectory: path.resolve(data.DATA_DIRECTORY),
    discoveryPrefix: data.MQTT_DISCOVERY_PREFIX.replace(/\/+$/, ''),
    firmwarePublicKey: data.FIRMWARE_PUBLIC_KEY ?? null,
    logLevel: data.LOG_LEVEL,
  };
}
