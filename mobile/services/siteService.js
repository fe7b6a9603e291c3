import { PERSISTED_QUERY_OPTIONS, queryClient } from '../api/queryClient';
import { fetchSites, fetchSiteSnapshot } from '../api/siteApi';
import { updateServerOffset } from '../stores/clockStore';
import { selectConnectionStatus, useConnectionStore } from '../stores/connectionStore';
import { useSessionStore } from '../stores/sessionStore';
import {
  applySiteEvent,
  applySiteSnapshot,
  getSelectedSiteId,
  resetSiteStore,
  useSiteStore,
} from '../stores/siteStore';
import { subscribeToMessages } from './realtimeMessages';

export const SITES_QUERY = { queryKey: ['sites'], queryFn: fetchSites, ...PERSISTED_QUERY_OPTIONS };

const RELOAD_RETRY_INTERVAL_MS = 5_000;

// Replies can arrive out of order; one is dropped when a later request's has been applied.
let lastSentSequence = 0;
let lastAppliedSequence = 0;

async function loadSnapshot(siteId) {
  lastSentSequence += 1;
  const sequence = lastSentSequence;
  const concurrentEvents = [];
  const unsubscribe = subscribeToMessages((event) => concurrentEvents.push(event));
  const requestedAtMs = Date.now();
  const { serverTime, ...snapshot } = await fetchSiteSnapshot(siteId).finally(unsubscribe);

  if (siteId !== getSelectedSiteId() || sequence < lastAppliedSequence) return;
  lastAppliedSequence = sequence;
  updateServerOffset(serverTime, requestedAtMs);
  applySiteSnapshot(snapshot, concurrentEvents);
}

async function selectFirstSite() {
  const { token } = useSessionStore.getState();
  const sites = await fetchSites();
  if (token !== useSessionStore.getState().token || getSelectedSiteId() !== null) return;

  queryClient.setQueryData(SITES_QUERY.queryKey, sites);
  const site = sites.find(({ bridgeIds }) => bridgeIds.length > 0) ?? sites[0];
  if (site) await selectSite(site.id);
  else resetSiteStore({ hasNoSite: true });
}

/**
 * Loads the selected site. With no selection, or a deleted site, selects the account's first site.
 *
 * @returns {Promise<void>} Never rejects: a failure becomes the store's `loadError`.
 */
export async function reloadSite() {
  const siteId = getSelectedSiteId();
  useSiteStore.setState({ loadError: null });
  try {
    await (siteId === null ? selectFirstSite() : loadSnapshot(siteId));
  } catch (error) {
    if (siteId !== getSelectedSiteId()) return;
    if (siteId !== null && error.code === 'notFound') await selectSite(null);
    else useSiteStore.setState({ loadError: error });
  }
}

/**
 * @param {string | null} siteId Null selects the account's first site.
 * @returns {Promise<void>} Resolves when the site has loaded or failed to load.
 */
export function selectSite(siteId) {
  if (siteId !== getSelectedSiteId()) resetSiteStore({ siteId });
  return reloadSite();
}

export function invalidateSiteList() {
  return queryClient.invalidateQueries({ queryKey: SITES_QUERY.queryKey });
}

function handleMessage(message) {
  const isReloadRequest = message.type === 'subscribed' || message.type === 'siteChanged';
  if (isReloadRequest && message.payload.siteId === getSelectedSiteId()) reloadSite();
  else applySiteEvent(message);
}

// A site that is already on screen has no Retry button.
function retryFailedReload() {
  const { site, loadError } = useSiteStore.getState();
  const isOnline = selectConnectionStatus(useConnectionStore.getState()) === 'online';
  if (site && loadError && isOnline) reloadSite();
}

/**
 * Loads the site, and keeps it current from realtime messages.
 *
 * @returns {() => void} Stops the service and forgets the site.
 */
export function startSiteService() {
  const unsubscribe = subscribeToMessages(handleMessage);
  const retryTimer = setInterval(retryFailedReload, RELOAD_RETRY_INTERVAL_MS);
  reloadSite();
  return () => {
    unsubscribe();
    clearInterval(retryTimer);
    resetSiteStore();
  };
}
