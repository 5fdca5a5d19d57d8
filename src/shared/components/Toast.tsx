import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { radii, shadows, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import type { LabeledAction } from './LabeledAction';
import { TextButton } from './TextButton';

/** Clears the tab bar and the floating Add button. */
const BOTTOM_OFFSET = 136;

interface ToastProps {
  message: string;
  action?: LabeledAction;
  onHide: () => void;
}

export function Toast({ message, action, onHide }: ToastProps): ReactNode {
  const styles = useStyles(themedStyles);
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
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
      <View style={[styles.toast, !action && styles.passive]}>
        <AppText role="status" color="onPrimary" style={styles.message}>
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.sm },
}));
