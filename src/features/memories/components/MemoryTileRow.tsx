import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme/tokens';

import type { MemorySummary } from '../types';
import { MemoryTile } from './MemoryTile';
import type { TileLayout } from '../hooks/useTileLayout';

export interface MemoryTileRowProps {
  /** At most `layout.columnCount` memories. */
  memories: readonly MemorySummary[];
  layout: TileLayout;
  /** The memory that is open in the split view. */
  activeMemoryId: string | null;
  /** Turns the tiles into checkboxes. */
  selectedIds?: ReadonlySet<string> | null;
  onPressMemory: (memoryId: string) => void;
  onLongPressMemory?: (memoryId: string) => void;
}

export function MemoryTileRow({
  memories,
  layout,
  activeMemoryId,
  selectedIds,
  onPressMemory,
  onLongPressMemory,
}: MemoryTileRowProps): ReactNode {
  return (
    <View style={[styles.row, { gap: layout.columnGap }]}>
      {memories.map((memory, columnIndex) => (
        <MemoryTile
          // An id as the key would stop FlashList from recycling the tile.
          key={columnIndex}
          memory={memory}
          layout={layout}
          isActive={memory.id === activeMemoryId}
          isChecked={selectedIds?.has(memory.id)}
          onPress={onPressMemory}
          onLongPress={onLongPressMemory}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', paddingBottom: spacing.md } });
