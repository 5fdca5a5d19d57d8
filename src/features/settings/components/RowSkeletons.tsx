import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { sizes } from '@/shared/theme/tokens';

const ROW_COUNT = 6;

export function RowSkeletons(): ReactNode {
  return (
    <SkeletonGroup>
      {range(ROW_COUNT).map((index) => (
        <View key={index} style={styles.row}>
          <Skeleton width="40%" />
          <Skeleton width="20%" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
