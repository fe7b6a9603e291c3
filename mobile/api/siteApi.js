import { apiClient } from './apiClient';

export function fetchSites() {
  return apiClient.get('/sites');
}

export function fetchSiteSnapshot(siteId) {
  return apiClient.get(`/sites/${siteId}`);
}

export function updateSite({ siteId, ...changes }) {
  return apiClient.patch(`/sites/${siteId}`, changes);
}

export function deleteSite(siteId) {
  return apiClient.delete(`/sites/${siteId}`);
}
