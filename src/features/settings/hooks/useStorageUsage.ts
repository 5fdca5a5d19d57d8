import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/lib/services/ServicesContext';

import { measureStorage, type StorageUsage } from '../services/measureStorage';

/** Measuring visits every file, so it runs when the screen gains focus and not after each write. */
export function useStorageUsage(): UseQueryResult<StorageUsage> {
  const services = useServices();
  return useQuery({
    queryKey: ['storageUsage'],
    queryFn: ({ signal }) => measureStorage(services, signal),
    subscribed: useIsFocused(),
    staleTime: 0,
  });
}
