import { MINUTE_MS } from '@inglenook/domain/durations';
import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';
import { deleteSite, updateSite } from '../api/siteApi';
import { reloadSite, selectSite, SITES_QUERY } from '../services/siteService';
import { selectSiteStatus, useSiteStore } from '../stores/siteStore';
import { useSiteMutation } from './useSiteMutation';

/** @returns {object | null} The selected Site record; null until it has loaded. */
export function useSite() {
  return useSiteStore((state) => state.site);
}

/**
 * For a screen that edits one site, and must not carry on with the next when that one is deleted.
 *
 * @returns {object | null} The Site record; null unless `siteId` is the selected site.
 */
export function useSiteIfSelected(siteId) {
  return useSiteStore(({ site }) => (site?.id === siteId ? site : null));
}

/** @returns {{ status: 'loading' | 'error' | 'noSite' | 'ready', error: Error | null }} */
export function useSiteStatus() {
  return {
    status: useSiteStore(selectSiteStatus),
    error: useSiteStore((state) => state.loadError),
  };
}

function refreshSite() {
  return Promise.all([reloadSite(), queryClient.invalidateQueries()]);
}

/** @returns {() => Promise} Reloads the site and every query on screen; never rejects. */
export function useSiteRefresh() {
  return refreshSite;
}

/** @returns The query result of `GET /sites`, readable offline. */
export function useSites() {
  return useQuery(SITES_QUERY);
}

/** Like `useSites`, but polled, because realtime events cover only the selected site. */
export function usePolledSites() {
  return useQuery({ ...SITES_QUERY, refetchInterval: MINUTE_MS });
}

export function useSiteSelection() {
  return {
    selectedSiteId: useSiteStore((state) => state.siteId),
    selectSite,
  };
}

/** `mutate` takes `{ siteId, ...changes }`. */
export function useUpdateSite() {
  return useSiteMutation(updateSite);
}

/** `mutate` takes the site ID. */
export function useDeleteSite() {
  return useSiteMutation(deleteSite);
}
