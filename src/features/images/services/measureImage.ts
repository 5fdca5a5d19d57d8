import type { Size } from '@/lib/services/imageCodec';
import type { Services } from '@/lib/services/types';

import { getLongEdge, rotateSize, scaleSize } from '../utils/sizes';
import { enqueueBitmapWork, withBitmap, type DecodeRequest } from './bitmaps';
import { MAX_EDGES } from './ensureImageFile';

const PROBE_EDGE = 256;
const ROUNDING_TOLERANCE = 2;

function decodeSize(services: Services, request: DecodeRequest): Promise<Size> {
  return enqueueBitmapWork(services, { width: request.maxEdge, height: request.maxEdge }, () =>
    withBitmap(services, request, ({ width, height }) => ({ width, height })),
  );
}

function isDownsampledFrom(probeSize: Size, fullSize: Size): boolean {
  const scale = getLongEdge(probeSize) / getLongEdge(fullSize);
  const { width, height } = scaleSize(fullSize, scale);
  const difference = Math.abs(width - probeSize.width) + Math.abs(height - probeSize.height);
  return scale <= 1 && difference <= ROUNDING_TOLERANCE;
}

/** Verifies that a file decodes and returns its upright size, usually from a small decode. */
export async function measureImage(
  services: Services,
  file: Omit<DecodeRequest, 'maxEdge'>,
  headerSize: Size | null,
): Promise<Size> {
  const probeSize = await decodeSize(services, { ...file, maxEdge: PROBE_EDGE });
  // Only a JPEG's orientation is read from the header, so the decoder decides it for the rest.
  const candidates = headerSize ? [rotateSize(headerSize, 0), rotateSize(headerSize, 90)] : [];
  const fullSize = candidates.find((candidate) => isDownsampledFrom(probeSize, candidate));
  return fullSize ?? decodeSize(services, { ...file, maxEdge: MAX_EDGES.rendered });
}
