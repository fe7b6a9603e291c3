import { apiClient } from './apiClient';

export function fetchConsumption({ siteId, period, date }) {
  return apiClient.get(`/sites/${siteId}/consumption`, { params: { period, date } });
}
