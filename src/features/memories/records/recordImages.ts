import { IMAGE_ROLES } from '@/features/images/schema';

import type { MemoryImage } from '../types';
import { isTombstone } from './isTombstone';
import type { ImageRecord, MemoryRecord } from './types';
import { createFields } from './updateFields';

export interface LiveImage extends MemoryImage {
  sortIndex: number;
  createdAt: number;
  recognizedText: string | null;
}

export function createImageRecord(
  { original, role, edits }: MemoryImage,
  sortIndex: number,
  now: number,
): ImageRecord {
  return {
    createdAt: now,
    original,
    fields: createFields({ role, sortIndex, edits, recognizedText: null }, now),
  };
}

/** Returns the images that have no tombstone, in display order. */
export function listLiveImages(record: MemoryRecord): LiveImage[] {
  const images: LiveImage[] = [];
  for (const [id, image] of Object.entries(record.images)) {
    if (isTombstone(image)) continue;
    const { role, sortIndex, edits, recognizedText } = image.fields;
    images.push({
      id,
      createdAt: image.createdAt,
      original: image.original,
      role: role.value,
      sortIndex: sortIndex.value,
      edits: edits.value,
      recognizedText: recognizedText.value,
    });
  }
  // Images that were added on two devices can share a sortIndex.
  return images.sort(
    (first, second) => first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1),
  );
}

/** Returns the user's edited text if there is one, otherwise the images' text in role order. */
export function getRecognizedText(record: MemoryRecord, images: LiveImage[]): string {
  if (record.fields.editedText.value !== null) return record.fields.editedText.value;
  return [...images]
    .sort((first, second) => IMAGE_ROLES.indexOf(first.role) - IMAGE_ROLES.indexOf(second.role))
    .map(({ recognizedText }) => recognizedText?.trim())
    .filter(Boolean)
    .join('\n\n');
}
