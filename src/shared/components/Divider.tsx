import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, useStyles } from '../theme/themedStyles';

export function Divider({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles(themedStyles);
  return <View style={[styles.divider, style]} />;
}

const themedStyles = createThemedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
