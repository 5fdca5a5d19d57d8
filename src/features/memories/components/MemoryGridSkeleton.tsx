import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { radii, spacing } from '@/shared/theme/tokens';

import type { TileLayout } from '../hooks/useTileLayout';

const ROW_COUNT = 3;

export function MemoryGridSkeleton({ layout }: { layout: TileLayout }): ReactNode {
  return (
    <SkeletonGroup>
      {range(ROW_COUNT).map((rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap: layout.columnGap }]}>
          {range(layout.columnCount).map((columnIndex) => (
            <View key={columnIndex} style={styles.tile}>
              <Skeleton height={layout.coverHeight} radius={radii.tile} />
              <Skeleton width="80%" />
              <Skeleton width="55%" height={10} />
            </View>
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: spacing.lg },
  tile: { flex: 1, gap: 10 },
});
