import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Size } from '@/lib/services/imageCodec';
import { useElementSize } from '@/shared/hooks/useElementSize';
import { useLayout } from '@/shared/hooks/useLayout';
import { sizes, spacing } from '@/shared/theme/tokens';

interface EditorLayoutProps {
  renderStage: (size: Size) => ReactNode;
  /** The selected tool's controls. They scroll where they do not fit. */
  panel: ReactNode;
  /** The controls that are always visible. */
  children: ReactNode;
}

/** Puts the controls below the stage in portrait, and beside it in landscape. */
export function EditorLayout({ renderStage, panel, children }: EditorLayoutProps): ReactNode {
  const { isLandscape } = useLayout();
  const { width, height } = useWindowDimensions();
  const [stageSize, handleStageLayout] = useElementSize({ width, height: height / 2 });

  return (
    <View style={[styles.layout, isLandscape && styles.landscapeLayout]}>
      <View onLayout={handleStageLayout} style={styles.stage}>
        {renderStage(stageSize)}
      </View>
      <View style={isLandscape ? styles.sideControls : styles.bottomControls}>
        <ScrollView alwaysBounceVertical={false} style={styles.panel}>
          {panel}
        </ScrollView>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  landscapeLayout: { flexDirection: 'row' },
  stage: { flex: 1 },
  bottomControls: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    maxHeight: '64%',
    alignSelf: 'center',
    gap: spacing.xxs,
  },
  sideControls: {
    width: '50%',
    minWidth: 320,
    maxWidth: 400,
    height: '100%',
    maxHeight: 360,
    alignSelf: 'center',
    justifyContent: 'flex-end',
  },
  panel: { flexGrow: 0 },
});
