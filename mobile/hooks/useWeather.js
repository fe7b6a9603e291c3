import { MINUTE_MS } from '@inglenook/domain/durations';
import { getFreshness } from '@inglenook/domain/weather';
import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY_OPTIONS } from '../api/queryClient';
import { fetchOutdoorAir, fetchWeather } from '../api/weatherApi';
import { useIsOnline } from './useConnection';
import { useNow } from './useNow';

const REFETCH_INTERVAL_MS = 10 * MINUTE_MS;

function useCityRecord(name, fetchRecord, cityId) {
  return useQuery({
    queryKey: [name, cityId],
    queryFn: () => fetchRecord(cityId),
    enabled: cityId !== null,
    refetchInterval: REFETCH_INTERVAL_MS,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/**
 * A failed request leaves the last records in place.
 *
 * @param {number | null} cityId
 * @returns {{ weather: object | null, outdoorAir: object | null, hasNoData: boolean,
 *   hasRefreshFailed: boolean }} A record is null when missing or expired. `hasNoData` means that
 *   the server has answered and both are null.
 */
export function useWeather(cityId) {
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const weatherQuery = useCityRecord('weather', fetchWeather, cityId);
  const outdoorAirQuery = useCityRecord('outdoorAir', fetchOutdoorAir, cityId);

  const dropExpiredRecord = (record, timeField) =>
    record && getFreshness(record[timeField], nowMs) !== 'expired' ? record : null;
  const weather = dropExpiredRecord(weatherQuery.data, 'fetchedAt');
  const outdoorAir = dropExpiredRecord(outdoorAirQuery.data, 'measuredAt');

  const hasAnswered = weatherQuery.isSuccess && outdoorAirQuery.isSuccess;
  return {
    weather,
    outdoorAir,
    hasNoData: hasAnswered && !weather && !outdoorAir,
    hasRefreshFailed: !isOnline || weatherQuery.isError || outdoorAirQuery.isError,
  };
}
