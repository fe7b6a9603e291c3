import { MINUTE_MS } from '@inglenook/domain/durations';
import { ApiError } from '../http/apiError.js';
import { getProviderName } from './providerNames.js';

const RELYING_PARTY_NAME = 'Inglenook';
const CEREMONY_TIMEOUT_MS = 5 * MINUTE_MS;

// Loaded on first use, because it would take a quarter of the server's start-up time.
function loadLibrary() {
  return import('@simplewebauthn/server');
}

function loadLibraryHelpers() {
  return import('@simplewebauthn/server/helpers');
}

function getRelyingPartyId({ publicUrl }) {
  return new URL(publicUrl).hostname;
}

function getAndroidOrigin(certificateFingerprint) {
  const hash = Buffer.from(certificateFingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

function getExpectations(config, challenge) {
  const relyingPartyId = getRelyingPartyId(config);
  const webOrigin = new URL(config.publicUrl).origin;
  const iosOrigin = `https://${relyingPartyId}`;
  const androidOrigins = config.androidCertificateFingerprints.map(getAndroidOrigin);
  return {
    expectedChallenge: challenge,
    expectedRPID: relyingPartyId,
    expectedOrigin: [webOrigin, iosOrigin, ...androidOrigins],
    requireUserVerification: true,
  };
}

/**
 * No attestation is requested. One that is sent anyway is dropped, because the library would fetch
 * the revocation list URLs in its certificates, which the client chooses.
 */
async function removeAttestation(credential) {
  const { decodeAttestationObject, isoBase64URL, isoCBOR } = await loadLibraryHelpers();
  const { response } = credential;
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
  attestation.set('fmt', 'none').set('attStmt', new Map());
  const attestationObject = isoBase64URL.fromBuffer(isoCBOR.encode(attestation));
  return { ...credential, response: { ...response, attestationObject } };
}

/** The library throws for most defects, but resolves `verified: false` for a wrong signature. */
async function requireVerified(verifyResponse) {
  let result;
  try {
    result = await verifyResponse();
  } catch (error) {
    throw createPasskeyRefusal(`credential is invalid: ${error.message}`);
  }
  if (!result.verified) throw createPasskeyRefusal('credential has an incorrect signature');
  return result;
}

/**
 * @param {string} message
 * @returns {ApiError} Has status 400, since a 401 would end the session in the app.
 */
export function createPasskeyRefusal(message) {
  return new ApiError(400, 'invalidPasskey', message);
}

/**
 * @param {object} config
 * @param {{ account: object, passkeys: object[] }} owner An authenticator that holds one of
 *   `passkeys` declines to create another.
 * @returns {Promise<object>} Options for a discoverable credential, which needs no email to sign in.
 */
export async function buildRegistrationOptions(config, { account, passkeys }) {
  const { generateRegistrationOptions } = await loadLibrary();
  return generateRegistrationOptions({
    rpName: RELYING_PARTY_NAME,
    rpID: getRelyingPartyId(config),
    userID: new TextEncoder().encode(account.id),
    userName: account.email,
    userDisplayName: account.email,
    excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    attestationType: 'none',
    timeout: CEREMONY_TIMEOUT_MS,
  });
}

/**
 * @param {object} config
 * @returns {Promise<object>} Options that name no account: the user chooses a passkey.
 */
export async function buildAuthenticationOptions(config) {
  const { generateAuthenticationOptions } = await loadLibrary();
  return generateAuthenticationOptions({
    rpID: getRelyingPartyId(config),
    userVerification: 'required',
    timeout: CEREMONY_TIMEOUT_MS,
  });
}

/**
 * @param {object} config
 * @param {{ credential: object, challenge: string }} ceremony
 * @returns {Promise<object>} `{ credentialId, publicKey, signatureCount, providerName }`
 * @throws {ApiError} 400 `invalidPasskey`.
 */
export async function verifyRegistration(config, { credential, challenge }) {
  const { verifyRegistrationResponse } = await loadLibrary();
  const { registrationInfo } = await requireVerified(async () =>
    verifyRegistrationResponse({
      ...getExpectations(config, challenge),
      response: await removeAttestation(credential),
    }),
  );
  return {
    credentialId: credential.id,
    publicKey: registrationInfo.credential.publicKey,
    signatureCount: registrationInfo.credential.counter,
    providerName: getProviderName(registrationInfo.aaguid),
  };
}

/**
 * @param {object} config
 * @param {{ credential: object, challenge: string, passkey: object }} ceremony
 * @returns {Promise<{ signatureCount: number }>} The authenticator's new counter.
 * @throws {ApiError} 400 `invalidPasskey`.
 */
export async function verifyAssertion(config, { credential, challenge, passkey }) {
  const { verifyAuthenticationResponse } = await loadLibrary();
  const { publicKey, signatureCount } = passkey;
  const { authenticationInfo } = await requireVerified(() =>
    verifyAuthenticationResponse({
      ...getExpectations(config, challenge),
      response: credential,
      credential: { id: credential.id, publicKey, counter: Number(signatureCount) },
    }),
  );
  return { signatureCount: authenticationInfo.newCounter };
}
