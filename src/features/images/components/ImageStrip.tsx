import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { commonStrings } from '@/shared/strings/common';
import { imageStrings } from '@/shared/strings/images';
import { spacing } from '@/shared/theme/tokens';

import { useCenteredThumbnail } from '../hooks/useCenteredThumbnail';
import type { DisplayedImage, ImageRole } from '../types';
import { StripThumbnail } from './StripThumbnail';

interface ImageStripProps {
  images: (DisplayedImage & { role: ImageRole })[];
  selectedId: string | undefined;
  onSelect: (imageId: string) => void;
  /** Edge length of each thumbnail. */
  size?: number;
}

/** A centred row of thumbnails, which scrolls to keep the selected one in view. */
export function ImageStrip({ images, selectedId, onSelect, size }: ImageStripProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const selectedIndex = images.findIndex((image) => image.id === selectedId);
  const handleLayout = useCenteredThumbnail(scrollViewRef, selectedIndex, size);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={handleLayout}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {images.map((image, index) => (
        <StripThumbnail
          key={image.id}
          image={image}
          size={size}
          label={commonStrings.roles[image.role]}
          aria-label={imageStrings.formatImageLabel(image.role, index + 1, images.length)}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(image.id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.md },
});
