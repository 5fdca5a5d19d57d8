import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { radii, shadows } from '@/shared/theme/tokens';

import type { DisplayedImage } from '../types';
import { getEditedSize } from '../utils/getEditedSize';
import { fitSize } from '../utils/sizes';
import { ImageLayer } from './ImageLayer';
import { ImagePlaceholder } from './ImagePlaceholder';

const MIN_LABELED_PLACEHOLDER_EDGE = 84;

interface KeepsakeImageProps {
  image: DisplayedImage;
  /** A rendered copy fades in over the thumbnail. */
  resolution: 'thumbnail' | 'rendered';
  maxWidth: number;
  maxHeight: number;
  accessibilityLabel?: string;
}

/** A whole keepsake in its own proportions. It has its final size before any file has loaded. */
export function KeepsakeImage({
  image,
  resolution,
  maxWidth,
  maxHeight,
  accessibilityLabel,
}: KeepsakeImageProps): ReactNode {
  const styles = useStyles(themedStyles);
  const size = fitSize(getEditedSize(image), { width: maxWidth, height: maxHeight });
  const isCompact = Math.min(size.width, size.height) < MIN_LABELED_PLACEHOLDER_EDGE;

  return (
    <View style={[styles.paper, size]}>
      <ImageLayer
        image={image}
        resolution="thumbnail"
        accessibilityLabel={accessibilityLabel}
        fallback={<ImagePlaceholder image={image} isCompact={isCompact} />}
      />
      {resolution === 'rendered' && <ImageLayer image={image} resolution="rendered" />}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  paper: {
    overflow: 'hidden',
    borderRadius: radii.keepsake,
    backgroundColor: colors.surface,
    boxShadow: shadows.keepsake,
  },
}));
