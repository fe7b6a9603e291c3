import {
  deletePasskey,
  fetchPasskeys,
  requestRegistrationChallenge,
  requestSignInChallenge,
  verifyRegistration,
  verifySignIn,
} from '../api/passkeyApi';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../api/queryClient';
import { reloadAccount } from './accountService';
import { beginSession } from './sessionService';

export const PASSKEYS_QUERY = {
  queryKey: ['passkeys'],
  queryFn: fetchPasskeys,
  ...PERSISTED_QUERY_OPTIONS,
};

function invalidatePasskeys() {
  return queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY.queryKey });
}

/**
 * Does nothing when the user closes the system's prompt.
 *
 * @param {import('../adapters/AdaptersContext').Adapters} adapters
 */
export async function signInWithPasskey(adapters) {
  const { challengeId, options } = await requestSignInChallenge();
  const credential = await adapters.passkeys.getCredential(options);
  if (credential === null) return;

  await beginSession(adapters, await verifySignIn({ challengeId, credential }));
}

/**
 * @param {import('../adapters/AdaptersContext').Adapters} adapters
 * @returns {Promise<object | null>} The new Passkey; null when the user closes the system's prompt.
 */
export async function addPasskey(adapters) {
  const { challengeId, options } = await requestRegistrationChallenge();
  const credential = await adapters.passkeys.createCredential(options);
  if (credential === null) return null;

  const passkey = await verifyRegistration({ challengeId, credential });
  // The registration has also cleared the account's `isPasskeyOfferPending`.
  await Promise.all([invalidatePasskeys(), reloadAccount()]);
  return passkey;
}

/** Reloads the list after a refusal too, since another phone may have removed the passkey. */
export function removePasskey(passkeyId) {
  return deletePasskey(passkeyId).finally(invalidatePasskeys);
}
