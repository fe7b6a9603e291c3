import * as Passkeys from 'react-native-passkeys';

// The library identifies a failure by `code` on iOS, and only by `message` on Android.
const CANCELLATION_PATTERN = /ERR_USER_CANCELLED|UserCancelled|NotAllowedError/;
const KNOWN_FAILURES = [
  { pattern: /ERR_BIOMETRIC/, code: 'biometricsRequired' },
  { pattern: /NoCredentials/, code: 'noPasskey' },
  { pattern: /InvalidStateError/, code: 'passkeyExists' },
];

function handleNativeError(nativeError) {
  const description = `${nativeError.code}: ${nativeError.message}`;
  if (CANCELLATION_PATTERN.test(description)) return null;

  const error = new Error(description, { cause: nativeError });
  error.code =
    KNOWN_FAILURES.find(({ pattern }) => pattern.test(description))?.code ?? 'passkeyFailed';
  throw error;
}

/** @type {import('./AdaptersContext').Passkeys} */
export const passkeys = {
  isSupported: () => Passkeys.isSupported(),
  createCredential: (options) => Passkeys.create(options).catch(handleNativeError),
  getCredential: (options) => Passkeys.get(options).catch(handleNativeError),
};
