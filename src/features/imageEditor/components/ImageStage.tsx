import { Canvas, useImage } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Adjustments, EditedImage } from '@/features/images/types';
import { getEditedSize } from '@/features/images/utils/getEditedSize';
import { isCropped } from '@/features/images/utils/imageEdits';
import { rotateSize } from '@/features/images/utils/sizes';
import type { Size } from '@/lib/services/imageCodec';
import { commonStrings } from '@/shared/strings/common';
import { imageEditorStrings } from '@/shared/strings/imageEditor';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { useTheme } from '@/shared/theme/useTheme';

import type { CropTool } from '../hooks/useCropTool';
import { usePreviewBytes } from '../hooks/usePreviewBytes';
import { getKeptCorners } from '../utils/cropEdits';
import { getImageRect } from '../utils/stageGeometry';
import { CropCanvas } from './CropCanvas';
import { PreviewError } from './PreviewError';
import { PreviewImage } from './PreviewImage';

interface ImageStageProps {
  image: EditedImage;
  size: Size;
  adjustments: SharedValue<Adjustments>;
  /** With a crop tool the stage shows the whole photo; without one, the edited result. */
  cropTool: CropTool | null;
}

export function ImageStage({ image, size, adjustments, cropTool }: ImageStageProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { colors } = useTheme();
  const { data: bytes, error, refetch } = usePreviewBytes(image);
  const source = useImage(bytes);
  if (error) return <PreviewError error={error} onRetry={() => void refetch()} />;

  const { edits, original } = image;
  const rect = getImageRect(
    cropTool ? rotateSize(original, edits.rotation) : getEditedSize(image),
    size,
  );
  const preview = {
    source,
    corners: getKeptCorners(edits),
    rotation: edits.rotation,
    rect,
    adjustments,
  };
  const label = imageEditorStrings.formatPreviewLabel(isCropped(edits), edits.rotation);

  return (
    <>
      <View
        accessible
        role={bytes ? 'img' : 'progressbar'}
        aria-label={bytes ? label : commonStrings.loading}
        style={[styles.backdrop, { left: rect.x, top: rect.y, width: rect.w, height: rect.h }]}
      >
        {!bytes && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      </View>
      {bytes && cropTool && (
        <CropCanvas
          preview={preview}
          mode={cropTool.mode}
          stageWidth={size.width}
          onChange={cropTool.setCorners}
        />
      )}
      {bytes && !cropTool && (
        <Canvas style={StyleSheet.absoluteFill}>
          <PreviewImage {...preview} />
        </Canvas>
      )}
    </>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  backdrop: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));
