import { getPixelIndex, type Channel } from './colorChannels';
import type { Side } from './sideScore';

const SIDE_SAMPLE_COUNT = 33;
/** In pixels. With two distances, a thin printed rule is not mistaken for the paper. */
const SAMPLE_DISTANCES = [3, 6];
const MIN_LUMA_RATIO = 1.15;
const MAX_SAME_COLOR_DIFFERENCE = 6;

/** Median of the channel parallel to a side; a positive `distance` is outside the outline. */
function sampleMedian({ line, start, end }: Side, channel: Channel, distance: number): number {
  'worklet';
  const samples = new Int16Array(SIDE_SAMPLE_COUNT);
  for (let index = 0; index < SIDE_SAMPLE_COUNT; index++) {
    const fraction = (index + 0.5) / SIDE_SAMPLE_COUNT;
    const x = start.x + fraction * (end.x - start.x) + distance * line.normalX;
    const y = start.y + fraction * (end.y - start.y) + distance * line.normalY;
    samples[index] = channel.values[getPixelIndex(channel, x, y)];
  }
  return samples.sort()[Math.floor(SIDE_SAMPLE_COUNT / 2)];
}

export function isBrighterInside(side: Side, luma: Channel): boolean {
  'worklet';
  return SAMPLE_DISTANCES.every(
    (distance) =>
      sampleMedian(side, luma, -distance) > MIN_LUMA_RATIO * sampleMedian(side, luma, distance),
  );
}

export function hasSameColorOutside(side: Side, channels: Channel[]): boolean {
  'worklet';
  return SAMPLE_DISTANCES.some((distance) =>
    channels.every((channel) => {
      const difference =
        sampleMedian(side, channel, -distance) - sampleMedian(side, channel, distance);
      return Math.abs(difference) <= MAX_SAME_COLOR_DIFFERENCE;
    }),
  );
}
