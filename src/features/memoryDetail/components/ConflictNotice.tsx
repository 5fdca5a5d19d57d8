import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';

import { useEditMemory } from '@/features/editor';
import { MAX_IMAGE_COUNT } from '@/features/memories/schema';
import type { Memory } from '@/features/memories/types';
import { Notice } from '@/shared/components/Notice';
import { memoryDetailStrings as strings } from '@/shared/strings/memoryDetail';

/**
 * Explains a merge that left no images or too many. It reads the image count, because `syncState`
 * becomes `conflict` only after the merged record has been pushed.
 */
export function ConflictNotice({ memory }: { memory: Memory }): ReactNode {
  const editMemory = useEditMemory();
  const imageCount = memory.images.length;
  const hasImages = imageCount > 0;

  if (hasImages && imageCount <= MAX_IMAGE_COUNT) return null;
  return (
    <Notice
      icon={CloudAlert}
      title={hasImages ? strings.tooManyImagesTitle : strings.noImagesTitle}
      message={
        hasImages
          ? strings.formatTooManyImages(imageCount, MAX_IMAGE_COUNT)
          : strings.noImagesMessage
      }
      action={{ label: strings.editMemory, onPress: () => editMemory(memory.id) }}
    />
  );
}
