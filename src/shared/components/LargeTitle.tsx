import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { ChipGroup } from './ChipGroup';

interface LargeTitleProps {
  title: string;
  /** Trailing actions, which wrap under the title where the row is too narrow. */
  children?: ReactNode;
}

export function LargeTitle({ title, children }: LargeTitleProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="display" style={styles.title}>
        {title}
      </AppText>
      <ChipGroup style={styles.actions}>{children}</ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    paddingVertical: 6,
  },
  title: { flexShrink: 1, minHeight: sizes.touchTarget, paddingTop: spacing.xxs },
  actions: { flexShrink: 1 },
});
