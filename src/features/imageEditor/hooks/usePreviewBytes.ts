import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ensureImageFile } from '@/features/images/services/ensureImageFile';
import type { EditedImage } from '@/features/images/types';
import { NO_EDITS } from '@/features/images/utils/imageEdits';
import { useServices } from '@/lib/services/ServicesContext';

/** Reads a screen-sized, upright JPEG of the whole original. The canvas applies the edits. */
export function usePreviewBytes({ id, original }: EditedImage): UseQueryResult<Uint8Array> {
  const services = useServices();
  return useQuery({
    queryKey: ['imagePreview', id],
    queryFn: async ({ signal }) => {
      const path = await ensureImageFile(
        services,
        { id, original, edits: NO_EDITS },
        'preview',
        signal,
      );
      return services.files.readBytes(path);
    },
  });
}
