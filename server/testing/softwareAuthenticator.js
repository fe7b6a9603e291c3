import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { cose, isoCBOR } from '@simplewebauthn/server/helpers';
import { requireSuccess } from './apiClient.js';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredentialData: 0x40 };

const DEFAULT_BEHAVIOUR = {
  origin: 'http://localhost',
  isUserVerified: true,
  // Passkeys that synchronise between phones always report 0.
  signatureCount: 0,
  aaguid: '00000000-0000-0000-0000-000000000000',
  attestationFormat: 'none',
};

function computeSha256(data) {
  return createHash('sha256').update(data).digest();
}

function encodeCborMap(entries) {
  return Buffer.from(isoCBOR.encode(new Map(entries)));
}

function encodeUnsignedInteger(value, byteCount) {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

function encodePublicKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return encodeCborMap([
    [cose.COSEKEYS.kty, cose.COSEKTY.EC2],
    [cose.COSEKEYS.alg, cose.COSEALG.ES256],
    [cose.COSEKEYS.crv, cose.COSECRV.P256],
    [cose.COSEKEYS.x, new Uint8Array(Buffer.from(x, 'base64url'))],
    [cose.COSEKEYS.y, new Uint8Array(Buffer.from(y, 'base64url'))],
  ]);
}

function encodeAuthenticatorData({ rpId, isUserVerified, signatureCount, credentialData }) {
  let flags = FLAGS.userPresent;
  if (isUserVerified) flags |= FLAGS.userVerified;
  if (credentialData) flags |= FLAGS.attestedCredentialData;
  return Buffer.concat([
    computeSha256(rpId),
    encodeUnsignedInteger(flags, 1),
    encodeUnsignedInteger(signatureCount, 4),
    credentialData ?? Buffer.alloc(0),
  ]);
}

/**
 * A WebAuthn client and authenticator with one ES256 credential. The `behaviour` parameter of its
 * methods overrides fields of DEFAULT_BEHAVIOUR.
 */
export class SoftwareAuthenticator {
  #credentialId = randomBytes(16);
  #keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  createCredential({ challenge, rp }, behaviour) {
    const { origin, aaguid, attestationFormat, ...state } = { ...DEFAULT_BEHAVIOUR, ...behaviour };
    const clientData = JSON.stringify({ type: 'webauthn.create', challenge, origin });
    const credentialData = Buffer.concat([
      Buffer.from(aaguid.replaceAll('-', ''), 'hex'),
      encodeUnsignedInteger(this.#credentialId.length, 2),
      this.#credentialId,
      encodePublicKey(this.#keyPair.publicKey),
    ]);
    const authenticatorData = encodeAuthenticatorData({ rpId: rp.id, credentialData, ...state });
    const attestationObject = encodeCborMap([
      ['fmt', attestationFormat],
      ['attStmt', new Map()],
      ['authData', new Uint8Array(authenticatorData)],
    ]);
    return this.#buildCredential(clientData, {
      attestationObject: attestationObject.toString('base64url'),
    });
  }

  getCredential({ challenge, rpId }, behaviour) {
    const { origin, isUserVerified, signatureCount } = { ...DEFAULT_BEHAVIOUR, ...behaviour };
    const clientData = JSON.stringify({ type: 'webauthn.get', challenge, origin });
    const authenticatorData = encodeAuthenticatorData({ rpId, isUserVerified, signatureCount });
    const signedData = Buffer.concat([authenticatorData, computeSha256(clientData)]);
    return this.#buildCredential(clientData, {
      authenticatorData: authenticatorData.toString('base64url'),
      signature: sign('sha256', signedData, this.#keyPair.privateKey).toString('base64url'),
    });
  }

  #buildCredential(clientData, response) {
    const id = this.#credentialId.toString('base64url');
    const clientDataJSON = Buffer.from(clientData).toString('base64url');
    return { id, rawId: id, type: 'public-key', response: { ...response, clientDataJSON } };
  }
}

/**
 * @param {{ api: import('./apiClient.js').ApiClient }} user
 * @param {SoftwareAuthenticator} [authenticator]
 * @param {object} [behaviour]
 * @returns {Promise<{ status: number, body: object }>} The reply to the second step.
 */
export async function requestPasskeyRegistration(
  { api },
  authenticator = new SoftwareAuthenticator(),
  behaviour = {},
) {
  const { challengeId, options } = await requireSuccess(api.post('/account/passkeys/options'));
  const credential = authenticator.createCredential(options, behaviour);
  return api.post('/account/passkeys/verify', { challengeId, credential });
}
