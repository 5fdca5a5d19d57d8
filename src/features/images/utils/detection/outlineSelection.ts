import type { Quadrilateral } from './quadrilateralSearch';

export function selectOutline(candidates: Quadrilateral[]): Quadrilateral | null {
  'worklet';
  return candidates[0] ?? null;
}
