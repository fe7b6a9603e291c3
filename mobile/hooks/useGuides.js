import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchGuide, fetchGuideSummaries } from '../api/guideApi';
import { PERSISTED_QUERY_OPTIONS } from '../api/queryClient';

/** @returns The query result, with every guide in the app's language, without `body`, as its data. */
export function useGuideSummaries() {
  const locale = useTranslation().i18n.language;
  return useQuery({
    queryKey: ['guides', locale],
    queryFn: () => fetchGuideSummaries(locale),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/**
 * @param {string} guideId A Guide's `id` or a Device's `guideId`.
 * @returns The query result. Once loaded, its data stays available offline.
 */
export function useGuide(guideId) {
  const locale = useTranslation().i18n.language;
  return useQuery({
    queryKey: ['guide', guideId, locale],
    queryFn: () => fetchGuide({ guideId, locale }),
    ...PERSISTED_QUERY_OPTIONS,
  });
}
