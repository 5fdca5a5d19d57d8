import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ratio from 'lucide-react-native/icons/ratio';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { ImageRole } from '@/features/images/types';
import { fitSize } from '@/features/images/utils/sizes';
import type { Size } from '@/lib/services/imageCodec';
import { AppText } from '@/shared/components/AppText';
import { Chip } from '@/shared/components/Chip';
import { Notice } from '@/shared/components/Notice';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useElementSize } from '@/shared/hooks/useElementSize';
import { useLayout } from '@/shared/hooks/useLayout';
import { captureStrings } from '@/shared/strings/capture';
import { MAX_BAR_FONT_SCALE, spacing } from '@/shared/theme/tokens';
import { getErrorMessage } from '@/shared/utils/errors';

import type { Camera } from '../hooks/useCamera';
import { GuideOutline } from './GuideOutline';

// `zoom` is a fraction of a maximum that expo-camera does not report: an exponent of about 150 on
// iOS, and a factor of about 9 on Android.
const DOUBLE_ZOOM = Platform.OS === 'ios' ? 0.14 : 0.22;
const MIN_INSTRUCTION_HEIGHT = 68;

interface CameraPreviewProps {
  camera: Camera;
  size: Size;
  zoomFactor: 1 | 2;
}

function CameraPreview({ camera, size, zoomFactor }: CameraPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);
  const { setReadyView } = camera;

  useEffect(() => () => setReadyView(null), [setReadyView]);

  return (
    <CameraView
      ref={viewRef}
      facing="back"
      ratio="4:3"
      zoom={zoomFactor === 2 ? DOUBLE_ZOOM : 0}
      enableTorch={camera.isTorchOn}
      onCameraReady={() => setReadyView(viewRef.current)}
      onMountError={() => camera.setHasMountError(true)}
      style={size}
    />
  );
}

interface ViewfinderProps {
  camera: Camera;
  role: ImageRole;
  instruction: { title: string; hint: string };
}

export function Viewfinder({ camera, role, instruction }: ViewfinderProps): ReactNode {
  const isFocused = useIsFocused();
  const { isLandscape } = useLayout();
  const [stageSize, handleLayout] = useElementSize({ width: 390, height: 520 });
  const [instructionSize, handleInstructionLayout] = useElementSize({
    width: 0,
    height: MIN_INSTRUCTION_HEIGHT,
  });
  const [zoomFactor, setZoomFactor] = useState<1 | 2>(1);
  const [isOutlineTurned, setIsOutlineTurned] = useState(false);
  // iOS crops the photo to the preview, so the preview has the sensor's proportions.
  const previewSize = fitSize(
    isLandscape ? { width: 4, height: 3 } : { width: 3, height: 4 },
    stageSize,
  );
  const isWideRole = role === 'inside' || role === 'extra';

  useAnnouncement(instruction.title);

  return (
    <View onLayout={handleLayout} style={styles.stage}>
      <View style={previewSize}>
        {isFocused && <CameraPreview camera={camera} size={previewSize} zoomFactor={zoomFactor} />}
        <GuideOutline
          size={previewSize}
          topInset={instructionSize.height}
          isLandscape={isWideRole !== isOutlineTurned}
          hasFold={role === 'inside'}
        />
      </View>
      <View style={[styles.overlay, { height: previewSize.height }]}>
        <View onLayout={handleInstructionLayout} style={styles.instruction}>
          <AppText variant="title" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {instruction.title}
          </AppText>
          <AppText variant="caption" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {instruction.hint}
          </AppText>
        </View>
        {camera.captureError && (
          <Notice
            tone="error"
            icon={CircleAlert}
            message={getErrorMessage(camera.captureError)}
            style={styles.error}
          />
        )}
        <View style={styles.buttons}>
          <Chip
            label={captureStrings.formatZoom(zoomFactor)}
            aria-label={captureStrings.formatZoomLabel(zoomFactor)}
            isSelected={zoomFactor === 2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            onPress={() => setZoomFactor(zoomFactor === 1 ? 2 : 1)}
          />
          <Chip
            icon={Ratio}
            aria-label={captureStrings.turnOutline}
            onPress={() => setIsOutlineTurned(!isOutlineTurned)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  instruction: {
    minHeight: MIN_INSTRUCTION_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  error: { width: '90%', maxWidth: 340 },
  buttons: {
    flexDirection: 'row',
    gap: spacing.xxs,
    paddingBottom: spacing.xxs,
    paddingLeft: spacing.xs,
  },
});
