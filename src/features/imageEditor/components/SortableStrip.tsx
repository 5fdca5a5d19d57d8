import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { StripThumbnail, useCenteredThumbnail } from '@/features/images';
import type { MemoryImage } from '@/features/memories/types';
import { commonStrings } from '@/shared/strings/common';
import { imageEditorStrings } from '@/shared/strings/imageEditor';
import { imageStrings } from '@/shared/strings/images';
import { spacing } from '@/shared/theme/tokens';
import { playLightHaptic } from '@/shared/utils/haptics';

// A thumbnail and its label at the largest text size.
const ROW_HEIGHT = 86;
const MOVE_EARLIER = { name: 'moveEarlier', label: imageEditorStrings.moveEarlier };
const MOVE_LATER = { name: 'moveLater', label: imageEditorStrings.moveLater };

export interface SortableStripProps {
  images: MemoryImage[];
  selectedIndex: number;
  onSelect: (imageId: string) => void;
  onReorder: (imageIds: string[]) => void;
}

export function SortableStrip({
  images,
  selectedIndex,
  onSelect,
  onReorder,
}: SortableStripProps): ReactNode {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const handleLayout = useCenteredThumbnail(scrollViewRef, selectedIndex);
  const imageIds = images.map((image) => image.id);

  function moveImage(index: number, actionName: string): void {
    const targetIndex = actionName === MOVE_EARLIER.name ? index - 1 : index + 1;
    onReorder(imageIds.toSpliced(index, 1).toSpliced(targetIndex, 0, imageIds[index]));
  }

  function renderThumbnail({ item, index }: { item: MemoryImage; index: number }): ReactNode {
    return (
      // On some Android devices the drag gesture keeps taps from reaching a plain Pressable.
      <Sortable.Touchable onTap={() => onSelect(item.id)}>
        <StripThumbnail
          image={item}
          label={commonStrings.roles[item.role]}
          isSelected={item.id === imageIds[selectedIndex]}
          aria-label={imageStrings.formatImageLabel(item.role, index + 1, images.length)}
          accessibilityActions={[
            ...(index > 0 ? [MOVE_EARLIER] : []),
            ...(index < images.length - 1 ? [MOVE_LATER] : []),
          ]}
          onAccessibilityAction={({ nativeEvent }) => moveImage(index, nativeEvent.actionName)}
          onPress={() => onSelect(item.id)}
        />
      </Sortable.Touchable>
    );
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={handleLayout}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Sortable.Grid
        data={images}
        renderItem={renderThumbnail}
        rows={1}
        rowHeight={ROW_HEIGHT}
        scrollableRef={scrollViewRef}
        autoScrollDirection="horizontal"
        autoScrollActivationOffset={spacing.xxl}
        autoScrollMaxOverscroll={spacing.md}
        overDrag="none"
        onDragStart={playLightHaptic}
        onDragEnd={({ data, toIndex }) => {
          // A slow tap starts a drag, and must still select the image.
          onSelect(data[toIndex].id);
          onReorder(data.map((image) => image.id));
        }}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { paddingTop: spacing.xs, paddingLeft: spacing.md },
});
