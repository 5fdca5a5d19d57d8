import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { sizes } from '../theme/tokens';

interface ScreenProps {
  children: ReactNode;
  /** Pass false above the tab bar, or where a scroll view pads its own content. */
  hasBottomInset?: boolean;
  /** Centres the content at a readable width on wide windows. */
  isReadableWidth?: boolean;
  /** Covers the whole screen, safe areas included, and hides it from screen readers. */
  overlay?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The root of a screen: background and safe areas. It adds no page margin. */
export function Screen({
  children,
  hasBottomInset = true,
  isReadableWidth = false,
  overlay,
  style,
}: ScreenProps): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <View
        collapsable={false}
        aria-hidden={Boolean(overlay)}
        style={[styles.content, isReadableWidth && styles.readable, style]}
      >
        {children}
      </View>
      {overlay}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  readable: { width: '100%', maxWidth: sizes.readableWidth, alignSelf: 'center' },
}));
