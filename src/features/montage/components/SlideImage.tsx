import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { KeepsakeImage, useImageUri } from '@/features/images';
import type { SavedImage } from '@/features/memories/types';
import type { Size } from '@/lib/services/imageCodec';

import type { Slide } from '../services/listSlides';

const CROSS_FADE_MS = 700;
// Without enforceEarlyResizing, iOS caches each slide at full size and scales it on the main thread.
const SLIDE_PROPS = {
  contentFit: 'contain',
  cachePolicy: 'memory',
  enforceEarlyResizing: true,
} as const;

interface SlideImageProps {
  slide: Slide;
  stageSize: Size;
  onVisible: () => void;
}

/** One image view, which expo-image cross-fades whenever `slide` changes. */
export function SlideImage({
  slide: { memory, image },
  stageSize,
  onVisible,
}: SlideImageProps): ReactNode {
  const { data: uri, isError } = useImageUri(image, 'rendered');
  const { data: thumbnailUri } = useImageUri(image, 'thumbnail');
  const [unreadableImageId, setUnreadableImageId] = useState<string | null>(null);
  const isMissing = isError || !image.hasOriginal || image.id === unreadableImageId;

  useEffect(() => {
    if (isMissing) onVisible();
  }, [isMissing, onVisible]);

  if (isMissing) {
    return (
      <KeepsakeImage
        image={image}
        resolution="thumbnail"
        maxWidth={stageSize.width}
        maxHeight={stageSize.height}
      />
    );
  }
  if (uri === undefined) {
    // The same view shows the thumbnail while the copy is rendered.
    return (
      <Image
        source={thumbnailUri}
        {...SLIDE_PROPS}
        transition={CROSS_FADE_MS}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={memory.title}
      source={{ uri }}
      {...SLIDE_PROPS}
      transition={CROSS_FADE_MS}
      onLoad={onVisible}
      onError={() => setUnreadableImageId(image.id)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Renders and decodes the next image out of sight, at the size at which it will be shown. */
export function PreloadedImage({ image }: { image: SavedImage }): ReactNode {
  const { data: uri } = useImageUri(image, 'rendered');
  return <Image source={uri} {...SLIDE_PROPS} style={styles.preloaded} />;
}

/** Tints the screen with the colours of the current image. */
export function BackdropImage({ image }: { image: SavedImage }): ReactNode {
  const { data: uri } = useImageUri(image, 'thumbnail');
  return (
    <Image
      source={uri}
      blurRadius={60}
      cachePolicy="memory"
      transition={CROSS_FADE_MS}
      style={styles.backdrop}
    />
  );
}

const styles = StyleSheet.create({
  preloaded: { position: 'absolute', inset: 0, opacity: 0 },
  // At this opacity, secondary text keeps a contrast of 4.5:1 over a white image.
  backdrop: { position: 'absolute', inset: -120, opacity: 0.18 },
});
