import type { Side } from './sideScore';

/** Overshoot, relative to the side's own strength, at which its edge counts as continuing. */
const MIN_JUNCTION_OVERSHOOT = 0.25;

/** True when the side's own edge runs past either of its corners. */
export function hasOvershoot(side: Side): boolean {
  'worklet';
  return Math.max(side.startOvershoot, side.endOvershoot) > MIN_JUNCTION_OVERSHOOT * side.strength;
}

/** True when the side is only a fragment of a longer, bolder edge. */
export function isStrongerPastCorner(side: Side): boolean {
  'worklet';
  return Math.max(side.startOvershoot, side.endOvershoot) > side.strength;
}

/** How many neighbouring edges run past `sides[index]`: 0 at the end of a sheet, 2 at a fold. */
export function countTJunctions(sides: Side[], index: number): number {
  'worklet';
  const previous = sides[(index + 3) % 4];
  const next = sides[(index + 1) % 4];
  return (
    Number(previous.endOvershoot > MIN_JUNCTION_OVERSHOOT * previous.strength) +
    Number(next.startOvershoot > MIN_JUNCTION_OVERSHOOT * next.strength)
  );
}
