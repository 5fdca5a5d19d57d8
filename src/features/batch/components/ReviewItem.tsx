import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PICKER_FIELDS } from '@/features/editor/schema';
import type { Memory } from '@/features/memories/types';
import { getMemoryContent } from '@/features/memories/utils/getMemoryContent';
import { SuggestionChips } from '@/features/suggestions';
import { AppText } from '@/shared/components/AppText';
import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { useLayout } from '@/shared/hooks/useLayout';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { radii, sizes, spacing } from '@/shared/theme/tokens';

import { formatDetail } from '../utils/formatDetail';
import { ReviewImage } from './ReviewImage';
import { ReviewTitleField } from './ReviewTitleField';

const IMAGE_HEIGHT_RATIO = 0.57;
const SHORT_WINDOW_IMAGE_HEIGHT = 200;

export function ReviewItem({ memory, width }: { memory: Memory; width: number }): ReactNode {
  const styles = useStyles(themedStyles);
  const { isLargeText, isCompactWidth, isShortWindow } = useLayout();
  const isSingleColumn = isLargeText || isCompactWidth || memory.images.length === 1;
  const imageSize = {
    width: isSingleColumn ? width : Math.floor((width - spacing.sm) / 2),
    height: isShortWindow ? SHORT_WINDOW_IMAGE_HEIGHT : width * IMAGE_HEIGHT_RATIO,
  };
  const { details } = getMemoryContent(memory);
  const caption = compact(PICKER_FIELDS.map((field) => formatDetail(details, field))).join(' · ');

  return (
    <View style={styles.item}>
      <View style={styles.images}>
        {memory.images.map((image) => (
          <ReviewImage key={image.id} memoryId={memory.id} image={image} size={imageSize} />
        ))}
      </View>
      <ReviewTitleField key={memory.id} memory={memory} />
      {caption !== '' && (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
      <SuggestionChips memory={memory} />
    </View>
  );
}

export function ReviewItemSkeleton({ width }: { width: number }): ReactNode {
  const styles = useStyles(themedStyles);

  return (
    <SkeletonGroup style={styles.item}>
      <Skeleton width="100%" height={width * IMAGE_HEIGHT_RATIO} radius={radii.tile} />
      <Skeleton width="100%" height={sizes.field} radius={radii.control} />
    </SkeletonGroup>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  item: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  images: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
