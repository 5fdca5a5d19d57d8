import type { Services, SkiaApi } from '@/lib/services/types';

import type { Corners, EditedImage } from '../types';
import { isConvex, roundCorners } from '../utils/cropGeometry';
import { BLUR_IMAGE_SIZE, detectBlur } from '../utils/detectBlur';
import { DETECTION_IMAGE_SIZE, detectPaperCorners } from '../utils/detectPaperCorners';
import { NO_EDITS } from '../utils/imageEdits';
import { drawToPixels, type Drawing } from '../utils/skiaDrawing';
import { createLosslessDrawing } from './renderImage';

function detectCornersInDrawing(skia: SkiaApi, drawing: Drawing): Corners | null {
  'worklet';
  return detectPaperCorners(drawToPixels(skia, drawing));
}

function detectBlurInDrawing(skia: SkiaApi, drawing: Drawing): boolean {
  'worklet';
  return detectBlur(drawToPixels(skia, drawing));
}

/** Returns the paper's corners in the unedited original, or null when they are uncertain. */
export async function findPaperCorners(
  services: Services,
  image: EditedImage,
): Promise<Corners | null> {
  const uneditedImage = { ...image, edits: NO_EDITS };
  const drawing = await createLosslessDrawing(services, uneditedImage, DETECTION_IMAGE_SIZE);
  const corners = await services.runOnWorker(detectCornersInDrawing, services.skia, drawing);
  return corners && isConvex(corners) ? roundCorners(corners) : null;
}

export async function isImageBlurred(services: Services, image: EditedImage): Promise<boolean> {
  const uneditedImage = { ...image, edits: NO_EDITS };
  const drawing = await createLosslessDrawing(services, uneditedImage, BLUR_IMAGE_SIZE);
  return services.runOnWorker(detectBlurInDrawing, services.skia, drawing);
}
