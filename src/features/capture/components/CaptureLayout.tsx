import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { useLayout } from '@/shared/hooks/useLayout';
import { captureStrings } from '@/shared/strings/capture';
import { commonStrings } from '@/shared/strings/common';
import { spacing } from '@/shared/theme/tokens';

import type { Camera } from '../hooks/useCamera';

interface CaptureLayoutProps {
  camera: Camera;
  title: ReactNode;
  detailsBar?: ReactNode;
  viewfinder: ReactNode;
  overlay?: ReactNode;
  onClose: () => void;
  /** The controls. */
  children: ReactNode;
}

/** The controls are above and below the viewfinder in portrait, and beside it in landscape. */
export function CaptureLayout({
  camera,
  title,
  detailsBar,
  viewfinder,
  overlay,
  onClose,
  children,
}: CaptureLayoutProps): ReactNode {
  const { isLandscape } = useLayout();
  const header = (
    <View style={styles.centered}>
      <View style={styles.bar}>
        <IconButton
          icon={X}
          iconSize={24}
          label={commonStrings.close}
          disabled={camera.isCapturing}
          onPress={onClose}
        />
        {title}
        <IconButton
          icon={camera.isTorchOn ? Zap : ZapOff}
          label={camera.isTorchOn ? captureStrings.turnLightOff : captureStrings.turnLightOn}
          onPress={camera.toggleTorch}
        />
      </View>
      {detailsBar}
    </View>
  );

  return (
    <Screen overlay={overlay} style={isLandscape && styles.landscape}>
      {!isLandscape && header}
      {viewfinder}
      <View style={isLandscape && styles.sidePanel}>
        {isLandscape && header}
        <View style={[styles.centered, styles.controls]}>{children}</View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  landscape: { flexDirection: 'row' },
  sidePanel: {
    width: 340,
    height: '100%',
    maxHeight: 420,
    alignSelf: 'center',
    justifyContent: 'space-between',
  },
  centered: { width: '100%', maxWidth: 520, alignSelf: 'center' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xxs,
  },
  controls: { paddingBottom: spacing.xs },
});
