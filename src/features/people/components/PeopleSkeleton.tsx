import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { radii, sizes, spacing } from '@/shared/theme/tokens';

const ROW_COUNT = 8;

export function PeopleSkeleton(): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <SkeletonGroup>
      {range(ROW_COUNT).map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.pill} />
          <View style={styles.texts}>
            <Skeleton width={130} />
            <Skeleton width={72} height={10} />
          </View>
          <Skeleton width={28} height={38} radius={radii.keepsake} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const themedStyles = createThemedStyles((colors) => ({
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
