import { useSyncExternalStore } from 'react';

import { getLocalDate } from '@/features/memories/utils/memoryDate';
import { useServices } from '@/lib/services/ServicesContext';
import { subscribeToAppState } from '@/shared/utils/subscribeToAppState';

/** Returns the local date as `YYYY-MM-DD`, also in a form that was left open overnight. */
export function useToday(): string {
  const services = useServices();
  return useSyncExternalStore(subscribeToAppState, () => getLocalDate(services.getCurrentTime()));
}
