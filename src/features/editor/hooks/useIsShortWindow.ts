import { useLayout } from '@/shared/hooks/useLayout';

/** True on a phone in landscape, where a fixed footer leaves too little height for the content. */
export function useIsShortWindow(): boolean {
  const { isLandscape, isTablet } = useLayout();
  return isLandscape && !isTablet;
}
