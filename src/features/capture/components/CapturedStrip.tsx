import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { StripThumbnail } from '@/features/images';
import type { MemoryImage } from '@/features/memories/types';
import { OptionSheet } from '@/shared/components/OptionSheet';
import { captureStrings } from '@/shared/strings/capture';
import { commonStrings } from '@/shared/strings/common';
import { imageStrings } from '@/shared/strings/images';
import { spacing } from '@/shared/theme/tokens';

interface CapturedStripProps {
  images: MemoryImage[];
  selectedId: string | undefined;
  onRetake: (image: MemoryImage) => void;
  onRemove: (image: MemoryImage) => void;
  /** A control after the thumbnails. */
  children: ReactNode;
}

export function CapturedStrip({
  images,
  selectedId,
  onRetake,
  onRemove,
  children,
}: CapturedStripProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [menu, setMenu] = useState<{ image: MemoryImage; isVisible: boolean } | null>(null);

  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        style={styles.strip}
        contentContainerStyle={styles.thumbnails}
      >
        {images.map((image, index) => (
          <StripThumbnail
            key={image.id}
            image={image}
            label={commonStrings.roles[image.role]}
            aria-label={imageStrings.formatImageLabel(image.role, index + 1, images.length)}
            isSelected={image.id === selectedId}
            onPress={() => setMenu({ image, isVisible: true })}
          />
        ))}
      </ScrollView>
      {children}
      {menu && (
        <OptionSheet
          visible={menu.isVisible}
          title={commonStrings.roles[menu.image.role]}
          options={[
            { label: captureStrings.retake, icon: Camera, onPress: () => onRetake(menu.image) },
            {
              label: captureStrings.remove,
              icon: Trash,
              isDestructive: true,
              onPress: () => onRemove(menu.image),
            },
          ]}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height is reserved, so that the first capture does not resize the viewfinder.
  row: {
    minHeight: 88,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.page,
  },
  strip: { flex: 1 },
  thumbnails: { paddingLeft: spacing.md, paddingTop: spacing.xxs },
});
