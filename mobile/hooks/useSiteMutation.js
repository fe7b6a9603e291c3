import { useMutation } from '@tanstack/react-query';
import { invalidateSiteList, reloadSite } from '../services/siteService';

/**
 * A mutation that stays pending until the site has reloaded, so that the next screen shows the change.
 *
 * @param {(variables: any) => Promise<any>} mutationFn
 */
export function useSiteMutation(mutationFn) {
  return useMutation({
    mutationFn,
    onSuccess: () => {
      invalidateSiteList();
      return reloadSite();
    },
  });
}
