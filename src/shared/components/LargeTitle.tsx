import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { ChipGroup } from './ChipGroup';

interface LargeTitleProps {
  title: string;
  variant?: 'display' | 'headline' | 'title';
  /** Trailing actions, which wrap under the title where the row is too narrow. */
  children?: ReactNode;
}

export function LargeTitle({ title, variant = 'display', children }: LargeTitleProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <AppText role="heading" variant={variant}>
          {title}
        </AppText>
      </View>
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
  title: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingTop: spacing.xxs,
  },
  actions: { flexShrink: 1 },
});
