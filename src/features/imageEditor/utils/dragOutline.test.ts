import { keyBy } from 'es-toolkit';
import fc from 'fast-check';

import { getBoundingCrop, getCropCorners, isConvex } from '@/features/images/utils/cropGeometry';

import { CORNER_HANDLES, FRAME_HANDLES } from './cropHandles';
import { dragOutline } from './dragOutline';

const BOUNDS = { x: 20, y: 10, w: 300, h: 400 };
const START_OUTLINE = getCropCorners({ x: 100, y: 100, w: 150, h: 100 });
const HANDLES = keyBy(FRAME_HANDLES, (handle) => handle.name);
const TOLERANCE = 1e-6;

function applyDrags(mode, drags) {
  return drags.reduce(
    (outline, { handle, x, y }) => dragOutline(outline, { x, y }, { handle, mode, bounds: BOUNDS }),
    START_OUTLINE,
  );
}

function assertAfterAnyDrags(mode, assertOutline) {
  const distance = fc.integer({ min: -500, max: 500 });
  const handle = fc.constantFrom(...(mode === 'edges' ? CORNER_HANDLES : FRAME_HANDLES));
  const dragsArbitrary = fc.array(fc.record({ handle, x: distance, y: distance }));
  fc.assert(
    fc.property(dragsArbitrary, (drags) => assertOutline(applyDrags(mode, drags))),
    { seed: 1, numRuns: 300 },
  );
}

it('moves only the dragged corner in mode edges', () => {
  const outline = applyDrags('edges', [{ handle: HANDLES.topRight, x: 20, y: -30 }]);

  expect(outline).toEqual(START_OUTLINE.with(1, { x: 270, y: 70 }));
});

it.each([
  ['topLeft', { x: 120, y: 110, w: 130, h: 90 }],
  ['right', { x: 100, y: 100, w: 170, h: 100 }],
  ['frame', { x: 120, y: 110, w: 150, h: 100 }],
])('drags handle %s in mode free', (name, expectedFrame) => {
  const outline = applyDrags('free', [{ handle: HANDLES[name], x: 20, y: 10 }]);

  expect(getBoundingCrop(outline)).toEqual(expectedFrame);
});

describe.each(['edges', 'free', '3:2'])('in mode %s', (mode) => {
  it('never forms a concave or crossed outline', () => {
    assertAfterAnyDrags(mode, (outline) => expect(isConvex(outline)).toBe(true));
  });

  it('never leaves the image', () => {
    assertAfterAnyDrags(mode, (outline) => {
      const { x, y, w, h } = getBoundingCrop(outline);
      const gaps = [
        x - BOUNDS.x,
        y - BOUNDS.y,
        BOUNDS.x + BOUNDS.w - x - w,
        BOUNDS.y + BOUNDS.h - y - h,
      ];
      expect(Math.min(...gaps)).toBeGreaterThan(-TOLERANCE);
    });
  });
});

it('keeps a fixed ratio through any drags', () => {
  assertAfterAnyDrags('3:2', (outline) => {
    const { w, h } = getBoundingCrop(outline);
    expect(w / h).toBeCloseTo(1.5, 6);
  });
});
