import { useRouter } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ImageStrip } from '@/features/images';
import type { SavedImage } from '@/features/memories/types';
import { Chip } from '@/shared/components/Chip';
import { memoryDetailStrings } from '@/shared/strings/memoryDetail';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { radii, spacing } from '@/shared/theme/tokens';

import { ImagePager } from './ImagePager';

interface ImageCarouselProps {
  memoryId: string;
  images: SavedImage[];
  width: number;
}

export function ImageCarousel({ memoryId, images, width }: ImageCarouselProps): ReactNode {
  const styles = useStyles(themedStyles);
  const router = useRouter();
  const [requestedIndex, setRequestedIndex] = useState(0);
  // An edit can remove the image at requestedIndex.
  const selectedIndex = Math.min(requestedIndex, images.length - 1);
  const selectedId = images[selectedIndex]?.id;

  function openViewer(): void {
    router.navigate({ pathname: '/viewer', params: { memoryId, imageId: selectedId } });
  }

  function selectImage(imageId: string): void {
    setRequestedIndex(images.findIndex(({ id }) => id === imageId));
  }

  return (
    <View style={styles.carousel}>
      <View style={styles.stage}>
        {/* A new width remounts the pager, whose scroll offset would otherwise select another page. */}
        <ImagePager
          key={width}
          images={images}
          width={width}
          selectedIndex={selectedIndex}
          onSelectIndex={setRequestedIndex}
          onPress={openViewer}
        />
        <Chip
          icon={Maximize2}
          aria-label={memoryDetailStrings.viewFullScreen}
          onPress={openViewer}
          style={styles.fullScreenButton}
        />
      </View>
      {images.length > 1 && (
        <ImageStrip images={images} size={42} selectedId={selectedId} onSelect={selectImage} />
      )}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  carousel: { gap: spacing.xs },
  stage: { overflow: 'hidden', borderRadius: radii.tile, backgroundColor: colors.surfaceMuted },
  fullScreenButton: {
    position: 'absolute',
    top: spacing.xxs,
    right: spacing.xxs,
    justifyContent: 'center',
  },
}));
