import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { radii, sizes, spacing } from '@/shared/theme/tokens';

import { usePeopleColumns } from '../hooks/usePeopleColumns';

const ROW_COUNT = 8;

export function PeopleSkeleton(): ReactNode {
  const styles = useStyles(themedStyles);
  const { columnCount, columnWidth, columnGap } = usePeopleColumns();
  return (
    <SkeletonGroup>
      <View style={[styles.grid, { columnGap }]}>
        {range(ROW_COUNT * columnCount).map((index) => (
          <View key={index} style={[styles.row, { width: columnWidth }]}>
            <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.pill} />
            <View style={styles.texts}>
              <Skeleton width={130} />
              <Skeleton width={72} height={10} />
            </View>
            <Skeleton width={28} height={38} radius={radii.keepsake} />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 11,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  texts: { flex: 1, gap: spacing.xs },
}));
