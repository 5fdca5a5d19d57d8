import { useState } from 'react';

import type { MemoryImage } from '@/features/memories/types';

function findIndex(images: MemoryImage[], imageId: string): number {
  return images.findIndex((image) => image.id === imageId);
}

function getNextSelectedId(
  before: MemoryImage[],
  after: MemoryImage[],
  selectedId: string,
): string {
  const addedImage = after.find((image) => findIndex(before, image.id) < 0);
  if (addedImage) return addedImage.id;
  if (findIndex(after, selectedId) >= 0) return selectedId;
  return after[Math.min(findIndex(before, selectedId), after.length - 1)].id;
}

/**
 * Selects one of `images`, which must not be empty. The selection moves to an added image, and from
 * a deleted image to its neighbour.
 */
export function useSelectedIndex(images: MemoryImage[]): [number, (imageId: string) => void] {
  const [selection, setSelection] = useState({ images, imageId: images[0].id });
  const imageId = getNextSelectedId(selection.images, images, selection.imageId);
  if (selection.images !== images) setSelection({ images, imageId });

  return [
    findIndex(images, imageId),
    (selectedId) => setSelection({ images, imageId: selectedId }),
  ];
}
