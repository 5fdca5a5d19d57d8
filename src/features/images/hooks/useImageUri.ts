import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/lib/services/ServicesContext';

import { getImageUri } from '../services/getImageUri';
import type { DisplayedImage, ImageResolution } from '../types';
import { getCopyPath } from '../utils/imagePaths';

/** Reads the URI of a copy, rendering a missing one. Reads again when the original arrives. */
export function useImageUri(
  image: DisplayedImage,
  resolution: ImageResolution,
): UseQueryResult<string> {
  const services = useServices();
  return useQuery({
    queryKey: ['imageUri', image.id, getCopyPath(image, resolution), image.hasOriginal !== false],
    queryFn: ({ signal }) => getImageUri(services, image, resolution, signal),
    // After an edit, the previous copy of the same image stays until the new one is ready.
    placeholderData: (previousUri, previousQuery) =>
      previousQuery?.queryKey.includes(image.id) ? previousUri : undefined,
  });
}
