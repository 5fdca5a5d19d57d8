import type { Gradient } from './sobel';

const MIN_CHAIN_LENGTH = 8;
const MAX_CHAIN_DEVIATION_DEGREES = 22.5;

/** Region growing: consumes the connected pixels whose orientation agrees with the chain's mean. */
function growChain(seedIndex: number, unvisited: Uint8Array, gradient: Gradient): number[] {
  'worklet';
  const { dx, dy, width } = gradient;
  const maxTangent = Math.tan((MAX_CHAIN_DEVIATION_DEGREES * Math.PI) / 180);
  const chain = [seedIndex];
  let sumX = dx[seedIndex];
  let sumY = dy[seedIndex];
  unvisited[seedIndex] = 0;
  for (let cursor = 0; cursor < chain.length; cursor++) {
    const center = chain[cursor];
    for (let rowCenter = center - width; rowCenter <= center + width; rowCenter += width) {
      for (let index = rowCenter - 1; index <= rowCenter + 1; index++) {
        if (unvisited[index] === 0) continue;
        const dot = sumX * dx[index] + sumY * dy[index];
        const cross = sumX * dy[index] - sumY * dx[index];
        if (Math.abs(cross / dot) > maxTangent) continue;
        const sign = dot < 0 ? -1 : 1;
        sumX += sign * dx[index];
        sumY += sign * dy[index];
        unvisited[index] = 0;
        chain.push(index);
      }
    }
  }
  return chain;
}

/** Links edge pixels into nearly straight chains, dropping the short ones of text and texture. */
export function linkEdges(edgeIndices: number[], gradient: Gradient): number[][] {
  'worklet';
  const unvisited = new Uint8Array(gradient.width * gradient.height);
  for (const index of edgeIndices) unvisited[index] = 1;
  const chains: number[][] = [];
  for (const index of edgeIndices) {
    if (unvisited[index] === 0) continue;
    const chain = growChain(index, unvisited, gradient);
    if (chain.length >= MIN_CHAIN_LENGTH) chains.push(chain);
  }
  return chains;
}
