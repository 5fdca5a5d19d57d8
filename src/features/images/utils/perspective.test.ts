import fc from 'fast-check';

import { getCropCorners } from './cropGeometry';
import { createHomography, getStraightenedSize } from './perspective';

const PHOTO_SIZE = { width: 3000, height: 4000 };
const PHOTO_DIAGONAL = 5000;

function createRealArbitrary(min, max) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
}

const poseArbitrary = fc.record({
  aspectRatio: createRealArbitrary(0.5, 3),
  pitch: createRealArbitrary(-0.6, 0.6),
  yaw: createRealArbitrary(-0.4, 0.4),
  focalLength: fc.constant(0.65),
});

function projectPaper({ aspectRatio, pitch, yaw, focalLength }) {
  return getCropCorners({ x: -aspectRatio / 2, y: -0.5, w: aspectRatio, h: 1 }).map(({ x, y }) => {
    const cameraX = x * Math.cos(yaw) + y * Math.sin(pitch) * Math.sin(yaw);
    const depth = 6 * focalLength - x * Math.sin(yaw) + y * Math.sin(pitch) * Math.cos(yaw);
    const scale = (focalLength * PHOTO_DIAGONAL) / depth;
    return {
      x: 0.5 + (cameraX * scale) / PHOTO_SIZE.width,
      y: 0.5 + (y * Math.cos(pitch) * scale) / PHOTO_SIZE.height,
    };
  });
}

function getAspectRatioError(pose) {
  const { width, height } = getStraightenedSize(projectPaper(pose), PHOTO_SIZE);
  return Math.abs(width / height / pose.aspectRatio - 1);
}

it('restores the proportions of tilted paper to within 1%', () => {
  fc.assert(
    fc.property(poseArbitrary, (pose) => expect(getAspectRatioError(pose)).toBeLessThan(0.01)),
    { seed: 1 },
  );
});

it.each([0.4, 1.2])('restores the proportions to within 3%% at focalLength %d', (focalLength) => {
  const pose = { aspectRatio: 5 / 7, pitch: 0.5, yaw: 0.3, focalLength };

  expect(getAspectRatioError(pose)).toBeLessThan(0.03);
});

it('keeps the pixel size of paper that faces the camera', () => {
  const corners = getCropCorners({ x: 0.1, y: 0.1, w: 0.5, h: 0.25 });

  expect(getStraightenedSize(corners, PHOTO_SIZE)).toEqual({
    width: expect.closeTo(1500),
    height: expect.closeTo(1000),
  });
});

it('maps the corners onto the unit square', () => {
  const expectedValues = [0, 0, 1, 0, 1, 1, 0, 1].map((value) => expect.closeTo(value, 6));
  fc.assert(
    fc.property(poseArbitrary.map(projectPaper), (corners) => {
      const [a, b, c, d, e, f, g, h, i] = createHomography(corners);
      const values = corners.flatMap(({ x, y }) =>
        [a * x + b * y + c, d * x + e * y + f].map((value) => value / (g * x + h * y + i)),
      );
      expect(values).toEqual(expectedValues);
    }),
    { seed: 1 },
  );
});
