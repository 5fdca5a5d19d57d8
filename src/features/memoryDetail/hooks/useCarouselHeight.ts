import { useWindowDimensions } from 'react-native';

const MAX_WINDOW_FRACTION = 0.6;

/** The carousel is square, unless that would push the title off a short window. */
export function useCarouselHeight(width: number): number {
  return Math.round(Math.min(width, useWindowDimensions().height * MAX_WINDOW_FRACTION));
}
