import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable, type AppPressableProps } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { MAX_BAR_FONT_SCALE, radii } from '@/shared/theme/tokens';

import type { DisplayedImage } from '../types';
import { ImageLayer } from './ImageLayer';
import { ImagePlaceholder } from './ImagePlaceholder';

export const STRIP_THUMBNAIL_SIZE = 52;
/** What the selection ring adds on each side of the image. */
export const STRIP_RING_INSET = 4;

interface StripThumbnailProps extends Omit<AppPressableProps, 'children' | 'style'> {
  image: DisplayedImage;
  label: string;
  isSelected?: boolean;
  /** Edge length of the image. */
  size?: number;
}

/** A small, square crop of an image above its label. */
export function StripThumbnail({
  image,
  label,
  isSelected,
  size = STRIP_THUMBNAIL_SIZE,
  ...pressableProps
}: StripThumbnailProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <AppPressable
      aria-label={label}
      aria-selected={isSelected}
      {...pressableProps}
      style={styles.button}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.image, { width: size, height: size }]}>
          <ImageLayer
            image={image}
            resolution="thumbnail"
            fallback={<ImagePlaceholder image={image} isCompact />}
          />
        </View>
      </View>
      <AppText
        variant={isSelected ? 'label' : 'caption'}
        color={isSelected ? 'textPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', gap: 2 },
  ring: {
    padding: STRIP_RING_INSET / 2,
    borderRadius: radii.tile,
    borderWidth: STRIP_RING_INSET / 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.primary },
  image: {
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
}));
