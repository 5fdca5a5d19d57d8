import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { sizes, spacing } from '../theme/tokens';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface FieldRowProps extends Omit<AppPressableProps, 'style'> {
  label: string;
  /** Width of the label column at font scale 1. */
  labelWidth?: number;
}

/**
 * A label beside its value, or above it with large text. With `onPress` the whole row is one
 * button with a chevron, so `children` must then hold no controls.
 */
export function FieldRow({
  label,
  labelWidth = 82,
  children,
  ...pressableProps
}: FieldRowProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { isLargeText } = useLayout();
  const { fontScale } = useWindowDimensions();

  const content = (
    <View testID="field-row" style={isLargeText ? styles.stacked : styles.inline}>
      <View style={!isLargeText && [styles.inlineLabel, { width: labelWidth * fontScale }]}>
        <AppText color="textSecondary">{label}</AppText>
      </View>
      <View style={!isLargeText && styles.inlineValue}>{children}</View>
    </View>
  );

  if (!pressableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <AppPressable {...pressableProps} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </AppPressable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xxs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  inline: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  // The label stays beside the first line of a value that wraps.
  inlineLabel: { minHeight: sizes.touchTarget, alignSelf: 'flex-start', justifyContent: 'center' },
  inlineValue: { flex: 1 },
  stacked: { flex: 1, flexDirection: 'column', paddingVertical: spacing.xxs },
}));
