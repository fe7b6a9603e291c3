import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { requestEmailCode, verifyEmailCode } from '../api/authApi';
import { beginSession, eraseAccount, revokeSession } from '../services/sessionService';
import { useSessionStore } from '../stores/sessionStore';
import { useAdapters } from './useAdapters';

/** @returns {'sessionExpired' | 'accountDeleted' | null} */
export function useSignOutReason() {
  return useSessionStore((state) => state.signOutReason);
}

/** `mutate` takes the email address. The mail is written in the app's current language. */
export function useRequestEmailCode() {
  const { i18n } = useTranslation();
  return useMutation({ mutationFn: (email) => requestEmailCode({ email, locale: i18n.language }) });
}

/** `mutate` takes `{ email, code, accountType }`. On success the navigator leaves Sign-in. */
export function useVerifyEmailCode() {
  const adapters = useAdapters();
  return useMutation({
    mutationFn: verifyEmailCode,
    onSuccess: (session) => beginSession(adapters, session),
  });
}

/** @returns {() => Promise<void>} Signs out, also without a network. */
export function useRevokeSession() {
  const adapters = useAdapters();
  return () => revokeSession(adapters);
}

/** On success the navigator returns to Sign-in. */
export function useDeleteAccount() {
  const adapters = useAdapters();
  return useMutation({ mutationFn: () => eraseAccount(adapters) });
}
