import type { Channel } from './colorChannels';

const BIN_COUNT = 16;
const LUMA_BIN_SIZE = 16;
const CHROMA_BIN_SIZE = 8;
/** Distances from the image border, as fractions of the width or height. */
const SURFACE_MAX_INSET = 0.025;
const PAPER_MIN_INSET = 0.33;
const SHADOW_LUMA_FRACTION = 0.35;
const SAMPLE_STEP = 2;

export type ColorModel = { channels: Channel[]; paperProbabilities: Float32Array };

function getChromaBin(value: number): number {
  'worklet';
  return Math.max(0, Math.min(BIN_COUNT - 1, Math.round(value / CHROMA_BIN_SIZE) + BIN_COUNT / 2));
}

function getColorBin(channels: Channel[], index: number): number {
  'worklet';
  const lumaBin = (channels[0].values[index] / LUMA_BIN_SIZE) | 0;
  return (
    (lumaBin * BIN_COUNT + getChromaBin(channels[1].values[index])) * BIN_COUNT +
    getChromaBin(channels[2].values[index])
  );
}

/** Ratio histogram of the image's centre, mostly paper, against its border, mostly surface. */
export function createColorModel(channels: Channel[]): ColorModel {
  'worklet';
  const { width, height } = channels[0];
  const paper = new Float32Array(BIN_COUNT ** 3);
  const surface = new Float32Array(BIN_COUNT ** 3);
  let paperCount = 0;
  let surfaceCount = 0;
  for (let y = 0; y < height; y += SAMPLE_STEP) {
    for (let x = 0; x < width; x += SAMPLE_STEP) {
      const inset = Math.min(x / width, y / height, 1 - x / width, 1 - y / height);
      if (inset <= SURFACE_MAX_INSET) {
        surface[getColorBin(channels, y * width + x)]++;
        surfaceCount++;
      } else if (inset >= PAPER_MIN_INSET) {
        paper[getColorBin(channels, y * width + x)]++;
        paperCount++;
      }
    }
  }
  const paperProbabilities = paper.map((count, bin) => {
    // A colour that neither region contains counts as paper, unless it is dark like a shadow.
    // Bins are ordered by luma.
    const prior = Math.min(1, bin / paper.length / SHADOW_LUMA_FRACTION);
    return (count + prior) / (count + 1 + (surface[bin] * paperCount) / surfaceCount);
  });
  return { channels, paperProbabilities };
}

export function getPaperProbability(model: ColorModel, pixelIndex: number): number {
  'worklet';
  return model.paperProbabilities[getColorBin(model.channels, pixelIndex)];
}
