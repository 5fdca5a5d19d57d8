import { QueryClient } from '@tanstack/react-query';

import { showError, type Alerts } from '@/lib/services/alerts';

/** A failed mutation shows an alert, unless it has its own `onError`. */
export function createQueryClient(alerts: Alerts): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 60_000 },
      mutations: {
        networkMode: 'always',
        gcTime: 0,
        onError: (error) => void showError(alerts, error),
      },
    },
  });
}
