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
  /** Decodes the rendered copy at full size, so that it stays sharp when it is enlarged. */
  isZoomable?: boolean;
}

/** A whole keepsake in its own proportions. It has its final size before any file has loaded. */
export function KeepsakeImage({
  image,
  resolution,
  maxWidth,
  maxHeight,
  accessibilityLabel,
  isZoomable,
}: KeepsakeImageProps): ReactNode {
  const styles = useStyles(themedStyles);
  const size = fitSize(getEditedSize(image), { width: maxWidth, height: maxHeight });
  const isCompact = Math.min(size.width, size.height) < MIN_LABELED_PLACEHOLDER_EDGE;

  return (
    <View style={[styles.paper, !isZoomable && styles.rounded, size]}>
      <ImageLayer
        image={image}
        resolution="thumbnail"
        accessibilityLabel={accessibilityLabel}
        fallback={<ImagePlaceholder image={image} isCompact={isCompact} />}
      />
      {resolution === 'rendered' && (
        <ImageLayer image={image} resolution="rendered" isZoomable={isZoomable} />
      )}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  paper: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    boxShadow: shadows.keepsake,
  },
  rounded: { borderRadius: radii.keepsake },
}));
