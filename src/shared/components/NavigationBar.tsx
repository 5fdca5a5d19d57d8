import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { commonStrings } from '../strings/common';
import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { MAX_BAR_FONT_SCALE, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { IconButton } from './IconButton';

interface NavigationBarProps {
  title?: string;
  /** The name of the previous screen; "Back" by default. */
  backLabel?: string;
  /** Replaces the default of closing the screen. */
  onBack?: () => void;
  /** Shows Close instead of Back. */
  onClose?: () => void;
  hasDivider?: boolean;
  /** Trailing actions. */
  children?: ReactNode;
}

/** The top bar of a pushed screen. It has its own page margin. */
export function NavigationBar({
  title,
  backLabel,
  onBack,
  onClose,
  hasDivider = false,
  children,
}: NavigationBarProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { isLargeText } = useLayout();
  // A title in large text needs all the width between the controls, so it is not centred.
  const isTitleStretched = title !== undefined && isLargeText;
  const isTitleCentered = title !== undefined && !isLargeText;

  return (
    <View style={[styles.bar, hasDivider && styles.divided]}>
      <View style={[styles.leading, !isTitleStretched && styles.flexible]}>
        {onClose ? (
          <IconButton icon={X} iconSize={24} label={commonStrings.close} onPress={onClose} />
        ) : (
          <BackButton label={backLabel} onPress={onBack} />
        )}
      </View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[
            styles.title,
            isTitleStretched ? styles.flexible : { maxWidth: onClose && !children ? '60%' : '40%' },
          ]}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.trailing, isTitleCentered && styles.flexible]}>{children}</View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  bar: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: 'transparent',
  },
  divided: { borderBottomColor: colors.border },
  // Both sides have the same total padding, which keeps the title centred.
  leading: { flexDirection: 'row', paddingLeft: spacing.xs, paddingRight: spacing.sm },
  title: { paddingTop: 2 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: spacing.page,
  },
  flexible: { flex: 1 },
}));
