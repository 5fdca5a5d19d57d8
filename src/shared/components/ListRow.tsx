import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import type { ColorName } from '../theme/colors';
import type { TextVariant } from '../theme/textStyles';
import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { sizes, spacing } from '../theme/tokens';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ListRowProps extends Omit<AppPressableProps, 'children'> {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
  /** An Icon or Avatar before the title. */
  leading?: ReactNode;
  /** A control or mark after the value. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  hasDivider?: boolean;
}

/** A flat list row. It is a button when it has `onPress`. */
export function ListRow({
  title,
  titleVariant = 'bodyMedium',
  titleColor,
  subtitle,
  value,
  leading,
  accessory,
  hasChevron = false,
  hasDivider = true,
  style,
  ...pressableProps
}: ListRowProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { isLargeText } = useLayout();
  const rowStyle = [styles.row, hasDivider && styles.divided, style];

  const content = (
    <>
      {leading}
      <View style={[styles.texts, !isLargeText && styles.inlineTexts]}>
        <View style={!isLargeText && styles.inlineTitles}>
          <AppText variant={titleVariant} color={titleColor}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText color="textSecondary" style={!isLargeText && styles.inlineValue}>
            {value}
          </AppText>
        )}
      </View>
      {accessory}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </>
  );

  if (!pressableProps.onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <AppPressable {...pressableProps} style={rowStyle}>
      {content}
    </AppPressable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 9,
  },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.border },
  texts: { flex: 1 },
  inlineTexts: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inlineTitles: { flex: 1 },
  inlineValue: { maxWidth: '55%', textAlign: 'right' },
}));
