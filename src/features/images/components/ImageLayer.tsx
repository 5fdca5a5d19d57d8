import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { durationsMs } from '@/shared/theme/tokens';

import { useImageUri } from '../hooks/useImageUri';
import type { DisplayedImage, ImageResolution } from '../types';
import { getCopyPath } from '../utils/imagePaths';

interface ImageLayerProps {
  image: DisplayedImage;
  resolution: ImageResolution;
  accessibilityLabel?: string;
  isZoomable?: boolean;
  /** Shown when there is no file to show. */
  fallback?: ReactNode;
}

/** Fills its parent with one copy of an image. */
export function ImageLayer({
  image,
  resolution,
  accessibilityLabel,
  isZoomable,
  fallback,
}: ImageLayerProps): ReactNode {
  const { data: uri, isError, refetch } = useImageUri(image, resolution);
  const [reloadedPath, setReloadedPath] = useState<string | null>(null);

  // The system or a later edit can delete a copy after its URI was read. Refetching renders it again.
  async function reloadOnce(): Promise<void> {
    const path = getCopyPath(image, resolution);
    if (reloadedPath === path) return;
    await refetch();
    setReloadedPath(path);
  }

  // A copy can outlive a lost original, and is then all that is left of the photo.
  if (isError || (image.hasOriginal === false && uri === undefined)) return fallback;
  return (
    <Image
      key={reloadedPath}
      source={uri === undefined ? null : { uri }}
      recyclingKey={image.id}
      // A disk cache would keep copies of a deleted memory.
      cachePolicy="memory"
      allowDownscaling={!isZoomable}
      // iOS otherwise caches the full-size bitmap and scales it on the main thread.
      enforceEarlyResizing={resolution === 'rendered' && !isZoomable}
      transition={durationsMs.short}
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel ?? ''}
      onError={() => void reloadOnce()}
      style={styles.layer}
    />
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
