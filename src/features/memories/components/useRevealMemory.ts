import { useRouter } from 'expo-router';

import { useLayout } from '@/shared/hooks/useLayout';

/**
 * Returns a function that closes every screen above the tabs and shows a new memory: as a screen
 * on a phone, and in Gallery's split view on a tablet.
 */
export function useRevealMemory(): (memoryId: string) => void {
  const router = useRouter();
  const { isTablet } = useLayout();

  return (memoryId) => {
    if (router.canDismiss()) router.dismissAll();
    if (isTablet) router.navigate({ pathname: '/', params: { paneMemoryId: memoryId } });
    else router.push({ pathname: '/memory/[memoryId]', params: { memoryId } });
  };
}
