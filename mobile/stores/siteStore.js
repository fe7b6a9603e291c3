import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { reduceSiteEvent } from './siteEventReducers';

const INITIAL_STATE = {
  /** The selected site. Every other field describes this site only. */
  siteId: null,
  /** True once the server has answered that the account has no site. */
  hasNoSite: false,
  /** True from when events may have been missed until the next snapshot. */
  isStale: false,
  loadError: null,
  site: null,
  bridges: [],
  rooms: [],
  devices: [],
  /** DeviceState records by device ID. */
  deviceStates: {},
  absence: null,
  schedules: [],
};

export const useSiteStore = create(() => INITIAL_STATE);

export function getSelectedSiteId() {
  return useSiteStore.getState().siteId;
}

/** @returns {'loading' | 'error' | 'noSite' | 'ready'} Cached data counts as `ready`. */
export function selectSiteStatus({ site, hasNoSite, loadError }) {
  if (site) return 'ready';
  if (hasNoSite) return 'noSite';
  return loadError ? 'error' : 'loading';
}

/** Drops all data of the previous site, then sets `fields`. */
export function resetSiteStore(fields) {
  useSiteStore.setState({ ...INITIAL_STATE, ...fields });
}

export function markSiteStale() {
  useSiteStore.setState(({ site }) => ({ isStale: site !== null }));
}

/** @param {{ type: string, payload: object }} event Ignored unless it is for the selected site. */
export function applySiteEvent(event) {
  useSiteStore.setState((state) => reduceSiteEvent(state, event));
}

/**
 * Unchanged records keep their identity, so that their components do not render again.
 *
 * @param {object} snapshot The reply to `GET /sites/:siteId` for the selected site.
 * @param {object[]} concurrentEvents Received since that request was sent, so possibly newer.
 */
export function applySiteSnapshot(snapshot, concurrentEvents) {
  useSiteStore.setState((state) => {
    const snapshotState = {
      ...state,
      ...snapshot,
      isStale: false,
      loadError: null,
      deviceStates: Object.fromEntries(
        snapshot.deviceStates.map((deviceState) => [deviceState.deviceId, deviceState]),
      ),
    };
    return replaceEqualDeep(state, concurrentEvents.reduce(reduceSiteEvent, snapshotState));
  });
}
