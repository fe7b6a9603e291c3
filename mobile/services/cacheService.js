import { dehydrate, hydrate } from '@tanstack/react-query';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../api/queryClient';
import { combineCleanups } from '../helpers/cleanups';
import { useConnectionStore } from '../stores/connectionStore';
import { resetSiteStore, useSiteStore } from '../stores/siteStore';

// Increment when the shape of a cached record changes; entries of another version are ignored.
const CACHE_FORMAT_VERSION = 1;
const WRITE_INTERVAL_MS = 2_000;

function isQueryPersisted(query) {
  return Boolean(query.meta?.isPersisted) && query.state.data !== undefined;
}

/** @returns {object | null} Null until a newly selected site has loaded, which keeps the last one. */
function getSiteData() {
  const state = useSiteStore.getState();
  const isAwaitingSnapshot = state.siteId !== null && state.site === null;
  return isAwaitingSnapshot ? null : { ...state, hasNoSite: false, loadError: null };
}

const SITE_ENTRY = {
  name: 'site',
  getData: getSiteData,
  restoreData: (data) => resetSiteStore({ ...data, isStale: true }),
  subscribeToChanges: (listener) => useSiteStore.subscribe(listener),
};

const QUERIES_ENTRY = {
  name: 'queries',
  getData: () => dehydrate(queryClient, { shouldDehydrateQuery: isQueryPersisted }),
  restoreData: (data) =>
    hydrate(queryClient, data, { defaultOptions: { queries: PERSISTED_QUERY_OPTIONS } }),
  subscribeToChanges: (listener) =>
    queryClient.getQueryCache().subscribe(({ query, action }) => {
      if (action?.type === 'success' && isQueryPersisted(query)) listener();
    }),
};

const CACHE_ENTRIES = [SITE_ENTRY, QUERIES_ENTRY];

function getStorageKey(accountId, entry) {
  return `cache/${accountId}/${entry.name}`;
}

// The cache is optional: after a storage or parse error the app loads everything from the server.
function ignoreCacheError() {}

async function restoreEntry({ cacheStorage, accountId }, entry) {
  const record = JSON.parse(await cacheStorage.getItem(getStorageKey(accountId, entry)));
  if (record?.formatVersion === CACHE_FORMAT_VERSION) entry.restoreData(record.data);
}

function writeEntry({ cacheStorage, accountId }, entry) {
  const data = entry.getData();
  if (data === null) return;
  const json = JSON.stringify({ formatVersion: CACHE_FORMAT_VERSION, data });
  cacheStorage.setItem(getStorageKey(accountId, entry), json).catch(ignoreCacheError);
}

/**
 * Fills the site store and the query client with an account's cached data.
 *
 * @param {{ cacheStorage: object, accountId: string }} cache
 */
export function restoreCache(cache) {
  return Promise.all(
    CACHE_ENTRIES.map((entry) => restoreEntry(cache, entry).catch(ignoreCacheError)),
  );
}

/** @param {{ cacheStorage: object, accountId: string }} cache */
export function deleteCache({ cacheStorage, accountId }) {
  return Promise.all(
    CACHE_ENTRIES.map((entry) =>
      cacheStorage.removeItem(getStorageKey(accountId, entry)).catch(ignoreCacheError),
    ),
  );
}

/**
 * Writes changed entries at an interval, and immediately when the app leaves the foreground.
 *
 * @param {{ cacheStorage: object, accountId: string }} cache
 * @returns {() => void} Stops the service.
 */
export function startCacheService(cache) {
  const changedEntries = new Set();
  const writeChangedEntries = () => {
    changedEntries.forEach((entry) => writeEntry(cache, entry));
    changedEntries.clear();
  };

  const timer = setInterval(writeChangedEntries, WRITE_INTERVAL_MS);
  return combineCleanups([
    () => clearInterval(timer),
    ...CACHE_ENTRIES.map((entry) => entry.subscribeToChanges(() => changedEntries.add(entry))),
    useConnectionStore.subscribe(({ isInForeground }) => {
      if (!isInForeground) writeChangedEntries();
    }),
  ]);
}
