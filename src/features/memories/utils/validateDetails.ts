import { isNil } from 'es-toolkit/predicate/isNil';

import { memoryStrings } from '@/shared/strings/memories';

import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../schema';
import type { LabelKind, MemoryDetails } from '../types';
import { countCharacters } from './countCharacters';
import { cleanName } from './labelNames';
import { isFutureDate, isValidMemoryDate } from './memoryDate';
import { validateLabelName } from './validateLabelName';

function validateTitle(title: string): string | null {
  const characterCount = countCharacters(cleanName(title));
  if (characterCount === 0) return memoryStrings.titleRequired;
  return characterCount > MAX_TITLE_LENGTH
    ? memoryStrings.formatTitleTooLong(MAX_TITLE_LENGTH)
    : null;
}

function validateNotes(notes: string): string | null {
  const isTooLong = countCharacters(notes.trim()) > MAX_NOTES_LENGTH;
  return isTooLong ? memoryStrings.formatNotesTooLong(MAX_NOTES_LENGTH) : null;
}

function validateDate(memoryDate: string, today: string): string | null {
  if (!isValidMemoryDate(memoryDate)) return memoryStrings.invalidDate;
  return isFutureDate(memoryDate, today) ? memoryStrings.futureDate : null;
}

function validateNames(kind: LabelKind, names: string[] = []): string | null {
  return names.map((name) => validateLabelName(kind, name)).find(Boolean) ?? null;
}

/** Returns a message for each invalid field that `details` holds. `today` is the local date. */
export function validateDetails(
  details: Partial<MemoryDetails>,
  today: string,
): Partial<Record<keyof MemoryDetails, string>> {
  const { title, occasion, memoryDate, notes } = details;
  const messages = {
    title: isNil(title) ? null : validateTitle(title),
    occasion: isNil(occasion) ? null : validateLabelName('occasion', occasion),
    memoryDate: isNil(memoryDate) ? null : validateDate(memoryDate, today),
    senders: validateNames('person', details.senders),
    recipients: validateNames('person', details.recipients),
    tags: validateNames('tag', details.tags),
    notes: isNil(notes) ? null : validateNotes(notes),
  };
  return Object.fromEntries(Object.entries(messages).filter(([, message]) => message));
}
