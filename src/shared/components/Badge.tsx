import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, style }: BadgeProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="smallStrong">{label}</AppText>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.highlight,
  },
}));
