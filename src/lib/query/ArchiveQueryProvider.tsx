import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useServices } from '@/lib/services/ServicesContext';

import { createQueryClient } from './createQueryClient';
import { refreshOnArchiveChange } from './refreshOnArchiveChange';

export function ArchiveQueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { alerts, archiveChanges } = useServices();
  const [queryClient] = useState(() => createQueryClient(alerts));

  useEffect(() => {
    const stopRefreshing = refreshOnArchiveChange(queryClient, archiveChanges);
    return () => {
      stopRefreshing();
      queryClient.clear();
    };
  }, [queryClient, archiveChanges]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
