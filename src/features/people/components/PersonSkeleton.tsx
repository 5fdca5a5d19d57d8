import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemoryGridSkeleton, useTileLayout } from '@/features/memories';
import { useSplitView } from '@/features/memoryDetail';
import { Skeleton } from '@/shared/components/Skeleton';
import { spacing } from '@/shared/theme/tokens';

export function PersonSkeleton(): ReactNode {
  const layout = useTileLayout(useSplitView().paneWidth);
  return (
    <View style={styles.page}>
      <Skeleton width={190} height={30} />
      <Skeleton width={90} />
      <MemoryGridSkeleton layout={layout} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.lg, paddingHorizontal: spacing.page, paddingTop: spacing.xxs },
});
