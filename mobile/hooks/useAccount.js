import { useMutation } from '@tanstack/react-query';
import { saveAccountChanges } from '../services/accountService';
import { useSessionStore } from '../stores/sessionStore';

/** @returns {object | null} The Account record; null when signed out. */
export function useAccount() {
  return useSessionStore((state) => state.account);
}

export function useIsProAccount() {
  return useSessionStore((state) => state.account?.type === 'pro');
}

/** @returns {'celsius' | 'fahrenheit'} */
export function useTemperatureUnit() {
  return useSessionStore((state) => state.account?.temperatureUnit ?? 'celsius');
}

/** `mutate` takes the body of `PATCH /account`. */
export function useUpdateAccount() {
  return useMutation({ mutationFn: saveAccountChanges });
}
