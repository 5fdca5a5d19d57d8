import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/shared/components/AppPressable';
import { captureStrings } from '@/shared/strings/capture';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { radii, spacing } from '@/shared/theme/tokens';

import type { Camera } from '../hooks/useCamera';

interface ShutterRowProps {
  camera: Camera;
  disabled?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ShutterRow({
  camera,
  disabled = false,
  leading,
  trailing,
}: ShutterRowProps): ReactNode {
  const styles = useStyles(themedStyles);

  return (
    <View style={styles.row}>
      <View style={styles.side}>{leading}</View>
      <AppPressable
        aria-label={captureStrings.takePhoto}
        disabled={disabled || !camera.isReady || camera.isCapturing}
        onPress={camera.captureImage}
        style={styles.ring}
      >
        <View style={styles.disc} />
      </AppPressable>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xxs,
  },
  side: { flex: 1, maxWidth: 112 },
  ring: {
    width: 76,
    height: 76,
    padding: 4,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  disc: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
