import { clamp } from 'es-toolkit/math/clamp';
import { useEffect, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { KeepsakeImage } from '@/features/images';
import type { SavedImage } from '@/features/memories/types';
import { AppPressable } from '@/shared/components/AppPressable';
import { imageStrings } from '@/shared/strings/images';
import { memoryDetailStrings } from '@/shared/strings/memoryDetail';

import { useCarouselHeight } from '../hooks/useCarouselHeight';

const IMAGE_FRACTION = 0.86;
/** Keeps the image from dimming at the start of a swipe. */
const PRESS_DELAY_MS = 120;

interface ImagePagerProps {
  images: SavedImage[];
  width: number;
  selectedIndex: number;
  onSelectIndex: (index: number) => void;
  onPress: () => void;
}

/** Swipeable pages. Only the selected image and its neighbours are decoded. */
export function ImagePager({
  images,
  width,
  selectedIndex,
  onSelectIndex,
  onPress,
}: ImagePagerProps): ReactNode {
  const height = useCarouselHeight(width);
  const scrollRef = useRef<ScrollView>(null);
  const visibleIndex = useRef(selectedIndex);

  useEffect(() => {
    if (selectedIndex === visibleIndex.current) return;
    scrollRef.current?.scrollTo({ x: selectedIndex * width, animated: false });
  }, [selectedIndex, width]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // A pager that has just been removed can report one last event, with no size and offset 0.
    if (nativeEvent.layoutMeasurement.width === 0) return;
    visibleIndex.current = clamp(
      Math.round(nativeEvent.contentOffset.x / width),
      0,
      images.length - 1,
    );
    onSelectIndex(visibleIndex.current);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onContentSizeChange={() =>
        scrollRef.current?.scrollTo({ x: selectedIndex * width, animated: false })
      }
    >
      {images.map((image, index) => (
        <AppPressable
          key={image.id}
          aria-label={memoryDetailStrings.formatEnlargeImage(
            imageStrings.formatImageLabel(image.role, index + 1, images.length),
          )}
          aria-hidden={index !== selectedIndex}
          unstable_pressDelay={PRESS_DELAY_MS}
          onPress={onPress}
          style={[styles.page, { width, height }]}
        >
          {Math.abs(index - selectedIndex) <= 1 && (
            <KeepsakeImage
              image={image}
              resolution="rendered"
              maxWidth={width * IMAGE_FRACTION}
              maxHeight={height * IMAGE_FRACTION}
            />
          )}
        </AppPressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { alignItems: 'center', justifyContent: 'center' } });
