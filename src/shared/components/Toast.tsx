import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLayout } from '../hooks/useLayout';
import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { radii, shadows, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import type { LabeledAction } from './LabeledAction';
import { TextButton } from './TextButton';

/** Clears the tab bar and the floating Add button. */
const BOTTOM_OFFSET = 136;
/** On a phone in landscape, the toast fits beside the Add button. */
const SHORT_WINDOW_BOTTOM_OFFSET = 60;

interface ToastProps {
  message: string;
  action?: LabeledAction;
  onHide: () => void;
}

export function Toast({ message, action, onHide }: ToastProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { isShortWindow, isLargeText } = useLayout();
  const bottom =
    useSafeAreaInsets().bottom + (isShortWindow ? SHORT_WINDOW_BOTTOM_OFFSET : BOTTOM_OFFSET);
  useAnnouncement(message);

  function runAction(): void {
    onHide();
    action?.onPress();
  }

  const content = (
    <KeyboardStickyView
      offset={{ opened: bottom - spacing.md }}
      style={[styles.container, { bottom }]}
    >
      <View style={[styles.toast, !isLargeText && styles.inlineToast, !action && styles.passive]}>
        <AppText
          role="status"
          color="onPrimary"
          style={[styles.message, isLargeText ? styles.stackedMessage : styles.inlineMessage]}
        >
          {message}
        </AppText>
        {action && <TextButton label={action.label} color="onPrimary" onPress={runAction} />}
      </View>
    </KeyboardStickyView>
  );

  // iOS presents modal screens above the root view, where they would cover the toast.
  if (Platform.OS !== 'ios') return content;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 420,
    minHeight: sizes.field,
    alignItems: 'flex-end',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  inlineToast: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  passive: { pointerEvents: 'none' },
  message: { paddingVertical: spacing.sm },
  inlineMessage: { flex: 1 },
  stackedMessage: { alignSelf: 'stretch' },
}));
