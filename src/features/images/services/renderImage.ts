import type { StoredPath } from '@/lib/services/fileStorage';
import type { ImageTransform } from '@/lib/services/imageCodec';
import type { Services } from '@/lib/services/types';
import { imageStrings } from '@/shared/strings/images';
import { UserFacingError } from '@/shared/utils/errors';

import type { EditedImage } from '../types';
import { createColorMatrix } from '../utils/colorMatrix';
import { hasAdjustments } from '../utils/imageEdits';
import { getOriginalPath } from '../utils/imagePaths';
import { getRenderGeometry, getRenderSizes, type RenderSizes } from '../utils/renderPlan';
import { getLongEdge } from '../utils/sizes';
import { drawToJpeg, type Drawing } from '../utils/skiaDrawing';
import { enqueueBitmapWork, withBitmap } from './bitmaps';
import { withTemporaryFile } from './temporaryFiles';

type Encoding = Pick<ImageTransform, 'format' | 'quality'>;

const FINAL_JPEG: Encoding = { format: 'jpeg', quality: 0.9 };
const INTERMEDIATE_JPEG: Encoding = { format: 'jpeg', quality: 0.98 };
const INTERMEDIATE_PNG: Encoding = { format: 'png', quality: 1 };
const OPAQUE_EXTENSIONS = ['jpg', 'heic'];
// JPEG's end-of-image marker, and the checksum of PNG's IEND chunk.
const FILE_TRAILERS = { jpeg: [0xff, 0xd9], png: [0xae, 0x42, 0x60, 0x82] };

interface CodecPass {
  sizes: RenderSizes;
  encoding: Encoding;
  outputPath: StoredPath;
}

// On a full disk, Android's encoder and file writes can succeed with a truncated file.
async function readCompleteFile(
  { files }: Services,
  path: StoredPath,
  { format }: Encoding,
): Promise<Uint8Array> {
  const bytes = await files.readBytes(path);
  const trailer = FILE_TRAILERS[format];
  const trailerOffset = bytes.length - trailer.length;
  if (trailer.every((byte, index) => bytes[trailerOffset + index] === byte)) return bytes;
  throw new Error(`${path} ends after ${bytes.length} bytes without a ${format} trailer`);
}

/** Crops, rotates and resizes the original into `outputPath`, and returns what is left for Skia. */
async function runCodecPass(
  services: Services,
  image: EditedImage,
  { sizes, encoding, outputPath }: CodecPass,
): Promise<Drawing> {
  const path = getOriginalPath(image);
  if ((await services.files.getByteCount(path)) === null) {
    throw new UserFacingError(`${path} does not exist`, imageStrings.originalMissing);
  }
  const maxEdge = getLongEdge(sizes.decodeSize);
  const request = { path, maxEdge, failureMessage: imageStrings.originalUnreadable };
  const homography = await withBitmap(services, request, async (bitmap) => {
    const geometry = getRenderGeometry(image.edits, bitmap, sizes);
    const { uri } = await bitmap.encodeImage({ ...geometry.transform, ...encoding });
    await services.files.moveFromUri(uri, outputPath);
    return geometry.homography;
  });
  return {
    sourceBytes: await readCompleteFile(services, outputPath, encoding),
    outputSize: sizes.outputSize,
    homography,
    colorMatrix: hasAdjustments(image.edits) ? createColorMatrix(image.edits) : null,
  };
}

function getCodecEncoding({ original, edits }: EditedImage): Encoding {
  if (!OPAQUE_EXTENSIONS.includes(original.extension)) return INTERMEDIATE_PNG;
  return edits.corners || hasAdjustments(edits) ? INTERMEDIATE_JPEG : FINAL_JPEG;
}

/** Writes the edited image to `outputPath` as a JPEG of at most `maxEdge` pixels a side. */
export function renderImage(
  services: Services,
  image: EditedImage,
  maxEdge: number,
  outputPath: StoredPath,
): Promise<void> {
  const sizes = getRenderSizes(image, maxEdge);
  const encoding = getCodecEncoding(image);
  return enqueueBitmapWork(services, sizes.decodeSize, async () => {
    const drawing = await runCodecPass(services, image, { sizes, encoding, outputPath });
    if (encoding === FINAL_JPEG) return;
    const bytes = await services.runOnWorker(
      drawToJpeg,
      services.skia,
      drawing,
      FINAL_JPEG.quality,
    );
    await services.files.writeBytes(outputPath, bytes);
    await readCompleteFile(services, outputPath, FINAL_JPEG);
  });
}

/** Returns a drawing of the edited image without JPEG artefacts, for pixel analysis. */
export function createLosslessDrawing(
  services: Services,
  image: EditedImage,
  maxEdge: number,
): Promise<Drawing> {
  const sizes = getRenderSizes(image, maxEdge);
  return enqueueBitmapWork(services, sizes.decodeSize, () =>
    withTemporaryFile(services, (outputPath) =>
      runCodecPass(services, image, { sizes, encoding: INTERMEDIATE_PNG, outputPath }),
    ),
  );
}
