import { MAX_ADJUSTMENT } from '../schema';
import type { Adjustments } from '../types';

// The gain at +100. At -100 it is the reciprocal.
const MAX_BRIGHTNESS_GAIN = 1.7;
const MAX_CONTRAST_GAIN = 1.8;
const MAX_WARMTH_GAIN = 1.18;

/** Returns Skia's 4×5 colour matrix, for both the live preview and the rendered copy. */
export function createColorMatrix({ brightness, contrast, warmth }: Adjustments): number[] {
  'worklet';
  // Brightness is a gain rather than an offset, so that ink stays dark as the paper lightens.
  const brightnessGain = MAX_BRIGHTNESS_GAIN ** (brightness / MAX_ADJUSTMENT);
  const contrastGain = MAX_CONTRAST_GAIN ** (contrast / MAX_ADJUSTMENT);
  const warmthGain = MAX_WARMTH_GAIN ** (warmth / MAX_ADJUSTMENT);
  const gain = brightnessGain * contrastGain;
  // Contrast pivots on mid-grey.
  const offset = (1 - contrastGain) / 2;
  return [
    [gain * warmthGain, 0, 0, 0, offset],
    [0, gain, 0, 0, offset],
    [0, 0, gain / warmthGain, 0, offset],
    [0, 0, 0, 1, 0],
  ].flat();
}
