import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { MemoryContent, MemoryImage } from '@/features/memories/types';

import { findImage, getChangedDetails } from './draftContent';

function rebaseImages(
  before: MemoryImage[],
  edited: MemoryImage[],
  saved: MemoryImage[],
): MemoryImage[] {
  if (isEqual(before, edited)) return saved;

  const keptImages = edited.flatMap((image) => {
    const beforeImage = findImage(before, image.id);
    const savedImage = findImage(saved, image.id);
    if (!beforeImage) return [image];
    if (!savedImage) return [];
    const role = image.role === beforeImage.role ? savedImage.role : image.role;
    const edits = isEqual(image.edits, beforeImage.edits) ? savedImage.edits : image.edits;
    return [{ ...image, role, edits }];
  });
  const addedImages = saved.filter(({ id }) => !findImage(before, id) && !findImage(edited, id));
  return [...keptImages, ...addedImages];
}

/** Applies the changes from `before` to `edited` on top of `saved`, the memory's current content. */
export function rebaseContent(
  before: MemoryContent,
  edited: MemoryContent,
  saved: MemoryContent,
): MemoryContent {
  return {
    details: { ...saved.details, ...getChangedDetails(before.details, edited.details) },
    images: rebaseImages(before.images, edited.images, saved.images),
  };
}
