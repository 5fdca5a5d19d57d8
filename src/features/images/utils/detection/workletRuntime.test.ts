import { mapValues } from 'es-toolkit';
import { createContext, runInContext } from 'node:vm';

import { readRgbaImage } from '@test/node/readRgbaImage';

import { BLUR_IMAGE_SIZE, detectBlur } from '../detectBlur';
import { DETECTION_IMAGE_SIZE, detectPaperCorners } from '../detectPaperCorners';

const PHOTO_PATH = 'dev/samples/photos/birthday-garden-front.jpg';

/** Rebuilds a worklet from its serialised code and closure, as a worker runtime does. */
function unpackWorklet(worklet, context = createContext()) {
  if (!worklet.__initData) throw new Error(`${worklet.name} has no 'worklet' directive`);
  const closure = mapValues(worklet.__closure, (value, name) => {
    if (value === undefined) throw new Error(`${name} is captured before its definition`);
    return typeof value === 'function' ? unpackWorklet(value, context) : value;
  });
  return runInContext(`(${worklet.__initData.code})`, context).bind({ __closure: closure });
}

describe('on a worklet runtime', () => {
  it('detectPaperCorners returns the same corners', async () => {
    const image = await readRgbaImage(PHOTO_PATH, DETECTION_IMAGE_SIZE);

    expect(unpackWorklet(detectPaperCorners)(image)).toEqual([...detectPaperCorners(image)]);
  });

  it('detectBlur detects blur', async () => {
    const image = await readRgbaImage(PHOTO_PATH, BLUR_IMAGE_SIZE, (photo) => photo.blur(3));

    expect(unpackWorklet(detectBlur)(image)).toBe(true);
  });
});
