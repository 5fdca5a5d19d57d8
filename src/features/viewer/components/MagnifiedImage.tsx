import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { KeepsakeImage } from '@/features/images';
import type { SavedImage } from '@/features/memories/types';

const SCALE = 2.5;

/** Zoom without gestures: scroll views, which screen readers and switch controls can pan. */
export function MagnifiedImage({ image }: { image: SavedImage }): ReactNode {
  const { width, height } = useWindowDimensions();

  return (
    <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.vertical}>
      <ScrollView horizontal contentContainerStyle={styles.horizontal}>
        <KeepsakeImage
          image={image}
          resolution="rendered"
          isZoomable
          maxWidth={width * SCALE}
          maxHeight={height * SCALE}
        />
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  vertical: { flexGrow: 1 },
  horizontal: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
