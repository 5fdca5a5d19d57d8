import { readRgbaImage } from '@test/node/readRgbaImage';

import { BLUR_IMAGE_SIZE, detectBlur } from './detectBlur';

const MOTION_KERNEL = {
  width: 13,
  height: 3,
  kernel: [0, 1, 0].flatMap((weight) => Array(13).fill(weight)),
};

const BLANK_INSIDE = `<svg width="640" height="480">
  <filter id="shadow" x="-5" width="11"><feGaussianBlur stdDeviation="4 0"/></filter>
  <rect width="640" height="480" fill="#f4efe4"/>
  <rect x="314" width="12" height="480" fill="#887" filter="url(#shadow)"/>
</svg>`;

async function detectInImage(input, filter) {
  return detectBlur(await readRgbaImage(input, BLUR_IMAGE_SIZE, filter));
}

describe('detectBlur', () => {
  describe.each([
    ['handwriting', 'dev/samples/birthday-garden-inside.jpg'],
    ['a nearly blank back', 'dev/samples/holiday-robin-back.jpg'],
    ['soft watercolour', 'dev/samples/sympathy-snowdrops-front.jpg'],
    ['a card on a table', 'dev/samples/photos/birthday-garden-front.jpg'],
  ])('with %s', (_, path) => {
    it('returns false when sharp', async () => {
      expect(await detectInImage(path)).toBe(false);
    });

    it('returns false when underexposed', async () => {
      expect(await detectInImage(path, (image) => image.linear(0.4, 0))).toBe(false);
    });

    it('returns true when out of focus', async () => {
      expect(await detectInImage(path, (image) => image.blur(3))).toBe(true);
    });

    it('returns true with motion blur', async () => {
      expect(await detectInImage(path, (image) => image.convolve(MOTION_KERNEL))).toBe(true);
    });
  });

  it('returns false for a blank inside with a soft fold', async () => {
    expect(await detectInImage(Buffer.from(BLANK_INSIDE))).toBe(false);
  });
});
