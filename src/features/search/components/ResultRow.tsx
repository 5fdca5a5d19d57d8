import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MemoryCover } from '@/features/memories';
import type { Memory } from '@/features/memories/types';
import { AppPressable } from '@/shared/components/AppPressable';
import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { useLayout } from '@/shared/hooks/useLayout';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { radii, spacing } from '@/shared/theme/tokens';

import { describeResult } from '../utils/describeResult';
import { HighlightedText } from './HighlightedText';

const COVER_SIZE = 96;
const SKELETON_ROW_COUNT = 4;

interface ResultRowProps {
  memory: Memory;
  queryTerms: string[];
  isActive: boolean;
  onPress: (memoryId: string) => void;
}

export function ResultRow({ memory, queryTerms, isActive, onPress }: ResultRowProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { isLargeText } = useLayout();
  const { title, caption, snippet } = describeResult(memory, queryTerms);
  const lineCount = isLargeText ? 4 : 2;
  // Truncating a matched title could hide the match.
  const titleLineCount = title.some(({ isMatch }) => isMatch) ? undefined : lineCount;

  return (
    <AppPressable
      aria-selected={isActive}
      onPress={() => onPress(memory.id)}
      style={[styles.row, !isLargeText && styles.inlineRow]}
    >
      <MemoryCover
        image={memory.cover}
        width={COVER_SIZE}
        height={COVER_SIZE}
        isActive={isActive}
      />
      <View style={[styles.texts, !isLargeText && styles.inlineTexts]}>
        <HighlightedText segments={title} variant="itemTitle" numberOfLines={titleLineCount} />
        <HighlightedText
          segments={caption}
          variant="caption"
          color="textSecondary"
          numberOfLines={lineCount}
        />
        <HighlightedText segments={snippet} numberOfLines={lineCount} />
      </View>
    </AppPressable>
  );
}

export function ResultRowsSkeleton(): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={[styles.row, styles.inlineRow]}>
          <Skeleton width={COVER_SIZE} height={COVER_SIZE} radius={radii.thumbnail} />
          <View style={styles.skeletonTexts}>
            <Skeleton width="75%" height={16} />
            <Skeleton width="50%" height={12} />
            <Skeleton />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  row: {
    gap: 14,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  texts: { gap: 2 },
  inlineTexts: { flex: 1 },
  skeletonTexts: { flex: 1, gap: spacing.sm },
}));
