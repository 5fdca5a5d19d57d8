import photoCorners from '@dev/samples/photos/corners.json';
import samples from '@dev/samples/samples.json';
import { readRgbaImage } from '@test/node/readRgbaImage';

import { DETECTION_IMAGE_SIZE, detectPaperCorners } from './detectPaperCorners';

// Scenes are 100 units square.
const PAPER = [
  [18, 12],
  [84, 17],
  [88, 86],
  [11, 82],
];
const TOLERANCE = 0.015;

function drawPolygon(points, fill) {
  return `<polygon points="${points.join(' ')}" fill="${fill}"/>`;
}

async function detectInImage(input) {
  return detectPaperCorners(await readRgbaImage(input, DETECTION_IMAGE_SIZE));
}

function detectInScene(surfaceColor, ...shapes) {
  const surface = `<rect width="100" height="100" fill="${surfaceColor}"/>`;
  return detectInImage(
    Buffer.from(
      `<svg width="512" height="512" viewBox="0 0 100 100">${surface}${shapes.join('')}</svg>`,
    ),
  );
}

function getMaxError(corners, expectedPoints, scale = 100) {
  if (!corners) return Infinity;
  return Math.max(
    ...expectedPoints.map(([x, y], index) =>
      Math.hypot(corners[index].x - x / scale, corners[index].y - y / scale),
    ),
  );
}

describe('detectPaperCorners', () => {
  it.each([
    ['white paper on a dark surface', '#fafafa', '#432'],
    ['dark paper on a pale surface', '#235', '#ddd'],
    ['cream paper on a white surface', '#eee8d8', '#e8e8e8'],
  ])('finds %s, clockwise from the top left', async (_, paperColor, surfaceColor) => {
    const corners = await detectInScene(surfaceColor, drawPolygon(PAPER, paperColor));

    expect(getMaxError(corners, PAPER)).toBeLessThan(TOLERANCE);
  });

  it('includes both halves of an open card', async () => {
    const shadedHalf = drawPolygon([[51, 14.5], PAPER[1], PAPER[2], [49.5, 84]], '#999');
    const corners = await detectInScene('#432', drawPolygon(PAPER, '#fff'), shadedHalf);

    expect(getMaxError(corners, PAPER)).toBeLessThan(TOLERANCE);
  });

  it('includes a faint margin around a bold printed panel', async () => {
    const panel = drawPolygon(
      [
        [25, 20],
        [77, 24],
        [79, 70],
        [21, 67],
      ],
      '#134',
    );
    const corners = await detectInScene('#ddd', drawPolygon(PAPER, '#f2ecdc'), panel);

    expect(getMaxError(corners, PAPER)).toBeLessThan(TOLERANCE);
  });

  it('ignores the joints between planks', async () => {
    const joints = [6, 28, 50, 72, 94].map((y) => `<rect y="${y}" width="100" height="0.8"/>`);
    const corners = await detectInScene('#a74', ...joints, drawPolygon(PAPER, '#fff'));

    expect(getMaxError(corners, PAPER)).toBeLessThan(TOLERANCE);
  });

  it('follows the image border where the paper is out of view', async () => {
    const visiblePart = [
      [22, 15],
      [76, 18],
      [84, 100],
      [14, 100],
    ];
    const corners = await detectInScene('#432', drawPolygon(visiblePart, '#fff'));

    expect(getMaxError(corners, visiblePart)).toBeLessThan(TOLERANCE);
  });

  it('cuts only a sliver where a side crosses the image border', async () => {
    const crossingX = 0.52;
    const paper = drawPolygon(
      [
        [20, -7],
        [84, 7],
        [76, 86],
        [10, 78],
      ],
      '#fff',
    );
    const [left, right] = await detectInScene('#432', paper);
    const cutDepth = left.y + ((right.y - left.y) * (crossingX - left.x)) / (right.x - left.x);

    expect(cutDepth).toBeLessThan(0.025);
  });

  it('returns null for an empty surface', async () => {
    expect(await detectInScene('#432')).toBeNull();
  });

  it('returns null for a round keepsake', async () => {
    expect(await detectInScene('#432', '<circle cx="50" cy="50" r="35" fill="#fff"/>')).toBeNull();
  });

  it('returns null for a single pixel', () => {
    expect(detectPaperCorners({ data: new Uint8Array(4), width: 1, height: 1 })).toBeNull();
  });

  it.each(Object.entries(photoCorners))(
    'finds the card in photos/%s',
    async (fileName, expectedPoints) => {
      const corners = await detectInImage(`dev/samples/photos/${fileName}`);

      expect(getMaxError(corners, expectedPoints, 1)).toBeLessThan(TOLERANCE);
    },
  );

  it.each(samples.flatMap(({ images }) => images))(
    'returns null for the already cropped $file',
    async ({ file }) => {
      expect(await detectInImage(`dev/samples/${file}`)).toBeNull();
    },
  );
});
