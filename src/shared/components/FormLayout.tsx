import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useElementSize } from '../hooks/useElementSize';
import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { sizes, spacing } from '../theme/tokens';

/** Room under the caret for the field's edge and an error message. */
const CARET_CLEARANCE = 56;

interface FormLayoutProps {
  footer: ReactNode;
  children: ReactNode;
}

/** Keeps `footer` above the keyboard, and the focused field above `footer`. */
export function FormLayout({ footer, children }: FormLayoutProps): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const [footerSize, handleFooterLayout] = useElementSize({ width: 0, height: sizes.button });

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerSize.height + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View onLayout={handleFooterLayout} style={styles.footer}>
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: spacing.page, paddingTop: spacing.xxs, paddingBottom: spacing.md },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
    backgroundColor: colors.background,
  },
}));
