import { create } from 'zustand';

export const useSessionStore = create(() => ({
  /** False until secure storage has been read. */
  isRestored: false,
  token: null,
  account: null,
  /** `sessionExpired` or `accountDeleted` until the next sign-in; null after a plain sign-out. */
  signOutReason: null,
}));
