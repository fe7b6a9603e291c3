import { QueryClient } from '@tanstack/react-query';

// Requests are neither paused offline nor retried, so a spinner lasts one request timeout at most.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Spread into a query's options to keep its last data in the offline cache. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };
