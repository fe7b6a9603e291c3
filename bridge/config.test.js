import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { test } from 'node:test';
import { parseConfig } from './config.js';
import { formatPublicKey } from './update/releaseSignature.js';

function parseVariables(variables) {
  return parseConfig({
    SERVER_URL: 'https://home.example.com',
    MQTT_URL: 'mqtt://localhost',
    DATA_DIRECTORY: '/var/lib/inglenook',
    ...variables,
  });
}

test('fills in the defaults of optional variables', () => {
  assert.deepEqual(parseVariables({ FIRMWARE_PUBLIC_KEY: ' ' }), {
    serverUrl: 'https://home.example.com',
    mqttUrl: 'mqtt://localhost',
    dataDirectory: '/var/lib/inglenook',
    discoveryPrefix: 'homeassistant',
    firmwarePublicKey: null,
    logLevel: 'info',
  });
});

test('names every missing variable', () => {
  assert.throws(() => parseConfig({}), {
    message: 'SERVER_URL is required\nMQTT_URL is required\nDATA_DIRECTORY is required',
  });
});

test('strips spaces and a trailing slash from SERVER_URL', () => {
  const { serverUrl } = parseVariables({ SERVER_URL: ' https://home.example.com/api/ ' });

  assert.equal(serverUrl, 'https://home.example.com/api');
});

for (const url of ['http://localhost:3000', 'http://127.0.0.1:3000', 'http://[::1]:3000']) {
  test(`accepts the loopback SERVER_URL ${url}`, () => {
    assert.equal(parseVariables({ SERVER_URL: url }).serverUrl, url);
  });
}

for (const [name, value] of [
  ['SERVER_URL', 'http://home.example.com'],
  ['SERVER_URL', 'http://127.0.0.1.example.com'],
  ['SERVER_URL', 'home.example.com'],
  ['MQTT_URL', 'localhost:1883'],
  ['MQTT_DISCOVERY_PREFIX', 'homeassistant/#'],
  ['FIRMWARE_PUBLIC_KEY', 'not a key'],
]) {
  test(`rejects ${name}=${value} by name`, () => {
    assert.throws(() => parseVariables({ [name]: value }), { message: RegExp(`^${name} must`) });
  });
}

test('reads FIRMWARE_PUBLIC_KEY as one line of base64', () => {
  const { publicKey } = generateKeyPairSync('ed25519');

  const config = parseVariables({ FIRMWARE_PUBLIC_KEY: formatPublicKey(publicKey) });

  assert.ok(config.firmwarePublicKey.equals(publicKey));
});

test('reads FIRMWARE_PUBLIC_KEY as PEM', () => {
  const { publicKey } = generateKeyPairSync('ed25519');
  const pem = publicKey.export({ format: 'pem', type: 'spki' });

  assert.ok(parseVariables({ FIRMWARE_PUBLIC_KEY: pem }).firmwarePublicKey.equals(publicKey));
});
