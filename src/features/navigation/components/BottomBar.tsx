import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { spacing } from '@/shared/theme/tokens';

interface BottomBarProps {
  role: 'tablist' | 'toolbar';
  children: ReactNode;
}

export function BottomBar({ role, children }: BottomBarProps): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.bar,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: Math.max(insets.bottom, spacing.xs),
        },
      ]}
    >
      <View role={role} style={styles.items}>
        {children}
      </View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  items: { width: '100%', maxWidth: 600, flexDirection: 'row' },
}));
