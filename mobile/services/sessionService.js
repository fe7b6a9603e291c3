import { deleteAccount } from '../api/accountApi';
import { deleteSession } from '../api/authApi';
import { queryClient } from '../api/queryClient';
import { combineCleanups } from '../helpers/cleanups';
import { useSessionStore } from '../stores/sessionStore';
import { deleteCache, restoreCache, startCacheService } from './cacheService';
import { startCommandService } from './commandService';
import { startNotificationService } from './notificationService';
import { startRealtimeService } from './realtimeService';
import { startSiteService } from './siteService';

const SESSION_KEY = 'session';

let stopSignedInServices = null;

// Secure storage can fail, for example after a keystore reset. The session then lasts until the
// app closes, and the user signs in again.
function ignoreStorageError() {
  return null;
}

function saveSession({ secureStorage }, { token, account }) {
  return secureStorage
    .setItem(SESSION_KEY, JSON.stringify({ token, account }))
    .catch(ignoreStorageError);
}

async function activateSession(adapters, { token, account }) {
  const cache = { cacheStorage: adapters.cacheStorage, accountId: account.id };
  await restoreCache(cache);
  stopSession();
  useSessionStore.setState({ isRestored: true, token, account, signOutReason: null });

  stopSignedInServices = combineCleanups([
    useSessionStore.subscribe((session) => saveSession(adapters, session)),
    startCacheService(cache),
    startSiteService(),
    startCommandService(),
    startNotificationService(adapters, token),
    startRealtimeService({ token, openWebSocket: adapters.openWebSocket }),
    () => queryClient.clear(),
  ]);
}

/** Stops the signed-in services and drops their data from memory. Storage is left as it is. */
export function stopSession() {
  stopSignedInServices?.();
  stopSignedInServices = null;
}

/** Resumes the stored session, if any, without waiting for the network. */
export async function restoreSession(adapters) {
  const session = await adapters.secureStorage
    .getItem(SESSION_KEY)
    .then(JSON.parse)
    .catch(ignoreStorageError);
  if (session === null) useSessionStore.setState({ isRestored: true });
  else await activateSession(adapters, session);
}

/**
 * @param {import('../adapters/AdaptersContext').Adapters} adapters
 * @param {{ token: string, account: object }} session The reply to a successful sign-in.
 */
export async function beginSession(adapters, session) {
  await saveSession(adapters, session);
  await activateSession(adapters, session);
}

/**
 * Returns to Sign-in, and erases the session and the account's cache from the phone.
 *
 * @param {import('../adapters/AdaptersContext').Adapters} adapters
 * @param {string} [signOutReason] Makes Sign-in say why it is shown.
 */
export async function endSession(adapters, signOutReason = null) {
  const { account } = useSessionStore.getState();
  if (account === null) return;
  stopSession();
  useSessionStore.setState({ token: null, account: null, signOutReason });
  adapters.notifier.clearNotifications();
  await adapters.secureStorage.removeItem(SESSION_KEY).catch(ignoreStorageError);
  await deleteCache({ cacheStorage: adapters.cacheStorage, accountId: account.id });
}

/** Ends the session on the phone first, so that it works offline; an unrevoked token expires. */
export async function revokeSession(adapters) {
  const { token } = useSessionStore.getState();
  await endSession(adapters);
  await deleteSession(token).catch(() => null);
}

/** Deletes the account on the server, and then its data on the phone. */
export async function eraseAccount(adapters) {
  await deleteAccount();
  await endSession(adapters);
  // Set last, because a 401 to a concurrent request may have ended the session as expired.
  useSessionStore.setState({ signOutReason: 'accountDeleted' });
}
