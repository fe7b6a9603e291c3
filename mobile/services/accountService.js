import { replaceEqualDeep } from '@tanstack/react-query';
import { fetchAccount, updateAccount } from '../api/accountApi';
import { useSessionStore } from '../stores/sessionStore';

function getAccount() {
  return useSessionStore.getState().account;
}

function storeAccount(account) {
  if (account.id !== getAccount()?.id) return;
  useSessionStore.setState({ account: replaceEqualDeep(getAccount(), account) });
}

/** Picks up changes made on another phone. On failure the stored account stays in use. */
export async function reloadAccount() {
  const accountAtRequest = getAccount();
  const account = await fetchAccount().catch(() => null);
  // A change that was saved in the meantime is newer than this reply.
  if (account !== null && getAccount() === accountAtRequest) storeAccount(account);
}

/** @param {object} changes The body of `PATCH /account`. */
export async function saveAccountChanges(changes) {
  storeAccount(await updateAccount(changes));
}
