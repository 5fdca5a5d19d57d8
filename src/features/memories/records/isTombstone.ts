import type { ImageTombstone } from './types';

/** True for a deleted record or image. */
export function isTombstone<Entry extends object>(
  entry: Entry,
): entry is Extract<Entry, ImageTombstone> {
  return 'deletedAt' in entry;
}
