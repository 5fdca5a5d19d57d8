import { useMutation } from '@tanstack/react-query';
import { xor } from 'es-toolkit/array/xor';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { listMemoryIds } from '@/features/memories/services/listMemoryIds';
import type { MemoryQuery } from '@/features/memories/types';
import { useServices } from '@/lib/services/ServicesContext';
import { useAndroidBack } from '@/shared/hooks/useAndroidBack';

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  startSelection: () => void;
  endSelection: () => void;
  /** Starts selection mode if it is off. */
  toggleMemory: (memoryId: string) => void;
  /** Selects every match of `query`, including the pages that have not loaded. */
  selectAll: (query: MemoryQuery) => void;
  /** Deselects the memories that do not match `query`. */
  keepMatches: (query: MemoryQuery) => void;
  clearSelection: () => void;
}

export function useSelection(): Selection {
  const services = useServices();
  const isFocused = useIsFocused();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const mutationFn = (query: MemoryQuery): Promise<string[]> => listMemoryIds(services, query);
  const selectAllRead = useMutation({ mutationFn });
  const keepMatchesRead = useMutation({ mutationFn });

  // The result of a pending read would hold the memories of an earlier filter.
  function discardPendingIds(): void {
    selectAllRead.reset();
    keepMatchesRead.reset();
  }

  function keepMatches(query: MemoryQuery): void {
    keepMatchesRead.mutate(query, {
      onSuccess: (matchingIds) =>
        setSelectedIds((ids) => ids && new Set(matchingIds.filter((id) => ids.has(id)))),
    });
  }

  function endSelection(): void {
    discardPendingIds();
    setSelectedIds(null);
  }

  function clearSelection(): void {
    discardPendingIds();
    setSelectedIds((ids) => ids && new Set());
  }

  useAndroidBack(isFocused && selectedIds !== null, endSelection);

  return {
    selectedIds,
    startSelection: () => setSelectedIds(new Set()),
    endSelection,
    toggleMemory: (memoryId) => setSelectedIds((ids) => new Set(xor([...(ids ?? [])], [memoryId]))),
    selectAll: (query) =>
      selectAllRead.mutate(query, { onSuccess: (ids) => setSelectedIds(new Set(ids)) }),
    keepMatches,
    clearSelection,
  };
}
