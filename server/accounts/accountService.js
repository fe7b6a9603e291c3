import { NOTIFICATION_KINDS } from '@inglenook/domain/accounts';
import { deleteSignInCodeByEmail } from '../auth/signInCodeQueries.js';
import { unpairSiteBridges } from '../bridges/removalService.js';
import { requireCity } from '../cities/cityService.js';
import { runTransaction } from '../database/transaction.js';
import { requireFound } from '../http/apiError.js';
import { createAccountEvent, publishEvents } from '../realtime/events.js';
import { lockAccountSites } from '../sites/siteQueries.js';
import { requireLockedAccount } from './accountAccess.js';
import { deleteAccount, findAccount, updateAccount } from './accountQueries.js';

const DEFAULT_PREFERENCES = Object.fromEntries(NOTIFICATION_KINDS.map((kind) => [kind, true]));

export async function getAccount({ pool }, accountId) {
  const account = requireFound(await findAccount(pool, accountId), `account ${accountId}`);
  const notificationPreferences = { ...DEFAULT_PREFERENCES, ...account.notificationPreferences };
  return { ...account, notificationPreferences };
}

export async function editAccount(context, { accountId, changes }) {
  await runTransaction(context.pool, async (transaction) => {
    const account = await requireLockedAccount(transaction, accountId);
    if (changes.cityId) await requireCity(transaction, changes.cityId);
    await updateAccount(transaction, { ...account, ...changes });
  });
  return getAccount(context, accountId);
}

/** Unpairs the account's bridges and deletes it, with everything that refers to it. */
export function removeAccount({ pool, clock }, accountId) {
  return runTransaction(pool, async (transaction) => {
    const { email } = await requireLockedAccount(transaction, accountId);
    const siteIds = await lockAccountSites(transaction, accountId);
    await unpairSiteBridges(transaction, siteIds, clock.getNow());
    await deleteSignInCodeByEmail(transaction, email);
    await deleteAccount(transaction, accountId);
    await publishEvents(transaction, [createAccountEvent(accountId, 'sessionEnded')]);
  });
}
