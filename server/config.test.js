import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseConfig } from './config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://inglenook@db.example.com/inglenook',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Inglenook <hello@example.com>',
  PUBLIC_URL: 'https://example.com/',
};

test('names every missing variable', () => {
  assert.throws(() => parseConfig({ DATABASE_URL: 'postgres:///inglenook', MAIL_FROM: '' }), {
    message:
      'Invalid configuration: SMTP_URL is required; MAIL_FROM is required; PUBLIC_URL is required',
  });
});

for (const [name, value] of [
  ['DATABASE_URL', 'mysql://db.example.com'],
  ['SMTP_URL', 'mail.example.com'],
  ['PUBLIC_URL', 'example.com'],
  ['PORT', '70000'],
  ['OPERATOR_TOKEN', 'short'],
  ['BRIDGE_MIN_VERSION', '1.2'],
  ['TRUST_PROXY', 'true'],
  ['APPLICATION_ID', 'inglenook'],
  ['APPLE_TEAM_ID', 'A1B2'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
]) {
  test(`rejects ${name}=${value} by name`, () => {
    assert.throws(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value }), new RegExp(name));
  });
}

test('defaults to loopback, no trusted proxy and no operator API', () => {
  const { host, trustedProxyCount, operatorToken } = parseConfig(REQUIRED_VARIABLES);

  assert.deepEqual([host, trustedProxyCount, operatorToken], ['127.0.0.1', 0, null]);
});

test('drops the trailing slash of PUBLIC_URL', () => {
  assert.equal(parseConfig(REQUIRED_VARIABLES).publicUrl, 'https://example.com');
});
