import { useState } from 'react';

import { useMemories } from '@/features/memories';
import type { MemorySummary, PersonDirection } from '@/features/memories/types';
import type { PagedList } from '@/lib/query/usePagedArchiveQuery';

// Under a longer "From" section, "To" would be out of reach, so the two become tabs.
const MAX_STACKED_MEMORY_COUNT = 12;

interface PersonMemories {
  /** The paged memories of `direction`. */
  list: PagedList<MemorySummary>;
  direction: PersonDirection;
  /** The sent memories, when they are few enough to stand above the received ones. */
  stackedMemories: MemorySummary[];
  hasTabs: boolean;
  selectDirection: (direction: PersonDirection) => void;
}

export function usePersonMemories(personId: string): PersonMemories {
  const sent = useMemories({ personIds: [personId], direction: 'sender' });
  const received = useMemories({ personIds: [personId], direction: 'recipient' });
  const [selectedDirection, selectDirection] = useState<PersonDirection>('sender');

  function showDirection(direction: PersonDirection): PersonMemories {
    const list = direction === 'sender' ? sent : received;
    return { list, direction, stackedMemories: [], hasTabs: false, selectDirection };
  }

  // A list that has not loaded shows its loading or error state for both.
  if (!received.items) return showDirection('recipient');
  if (!sent.items || received.items.length === 0) return showDirection('sender');
  if (sent.items.length > MAX_STACKED_MEMORY_COUNT)
    return { ...showDirection(selectedDirection), hasTabs: true };
  return { ...showDirection('recipient'), stackedMemories: sent.items };
}
