import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { searchCities } from '../api/cityApi';
import { useAccount, useUpdateAccount } from './useAccount';
import { useSites, useUpdateSite } from './useSite';

/** @returns The query result. The previous matches stay on screen while the user types. */
export function useCitySearch(query) {
  const locale = useTranslation().i18n.language;
  return useQuery({
    queryKey: ['cities', query, locale],
    queryFn: () => searchCities({ query, locale }),
    enabled: query !== '',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

/**
 * @param {string} [siteId] Without it, the setting is the account's.
 * @returns {{ cityId: number | null, city: string | null, isSaving: boolean, saveCity: Function }}
 *   `saveCity(cityId, { onSuccess, onError })` removes the city when `cityId` is null.
 */
export function useCitySetting(siteId) {
  const account = useAccount();
  const site = useSites().data?.find(({ id }) => id === siteId);
  const accountUpdate = useUpdateAccount();
  const siteUpdate = useUpdateSite();

  const { cityId = null, city = null } = (siteId ? site : account) ?? {};
  const saveCity = (newCityId, callbacks) =>
    siteId
      ? siteUpdate.mutate({ siteId, cityId: newCityId }, callbacks)
      : accountUpdate.mutate({ cityId: newCityId }, callbacks);

  return { cityId, city, isSaving: accountUpdate.isPending || siteUpdate.isPending, saveCity };
}
