import { apiClient } from './apiClient';

export function searchCities({ query, locale }) {
  return apiClient.get('/cities', { params: { query, locale } });
}
