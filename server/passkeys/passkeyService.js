import { MAX_PASSKEY_COUNT } from '@inglenook/domain/limits';
import { requireLockedAccount } from '../accounts/accountAccess.js';
import { updateAccount } from '../accounts/accountQueries.js';
import { getAccount } from '../accounts/accountService.js';
import { runTransaction } from '../database/transaction.js';
import { ApiError, requireBelowLimit, requireFound } from '../http/apiError.js';
import { countAttempt, PASSKEY_REGISTRATIONS_PER_ACCOUNT } from '../rateLimits/rateLimits.js';
import { consumeChallenge, issueChallenge } from './challengeService.js';
import { deletePasskey, insertPasskey, listAccountPasskeys } from './passkeyQueries.js';
import { buildRegistrationOptions, verifyRegistration } from './webAuthn.js';

function requireBelowPasskeyLimit(passkeys) {
  requireBelowLimit(passkeys.length, MAX_PASSKEY_COUNT, 'passkeys per account');
}

function storePasskey({ pool, clock }, newPasskey) {
  return runTransaction(pool, async (transaction) => {
    const account = await requireLockedAccount(transaction, newPasskey.accountId);
    requireBelowPasskeyLimit(await listAccountPasskeys(transaction, account.id));

    const passkey = await insertPasskey(transaction, { ...newPasskey, createdAt: clock.getNow() });
    if (!passkey) {
      const message = `credential ${newPasskey.credentialId} is already registered`;
      throw new ApiError(409, 'passkeyExists', message);
    }
    await updateAccount(transaction, { ...account, isPasskeyOfferPending: false });
    return passkey;
  });
}

export function listPasskeys({ pool }, accountId) {
  return listAccountPasskeys(pool, accountId);
}

/** Checks the limit too, so that the phone does not store a passkey that will be refused. */
export async function startPasskeyRegistration(context, accountId) {
  await countAttempt(context.pool, PASSKEY_REGISTRATIONS_PER_ACCOUNT, accountId);
  const account = await getAccount(context, accountId);
  const passkeys = await listPasskeys(context, accountId);
  requireBelowPasskeyLimit(passkeys);

  const options = await buildRegistrationOptions(context.config, { account, passkeys });
  return issueChallenge(context, { options, accountId });
}

export async function registerPasskey(context, { accountId, challengeId, credential }) {
  const challenge = await consumeChallenge(context, { challengeId, accountId });
  const newPasskey = await verifyRegistration(context.config, { credential, challenge });
  return storePasskey(context, { ...newPasskey, accountId });
}

export async function removePasskey({ pool }, { accountId, passkeyId }) {
  requireFound(await deletePasskey(pool, accountId, passkeyId), `passkey ${passkeyId}`);
}
