import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { MAX_BAR_FONT_SCALE, radii } from '../theme/tokens';
import { AppText } from './AppText';

interface StripThumbnailProps {
  label?: string;
  isSelected?: boolean;
  /** Edge length of the image; the selection ring adds 4 points on each side. */
  size?: number;
  children: ReactNode;
}

/** The frame, selection ring and label of one image in a strip. The caller makes it pressable. */
export function StripThumbnail({
  label,
  isSelected = false,
  size = 52,
  children,
}: StripThumbnailProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.container}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.image, { width: size, height: size }]}>{children}</View>
      </View>
      {label !== undefined && (
        <AppText
          variant={isSelected ? 'label' : 'caption'}
          color={isSelected ? 'textPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {label}
        </AppText>
      )}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', gap: 2 },
  ring: { padding: 2, borderRadius: radii.tile, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
  image: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
}));
