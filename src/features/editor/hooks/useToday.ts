import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate } from '@/features/memories/utils/memoryDate';
import { useServices } from '@/lib/services/ServicesContext';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns the local date as `YYYY-MM-DD`, also in a form that was left open overnight. */
export function useToday(): string {
  const services = useServices();
  return useSyncExternalStore(subscribeToAppState, () => getLocalDate(services.getCurrentTime()));
}
