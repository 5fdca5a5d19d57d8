import { isEqual } from 'es-toolkit/predicate/isEqual';
import { pickBy } from 'es-toolkit/object/pickBy';

import { IMAGE_ROLES } from '@/features/images/schema';
import type { ImageRole } from '@/features/images/types';
import { EMPTY_DETAILS, MAX_IMAGE_COUNT } from '@/features/memories/schema';
import type { MemoryContent, MemoryDetails, MemoryImage } from '@/features/memories/types';
import { cleanName, getNameKey } from '@/features/memories/utils/labelNames';

import type { Draft } from '../types';

export const EMPTY_CONTENT: MemoryContent = { details: EMPTY_DETAILS, images: [] };

function getNameKeys(names: string[]): string[] {
  return names.map(getNameKey).sort();
}

// The archive trims text and keeps its own spelling of a name, so those differences are no change.
function normalizeDetails(details: MemoryDetails): MemoryDetails {
  return {
    ...details,
    title: cleanName(details.title),
    occasion: details.occasion && getNameKey(details.occasion),
    senders: getNameKeys(details.senders),
    recipients: getNameKeys(details.recipients),
    tags: getNameKeys(details.tags),
    notes: details.notes.trim(),
  };
}

export function getChangedDetails(
  before: MemoryDetails,
  after: MemoryDetails,
): Partial<MemoryDetails> {
  const normalizedBefore = normalizeDetails(before);
  const normalizedAfter = normalizeDetails(after);
  return pickBy(
    after,
    (_value, field) => !isEqual(normalizedBefore[field], normalizedAfter[field]),
  );
}

/** True when discarding `draft` would lose something. */
export function hasChanges({ before, content }: Draft): boolean {
  const { details, images } = before ?? EMPTY_CONTENT;
  const changedFields = Object.keys(getChangedDetails(details, content.details));
  return changedFields.length > 0 || !isEqual(images, content.images);
}

export function findImage(images: MemoryImage[], imageId: string): MemoryImage | undefined {
  return images.find((image) => image.id === imageId);
}

/** Lists the images that exist only in `draft`. */
export function listNewImages({ before, content }: Draft): MemoryImage[] {
  return content.images.filter((image) => !findImage(before?.images ?? [], image.id));
}

/** Lists the images that need a new rendered copy. */
export function listChangedImages({ before, content }: Draft): MemoryImage[] {
  return content.images.filter(
    (image) => !isEqual(image.edits, findImage(before?.images ?? [], image.id)?.edits),
  );
}

export function getRemainingImageCount({ content }: Draft): number {
  // A sync merge can leave a memory with more than MAX_IMAGE_COUNT images.
  return Math.max(0, MAX_IMAGE_COUNT - content.images.length);
}

export function getNextFreeRole(images: MemoryImage[]): ImageRole {
  return images.some((image) => image.role === 'front') ? 'extra' : 'front';
}

/** Inserts `newImage` after the last image whose role does not come later than its own. */
export function insertByRole(images: MemoryImage[], newImage: MemoryImage): MemoryImage[] {
  const roleIndex = IMAGE_ROLES.indexOf(newImage.role);
  const index = images.findLastIndex(({ role }) => IMAGE_ROLES.indexOf(role) <= roleIndex) + 1;
  return [...images.slice(0, index), newImage, ...images.slice(index)];
}
