import type { Corners } from '@/features/images/types';
import { getBoundingCrop } from '@/features/images/utils/cropGeometry';

import { CORNER_HANDLES } from './cropHandles';

const GRIP_LENGTH = 18;
const KNOB_RADIUS = 12;

// Each function returns SVG path data.

export function createOutlinePath(outline: Corners): string {
  'worklet';
  return `M${outline.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

/** A circle on each corner. */
export function createKnobsPath(outline: Corners): string {
  'worklet';
  const arc = `a${KNOB_RADIUS} ${KNOB_RADIUS} 0 1 0`;
  const circle = `${arc} ${2 * KNOB_RADIUS} 0${arc} ${-2 * KNOB_RADIUS} 0Z`;
  return outline.map(({ x, y }) => `M${x - KNOB_RADIUS} ${y}${circle}`).join('');
}

/** A bracket on each corner of a rectangle, and a bar on each of its edges. */
export function createGripsPath(outline: Corners): string {
  'worklet';
  const { x, y, w, h } = getBoundingCrop(outline);
  const length = Math.min(GRIP_LENGTH, w / 3, h / 3);
  const brackets = outline.map((corner, index) => {
    const { direction } = CORNER_HANDLES[index];
    return `M${corner.x - direction.x * length} ${corner.y}H${corner.x}v${-direction.y * length}`;
  });
  const horizontalBars = [y, y + h].map((barY) => `M${x + (w - length) / 2} ${barY}h${length}`);
  const verticalBars = [x, x + w].map((barX) => `M${barX} ${y + (h - length) / 2}v${length}`);
  return [...brackets, ...horizontalBars, ...verticalBars].join('');
}

export function createThirdsPath(outline: Corners): string {
  'worklet';
  const { x, y, w, h } = getBoundingCrop(outline);
  return [1 / 3, 2 / 3]
    .map((fraction) => `M${x + fraction * w} ${y}v${h}M${x} ${y + fraction * h}h${w}`)
    .join('');
}
