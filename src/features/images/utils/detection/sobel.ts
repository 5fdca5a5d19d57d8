import type { Channel } from './colorChannels';

/** The operator's response to a slope of one level per pixel. */
export const SOBEL_GAIN = 8;

export type Gradient = {
  dx: Int16Array;
  dy: Int16Array;
  squaredMagnitudes: Uint32Array;
  width: number;
  height: number;
};

function mergeChannelGradient({ values, width, height }: Channel, gradient: Gradient): void {
  'worklet';
  const { dx, dy, squaredMagnitudes } = gradient;
  for (let y = 1; y < height - 1; y++) {
    // The kernel is separable, so each column's sum and difference serve three pixels.
    let leftSum = 0;
    let centerSum = 0;
    let leftDifference = 0;
    let centerDifference = 0;
    for (let x = 0, index = y * width; x < width; x++, index++) {
      const above = values[index - width];
      const below = values[index + width];
      const rightSum = above + 2 * values[index] + below;
      const rightDifference = below - above;
      const horizontal = rightSum - leftSum;
      const vertical = leftDifference + 2 * centerDifference + rightDifference;
      const squaredMagnitude = horizontal * horizontal + vertical * vertical;
      if (x >= 2 && squaredMagnitude > squaredMagnitudes[index - 1]) {
        squaredMagnitudes[index - 1] = squaredMagnitude;
        dx[index - 1] = horizontal;
        dy[index - 1] = vertical;
      }
      leftSum = centerSum;
      centerSum = rightSum;
      leftDifference = centerDifference;
      centerDifference = rightDifference;
    }
  }
}

/** Sobel gradient of the channel that changes most at each pixel; zero on the image border. */
export function computeSobelGradient(channels: Channel[]): Gradient {
  'worklet';
  const { width, height } = channels[0];
  const gradient = {
    dx: new Int16Array(width * height),
    dy: new Int16Array(width * height),
    squaredMagnitudes: new Uint32Array(width * height),
    width,
    height,
  };
  channels.forEach((channel) => mergeChannelGradient(channel, gradient));
  return gradient;
}
