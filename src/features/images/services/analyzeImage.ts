import type { Services, SkiaApi } from '@/lib/services/types';

import type { Corners, EditedImage } from '../types';
import { isConvex } from '../utils/cropGeometry';
import { DETECTION_IMAGE_SIZE, detectPaperCorners } from '../utils/detectPaperCorners';
import { NO_EDITS } from '../utils/imageEdits';
import { drawToPixels, type Drawing } from '../utils/skiaDrawing';
import { createLosslessDrawing } from './renderImage';

function detectCornersInDrawing(skia: SkiaApi, drawing: Drawing): Corners | null {
  'worklet';
  return detectPaperCorners(drawToPixels(skia, drawing));
}

/** Returns the paper's corners in the unedited original, or null when they are uncertain. */
export async function findPaperCorners(
  services: Services,
  image: EditedImage,
): Promise<Corners | null> {
  const uneditedImage = { ...image, edits: NO_EDITS };
  const drawing = await createLosslessDrawing(services, uneditedImage, DETECTION_IMAGE_SIZE);
  const corners = await services.runOnWorker(detectCornersInDrawing, services.skia, drawing);
  return corners && isConvex(corners) ? corners : null;
}
