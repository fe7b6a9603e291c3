import { apiClient } from './apiClient';

/** @returns {Promise<object[]>} Guide records without `body`, which would fill the offline cache. */
export async function fetchGuideSummaries(locale) {
  const guides = await apiClient.get('/guides', { params: { locale } });
  return guides.map(({ body, ...summary }) => summary);
}

export function fetchGuide({ guideId, locale }) {
  return apiClient.get(`/guides/${encodeURIComponent(guideId)}`, { params: { locale } });
}
