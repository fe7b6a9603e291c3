import { createPublicKey, sign, verify } from 'node:crypto';

/** The version is signed too, so that an old release cannot be offered under a newer version. */
function getSignedBytes({ version, archive }) {
  return Buffer.concat([Buffer.from(`inglenook-bridge ${version}\n`), archive]);
}

/**
 * @param {string} text An SPKI public key, as PEM or as one line of base64.
 * @returns {import('node:crypto').KeyObject|null} Null unless it is an Ed25519 public key.
 */
export function parsePublicKey(text) {
  const key = Buffer.from(text.replace(/-----[A-Z ]+-----|\\n/g, ''), 'base64');
  try {
    const publicKey = createPublicKey({ key, format: 'der', type: 'spki' });
    return publicKey.asymmetricKeyType === 'ed25519' ? publicKey : null;
  } catch {
    return null;
  }
}

/** @returns {string} The value for `FIRMWARE_PUBLIC_KEY`: SPKI as one line of base64. */
export function formatPublicKey(publicKey) {
  return publicKey.export({ format: 'der', type: 'spki' }).toString('base64');
}

/**
 * @param {{ version: string, archive: Buffer }} release
 * @param {import('node:crypto').KeyObject} privateKey
 * @returns {string} The Ed25519 signature, as base64.
 */
export function signRelease(release, privateKey) {
  return sign(null, getSignedBytes(release), privateKey).toString('base64');
}

/**
 * @param {{ version: string, archive: Buffer, signature: string }} release
 * @param {import('node:crypto').KeyObject} publicKey
 */
export function hasValidSignature(release, publicKey) {
  return verify(null, getSignedBytes(release), publicKey, Buffer.from(release.signature, 'base64'));
}
