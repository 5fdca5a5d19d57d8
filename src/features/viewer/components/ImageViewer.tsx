import { clamp } from 'es-toolkit/math/clamp';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { ImageStrip } from '@/features/images';
import type { SavedImage } from '@/features/memories/types';
import { IconButton } from '@/shared/components/IconButton';
import { useLayout } from '@/shared/hooks/useLayout';
import { commonStrings } from '@/shared/strings/common';
import { viewerStrings } from '@/shared/strings/viewer';
import { spacing } from '@/shared/theme/tokens';

import { MagnifiedImage } from './MagnifiedImage';
import { ViewerHeader } from './ViewerHeader';
import { ZoomableGallery } from './ZoomableGallery';

interface ImageViewerProps {
  /** At least one. */
  images: SavedImage[];
  initialImageId: string | undefined;
  onClose: () => void;
}

export function ImageViewer({ images, initialImageId, onClose }: ImageViewerProps): ReactNode {
  const galleryRef = useRef<GalleryRefType>(null);
  const [requestedIndex, setRequestedIndex] = useState(
    images.findIndex(({ id }) => id === initialImageId),
  );
  const [isMagnified, setIsMagnified] = useState(false);
  const selectedIndex = clamp(requestedIndex, 0, images.length - 1);
  const image = images[selectedIndex];
  // On a rotated phone the image takes the whole height, and only the buttons lie over it.
  const { isShortWindow } = useLayout();
  const titles = {
    title: commonStrings.roles[image.role],
    subtitle: commonStrings.formatPosition(selectedIndex + 1, images.length),
  };

  function selectImage(imageId: string): void {
    const index = images.findIndex(({ id }) => id === imageId);
    setRequestedIndex(index);
    galleryRef.current?.setIndex(index);
  }

  return (
    <>
      <View style={isShortWindow && styles.floatingHeader}>
        <ViewerHeader {...(!isShortWindow && titles)} onClose={onClose}>
          <IconButton
            icon={isMagnified ? ZoomOut : ZoomIn}
            label={isMagnified ? viewerStrings.zoomOut : viewerStrings.zoomIn}
            variant="muted"
            onPress={() => setIsMagnified(!isMagnified)}
          />
        </ViewerHeader>
      </View>
      <View style={styles.stage}>
        {isMagnified ? (
          <MagnifiedImage key={image.id} image={image} />
        ) : (
          <ZoomableGallery
            key={images.length}
            ref={galleryRef}
            images={images}
            initialIndex={selectedIndex}
            onIndexChange={setRequestedIndex}
            onClose={onClose}
          />
        )}
      </View>
      {!isShortWindow && images.length > 1 && (
        <View style={styles.strip}>
          <ImageStrip images={images} selectedId={image.id} size={48} onSelect={selectImage} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  floatingHeader: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  stage: { flex: 1 },
  strip: { paddingVertical: spacing.xs },
});
