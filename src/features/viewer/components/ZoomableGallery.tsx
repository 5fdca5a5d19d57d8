import type { ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { KeepsakeImage } from '@/features/images';
import type { SavedImage } from '@/features/memories/types';
import { useElementSize } from '@/shared/hooks/useElementSize';
import { imageStrings } from '@/shared/strings/images';

const MAX_SCALE = 5;
const MIN_CLOSE_DISTANCE = 110;
const MIN_CLOSE_VELOCITY = 900;

interface ZoomableGalleryProps {
  images: SavedImage[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
  ref: Ref<GalleryRefType>;
}

export function ZoomableGallery({
  images,
  onClose,
  ...galleryProps
}: ZoomableGalleryProps): ReactNode {
  const [{ width, height }, handleLayout] = useElementSize(useWindowDimensions());
  const isClosing = useSharedValue(false);

  // The library reports a pull only at scale 1, and repeats `released` on every frame.
  function closeOnPullDown({ translateY, velocityY, released }: VerticalPullOptions): void {
    'worklet';
    const isPulledDown =
      translateY > MIN_CLOSE_DISTANCE || (translateY > 0 && velocityY > MIN_CLOSE_VELOCITY);
    if (!released || !isPulledDown || isClosing.get()) return;
    isClosing.set(true);
    scheduleOnRN(onClose);
  }

  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <Gallery
        {...galleryProps}
        data={images}
        keyExtractor={(image) => image.id}
        renderItem={(image, index) => (
          <KeepsakeImage
            image={image}
            resolution="rendered"
            isZoomable
            maxWidth={width}
            maxHeight={height}
            accessibilityLabel={imageStrings.formatImageLabel(image.role, index + 1, images.length)}
          />
        )}
        windowSize={3}
        gap={16}
        maxScale={MAX_SCALE}
        tapOnEdgeToItem={false}
        onVerticalPull={closeOnPullDown}
      />
    </View>
  );
}
