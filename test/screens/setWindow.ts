import { Dimensions, type ScaledSize } from 'react-native';

/** Sets the window to a 390 × 844 phone at font scale 1, with `overrides` applied. */
export function setWindow(overrides: Partial<ScaledSize> = {}): void {
  const size = { width: 390, height: 844, scale: 3, fontScale: 1, ...overrides };
  Dimensions.set({ window: size, screen: size });
}
