import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Cached data is the offline copy, so it never expires.
      gcTime: Infinity,
      // The device's idea of "offline" can be wrong, so requests are always tried.
      networkMode: 'always',
      refetchOnReconnect: true,
      // A failure shows at once, with its own Retry button.
      retry: false,
    },
    mutations: {
      // A paused mutation would resume by itself and send an order late.
      networkMode: 'always',
    },
  },
});
