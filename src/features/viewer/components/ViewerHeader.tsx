import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { commonStrings } from '@/shared/strings/common';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/shared/theme/tokens';

interface ViewerHeaderProps {
  title?: string;
  subtitle?: string;
  onClose: () => void;
  /** One trailing IconButton. */
  children?: ReactNode;
}

export function ViewerHeader({ title, subtitle, onClose, children }: ViewerHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton icon={X} label={commonStrings.close} variant="muted" onPress={onClose} />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="button"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {subtitle}
        </AppText>
      </View>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    pointerEvents: 'box-none',
  },
  titles: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
  trailing: { width: sizes.touchTarget },
});
