import { useRouter, useSegments } from 'expo-router';

import { useLayout } from '@/shared/hooks/useLayout';

/**
 * Returns a function that closes every screen above the tabs and shows a new memory: as a screen
 * on a phone, and in Gallery's split view on a tablet.
 */
export function useRevealMemory(): (memoryId: string) => void {
  const router = useRouter();
  const { isTablet } = useLayout();
  // router.canDismiss() is false on a screen that a link opened, although the tabs are under it.
  const isAboveTabs = useSegments()[0] !== '(tabs)';

  return (memoryId) => {
    if (isAboveTabs) router.dismissAll();
    if (isTablet) router.navigate({ pathname: '/', params: { paneMemoryId: memoryId } });
    else router.push({ pathname: '/memory/[memoryId]', params: { memoryId } });
  };
}
