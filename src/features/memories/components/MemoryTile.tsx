import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { commonStrings } from '@/shared/strings/common';
import { memoryTileStrings } from '@/shared/strings/memoryTile';
import { spacing } from '@/shared/theme/tokens';

import type { MemorySummary } from '../types';
import { formatMemoryCaption } from '../utils/formatMemoryCaption';
import { formatMemoryDate } from '../utils/memoryDate';
import { MemoryCover } from './MemoryCover';
import { TileMark } from './TileMark';
import type { TileLayout } from '../hooks/useTileLayout';

const MIN_WIDTH_FOR_LARGE_TITLE = 120;
const MIN_WIDTH_FOR_OCCASION = 145;

interface MemoryTileProps {
  memory: MemorySummary;
  layout: TileLayout;
  isActive: boolean;
  /** Undefined outside selection mode. */
  isChecked?: boolean;
  onPress: (memoryId: string) => void;
  onLongPress?: (memoryId: string) => void;
}

function getAccessibilityLabel(memory: MemorySummary): string {
  return compact([
    memory.title,
    formatMemoryCaption(memory),
    memory.treasured && commonStrings.treasured,
    memory.isExample && memoryTileStrings.example,
  ]).join(', ');
}

function getCaption(memory: MemorySummary, { density, tileWidth }: TileLayout): string | null {
  if (density === 'compact') return memory.memoryDate ? null : commonStrings.dateUnknown;
  if (tileWidth < MIN_WIDTH_FOR_OCCASION) return formatMemoryDate(memory.memoryDate, 'short');
  return formatMemoryCaption(memory);
}

export function MemoryTile({
  memory,
  layout,
  isActive,
  isChecked,
  onPress,
  onLongPress,
}: MemoryTileProps): ReactNode {
  const caption = getCaption(memory, layout);
  const titleVariant = layout.tileWidth >= MIN_WIDTH_FOR_LARGE_TITLE ? 'itemTitle' : 'caption';

  return (
    <AppPressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={getAccessibilityLabel(memory)}
      aria-checked={isChecked}
      aria-selected={isActive}
      onPress={() => onPress(memory.id)}
      onLongPress={onLongPress && (() => onLongPress(memory.id))}
      style={{ width: layout.tileWidth }}
    >
      <MemoryCover
        image={memory.cover}
        width={layout.tileWidth}
        height={layout.coverHeight}
        isActive={isActive}
      >
        {memory.isExample && <Badge label={memoryTileStrings.example} style={styles.badge} />}
        <TileMark isTreasured={memory.treasured} isChecked={isChecked} />
      </MemoryCover>
      <AppText variant={titleVariant} numberOfLines={2} style={styles.title}>
        {memory.title}
      </AppText>
      {caption !== null && (
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {caption}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', left: 6, bottom: 6 },
  title: { marginTop: spacing.xs },
});
