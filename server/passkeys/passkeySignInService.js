import { startSession } from '../auth/sessionService.js';
import { countAttempt, PASSKEY_SIGN_INS_PER_CLIENT } from '../rateLimits/rateLimits.js';
import { consumeChallenge, issueChallenge } from './challengeService.js';
import { findPasskeyByCredentialId, recordPasskeyUse } from './passkeyQueries.js';
import { buildAuthenticationOptions, createPasskeyRefusal, verifyAssertion } from './webAuthn.js';

/** A challenge allows one attempt, so its rate limit also bounds `signInWithPasskey`. */
export async function startPasskeySignIn(context, clientAddress) {
  await countAttempt(context.pool, PASSKEY_SIGN_INS_PER_CLIENT, clientAddress);
  const options = await buildAuthenticationOptions(context.config);
  return issueChallenge(context, { options, accountId: null });
}

/** @returns {Promise<{ token: string, account: object }>} */
export async function signInWithPasskey(context, { challengeId, credential }) {
  const { config, pool, clock } = context;
  const challenge = await consumeChallenge(context, { challengeId, accountId: null });
  const passkey = await findPasskeyByCredentialId(pool, credential.id);
  if (!passkey) throw createPasskeyRefusal(`credential ${credential.id} is not registered`);

  const { signatureCount } = await verifyAssertion(config, { credential, challenge, passkey });
  await recordPasskeyUse(pool, { passkeyId: passkey.id, signatureCount, now: clock.getNow() });
  return startSession(context, passkey.accountId);
}
