import type { BulkChange } from '@/features/memories/types';
import { formatMemoryDate } from '@/features/memories/utils/memoryDate';
import { bulkEditStrings as strings } from '@/shared/strings/bulkEdit';
import { commonStrings } from '@/shared/strings/common';

/** Returns the toast for `change`, or null when a picker closed with nothing chosen. */
export function describeBulkChange(change: BulkChange, memoryCount: number): string | null {
  const { senders = [], recipients = [], tags = [], occasion, memoryDate, treasured } = change;
  const names = [...senders, ...recipients, ...tags.map(commonStrings.formatTag)];

  if (names.length > 0) return strings.formatAdded(names, memoryCount);
  if (occasion) return strings.formatSet(occasion, memoryCount);
  if (memoryDate !== undefined)
    return strings.formatSet(formatMemoryDate(memoryDate, 'long'), memoryCount);
  if (treasured === undefined) return null;
  return treasured ? strings.formatTreasured(memoryCount) : strings.formatNotTreasured(memoryCount);
}
