import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeepsakeImage } from '@/features/images';
import type { EditedImage } from '@/features/images/types';
import { AppText } from '@/shared/components/AppText';
import { memoryTileStrings } from '@/shared/strings/memoryTile';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { radii } from '@/shared/theme/tokens';

const IMAGE_FRACTION = 0.84;
const MAX_THUMBNAIL_WIDTH = 100;

interface MemoryCoverProps {
  image: EditedImage | null;
  width: number;
  height: number;
  /** Outlines the memory that is open in the split view. */
  isActive?: boolean;
  /** Marks that are positioned over the cover. */
  children?: ReactNode;
}

/** A whole keepsake, centred on a muted tile. */
export function MemoryCover({
  image,
  width,
  height,
  isActive,
  children,
}: MemoryCoverProps): ReactNode {
  const styles = useStyles(themedStyles);
  const borderRadius = width > MAX_THUMBNAIL_WIDTH ? radii.tile : radii.thumbnail;

  return (
    <View style={[styles.cover, { width, height, borderRadius }]}>
      {image ? (
        <KeepsakeImage
          image={image}
          resolution="thumbnail"
          maxWidth={width * IMAGE_FRACTION}
          maxHeight={height * IMAGE_FRACTION}
        />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          {memoryTileStrings.noPhotos}
        </AppText>
      )}
      {isActive && <View style={[StyleSheet.absoluteFill, styles.outline, { borderRadius }]} />}
      {children}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceMuted },
  outline: { borderWidth: 2, borderColor: colors.primary },
}));
