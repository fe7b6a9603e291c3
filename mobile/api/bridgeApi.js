import { apiClient } from './apiClient';

/** @param {object} pairing `bridgeId`, with either `siteName` and `timezone`, or `siteId`. */
export function pairBridge(pairing) {
  return apiClient.post('/bridges', pairing);
}

export function startBridgeUpdate(bridgeId) {
  return apiClient.post(`/bridges/${bridgeId}/update`);
}

export function removeBridge(bridgeId) {
  return apiClient.delete(`/bridges/${bridgeId}`);
}
