import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/lib/services/ServicesContext';
import type { Services } from '@/lib/services/types';

import { ARCHIVE_QUERY_KEY } from './refreshOnArchiveChange';

/** Reads from the archive, and again after every change. `key` holds every input of `readData`. */
export function useArchiveQuery<Data>(
  key: unknown[],
  readData: (services: Services) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>,
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({
    queryKey: [ARCHIVE_QUERY_KEY, ...key],
    queryFn: () => readData(services),
    ...options,
  });
}
