import { MINUTE_MS } from '@inglenook/domain/durations';
import { useQuery } from '@tanstack/react-query';
import { fetchConsumption } from '../api/consumptionApi';
import { useSite } from './useSite';

const REFETCH_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * @param {{ period: 'week' | 'month' | 'year', startDate: string }} selection
 * @returns The query result, with the selected site's consumption report as its data.
 */
export function useConsumption({ period, startDate }) {
  const siteId = useSite()?.id;
  return useQuery({
    queryKey: ['consumption', siteId, period, startDate],
    queryFn: () => fetchConsumption({ siteId, period, date: startDate }),
    enabled: Boolean(siteId),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
