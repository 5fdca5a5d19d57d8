import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KeepsakeImage } from '@/features/images';
import type { MemoryImage } from '@/features/memories/types';
import { getCoverImage } from '@/features/memories/utils/getCoverImage';
import { Icon } from '@/shared/components/Icon';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { radii } from '@/shared/theme/tokens';

const IMAGE_SCALE = 0.85;

export function DraftCover({ images, size }: { images: MemoryImage[]; size: number }): ReactNode {
  const styles = useStyles(themedStyles);
  const cover = getCoverImage(images);
  const imageSize = size * IMAGE_SCALE;

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {cover ? (
        <KeepsakeImage
          image={cover}
          resolution="thumbnail"
          maxWidth={imageSize}
          maxHeight={imageSize}
        />
      ) : (
        <Icon icon={ImagePlus} color="textSecondary" />
      )}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
}));
