import { memoryStrings } from '@/shared/strings/memories';

import { MAX_NAME_LENGTHS } from '../schema';
import type { LabelKind } from '../types';
import { countCharacters } from './countCharacters';
import { cleanName } from './labelNames';

/** Returns a message for the user, or null when `name` is valid. */
export function validateLabelName(kind: LabelKind, name: string): string | null {
  const characterCount = countCharacters(cleanName(name));
  const limit = MAX_NAME_LENGTHS[kind];
  if (characterCount === 0) return memoryStrings.nameRequired;
  if (characterCount <= limit) return null;
  return kind === 'tag'
    ? memoryStrings.formatTagTooLong(limit)
    : memoryStrings.formatNameTooLong(limit);
}
