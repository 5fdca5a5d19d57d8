import type { Services } from '@/lib/services/types';
import { isDiskFullError } from '@/shared/utils/errors';

import type { EditedImage, ImageResolution } from '../types';
import { ensureImageFile } from './ensureImageFile';

/** Returns a URI that shows the edited image at `resolution` or better. */
export async function getImageUri(
  services: Services,
  image: EditedImage,
  resolution: ImageResolution,
  signal?: AbortSignal,
): Promise<string> {
  const path = await ensureImageFile(services, image, resolution, signal).catch(
    (error: unknown) => {
      if (resolution === 'rendered' || !isDiskFullError(error)) throw error;
      // A full device empties the cache and has no room to rebuild it, but keeps the rendered copy.
      return ensureImageFile(services, image, 'rendered', signal);
    },
  );
  return services.files.getUri(path);
}
