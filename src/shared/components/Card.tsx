import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { radii, spacing } from '../theme/tokens';

interface CardProps extends ViewProps {
  /** `large` is for the one prominent card of a screen. */
  size?: 'regular' | 'large';
}

export function Card({ size = 'regular', style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles(themedStyles);
  return <View {...viewProps} style={[styles.card, styles[size], style]} />;
}

const themedStyles = createThemedStyles((colors) => ({
  card: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  regular: { padding: spacing.md, borderRadius: radii.tile },
  large: { padding: spacing.lg, borderRadius: radii.sheet },
}));
