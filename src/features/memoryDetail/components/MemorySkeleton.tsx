import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { radii, spacing } from '@/shared/theme/tokens';

import { useCarouselHeight } from '../hooks/useCarouselHeight';

export function MemorySkeleton({ width }: { width: number }): ReactNode {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={useCarouselHeight(width)} radius={radii.tile} />
      <Skeleton width="75%" height={24} />
      <Skeleton width="45%" />
      <Skeleton width="85%" height={34} radius={radii.pill} />
      <Skeleton width="55%" height={34} radius={radii.pill} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
