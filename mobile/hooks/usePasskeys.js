import { useMutation, useQuery } from '@tanstack/react-query';
import {
  addPasskey,
  PASSKEYS_QUERY,
  removePasskey,
  signInWithPasskey,
} from '../services/passkeyService';
import { useAdapters } from './useAdapters';

/** @returns {boolean} False on Android 8 and older. */
export function useArePasskeysSupported() {
  return useAdapters().passkeys.isSupported();
}

/** @returns The query result of `GET /account/passkeys`, readable offline. */
export function usePasskeys() {
  return useQuery(PASSKEYS_QUERY);
}

/** On success the navigator leaves Sign-in. */
export function usePasskeySignIn() {
  const adapters = useAdapters();
  return useMutation({ mutationFn: () => signInWithPasskey(adapters) });
}

/** The mutation's `data` is the new Passkey, or null when the user cancelled. */
export function useAddPasskey() {
  const adapters = useAdapters();
  return useMutation({ mutationFn: () => addPasskey(adapters) });
}

/** `mutate` takes the passkey's ID. */
export function useRemovePasskey() {
  return useMutation({ mutationFn: removePasskey });
}
