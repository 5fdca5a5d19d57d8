import fc from 'fast-check';

import { imageEditsSchema } from '@/features/images/schema';
import { getCropCorners, getPixelRect } from '@/features/images/utils/cropGeometry';
import { getEditedSize } from '@/features/images/utils/getEditedSize';
import { NO_EDITS } from '@/features/images/utils/imageEdits';

import { applyRatio, CROP_RATIOS, FULL_CORNERS, getKeptCorners, setKeptCorners } from './cropEdits';
import { convertFromStage, convertToStage } from './stageGeometry';

const ROTATIONS = [0, 90, 180, 270];

/** A start, a length and the total that contains them. */
const spanArbitrary = fc
  .tuple(fc.nat(12), fc.integer({ min: 1, max: 12 }), fc.nat(12))
  .map(([start, length, rest]) => ({ start, length, total: start + length + rest }));

const selectionArbitrary = fc.tuple(spanArbitrary, spanArbitrary).map(([columns, rows]) => ({
  imageRect: { x: 0, y: 0, w: columns.total, h: rows.total },
  frame: { x: columns.start, y: rows.start, w: columns.length, h: rows.length },
}));

function cropOnStage(frame, rotation, imageRect) {
  const corners = convertFromStage(getCropCorners(frame), rotation, imageRect);
  return setKeptCorners({ ...NO_EDITS, rotation }, corners, 'free');
}

function rotateGrid(grid, rotation) {
  if (rotation % 360 === 0) return grid;
  const rotatedGrid = grid[0].map((_, column) => grid.map((row) => row[column]).reverse());
  return rotateGrid(rotatedGrid, rotation - 90);
}

function cropGrid(grid, x, y, width, height) {
  return grid.slice(y, y + height).map((row) => row.slice(x, x + width));
}

it('stores the displayed top-left quarter at rotation 90 as the bottom-left quarter', () => {
  const imageRect = { x: 20, y: 10, w: 200, h: 400 };

  const { crop } = cropOnStage({ x: 20, y: 10, w: 100, h: 200 }, 90, imageRect);

  expect(crop).toEqual({ x: 0, y: 0.5, w: 0.5, h: 0.5 });
});

it.each(['edges', 'free'])('stores an outline of the whole image as no crop in mode %s', (mode) => {
  expect(setKeptCorners(NO_EDITS, FULL_CORNERS, mode)).toEqual(NO_EDITS);
});

describe.each(ROTATIONS)('at rotation %i', (rotation) => {
  it('crops exactly the pixels that the frame shows', () => {
    const property = fc.property(selectionArbitrary, ({ imageRect, frame }) => {
      const displayedGrid = Array.from({ length: imageRect.h }, (_, y) =>
        Array.from({ length: imageRect.w }, (_, x) => `${x},${y}`),
      );
      const originalGrid = rotateGrid(displayedGrid, 360 - rotation);
      const originalSize = { width: originalGrid[0].length, height: originalGrid.length };

      const { crop } = imageEditsSchema.parse(cropOnStage(frame, rotation, imageRect));
      const rect = getPixelRect(crop ?? { x: 0, y: 0, w: 1, h: 1 }, originalSize);
      const croppedGrid = cropGrid(
        originalGrid,
        rect.originX,
        rect.originY,
        rect.width,
        rect.height,
      );

      expect(rotateGrid(croppedGrid, rotation)).toEqual(
        cropGrid(displayedGrid, frame.x, frame.y, frame.w, frame.h),
      );
    });
    fc.assert(property, { seed: 1 });
  });

  it('shows a stored crop where it was drawn', () => {
    const property = fc.property(selectionArbitrary, ({ imageRect, frame }) => {
      const edits = cropOnStage(frame, rotation, imageRect);

      expect(convertToStage(getKeptCorners(edits), rotation, imageRect)).toEqual(
        getCropCorners(frame).map(({ x, y }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) })),
      );
    });
    fc.assert(property, { seed: 1 });
  });

  it('gives any crop the chosen ratio in the displayed orientation', () => {
    const original = { width: 4000, height: 3000 };
    const ratioArbitrary = fc.constantFrom(...Object.keys(CROP_RATIOS));
    const orientationArbitrary = fc.constantFrom('portrait', 'landscape');
    const property = fc.property(
      selectionArbitrary,
      ratioArbitrary,
      orientationArbitrary,
      ({ imageRect, frame }, ratioName, orientation) => {
        const image = { original, edits: cropOnStage(frame, rotation, imageRect) };

        const edits = imageEditsSchema.parse(applyRatio(image, ratioName, orientation));

        const { width, height } = getEditedSize({ original, edits });
        expect(orientation === 'landscape' ? width / height : height / width).toBeCloseTo(
          CROP_RATIOS[ratioName],
          1.3,
        );
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
