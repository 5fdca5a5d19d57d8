import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/useLayout';
import { useSheetMotion } from '../hooks/useSheetMotion';
import { commonStrings } from '../strings/common';
import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';

export interface SheetPanelProps {
  visible: boolean;
  title: string;
  /** The user asked to close: backdrop, drag, Android Back or the screen reader's escape. */
  onClose: () => void;
  /** A control beside the title. */
  action?: ReactNode;
  /** `fit` wraps `children` in a scroll view. `tall` fills the height; `children` scroll themselves. */
  size?: 'fit' | 'tall';
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The backdrop and panel of a Sheet. A route that is itself a transparent modal uses it directly. */
export function SheetPanel({
  visible,
  title,
  onClose,
  action,
  size = 'fit',
  footer,
  children,
}: SheetPanelProps): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const { dragGesture, animatedStyle } = useSheetMotion(visible, onClose);
  const bottomInset = isTablet ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.backdrop}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.frame,
          isTablet && styles.tabletFrame,
          { paddingTop: insets.top + spacing.xl },
        ]}
      >
        <Pressable
          role="button"
          aria-label={commonStrings.dismiss}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[
            styles.panel,
            size === 'tall' && styles.tallPanel,
            isTablet && styles.tabletPanel,
            { paddingBottom: Math.max(bottomInset + spacing.xs, spacing.lg) },
            animatedStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              {!isTablet && <View style={styles.grabber} />}
              <AppText
                role="heading"
                variant="headline"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </AppText>
              {action}
            </View>
          </GestureDetector>
          {size === 'tall' ? (
            <View style={[styles.content, styles.tallContent]}>{children}</View>
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  tabletFrame: { justifyContent: 'center', paddingBottom: spacing.xl },
  panel: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
    // A 1-point outline, since the backdrop alone does not separate two dark surfaces.
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  tallPanel: { flex: 1, maxHeight: 724 },
  tabletPanel: { borderRadius: radii.sheet },
  header: {
    minHeight: sizes.touchTarget + spacing.xl + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
  },
  grabber: {
    position: 'absolute',
    top: 10,
    width: 36,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  title: { flex: 1, paddingTop: 2 },
  content: { paddingHorizontal: spacing.page },
  tallContent: { flex: 1 },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.page, paddingTop: spacing.md },
}));
