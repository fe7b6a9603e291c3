import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

/** @returns {string} A random bearer token. */
export function generateToken() {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/**
 * @param {string} secret
 * @returns {string} SHA-256, in hexadecimal.
 */
export function hashSecret(secret) {
  return createHash('sha256').update(secret).digest('hex');
}

/**
 * Compares in constant time.
 *
 * @param {string} secret
 * @param {string} expectedHash A result of `hashSecret`.
 * @returns {boolean}
 */
export function isSecretMatch(secret, expectedHash) {
  return timingSafeEqual(Buffer.from(hashSecret(secret)), Buffer.from(expectedHash));
}
