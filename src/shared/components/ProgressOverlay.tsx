import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAndroidBack } from '../hooks/useAndroidBack';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { commonStrings } from '../strings/common';
import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { TextButton } from './TextButton';

interface ProgressOverlayProps {
  title: string;
  message?: string;
  /** The completed fraction, from 0 to 1. Without it, a spinner shows. */
  progress?: number;
  onCancel?: () => void;
}

/**
 * Blocks a screen while it is mounted; pass it as Screen's `overlay`. It is not a Modal, so that
 * an alert, a picker or navigation can follow it at once on iOS.
 */
export function ProgressOverlay({
  title,
  message,
  progress,
  onCancel,
}: ProgressOverlayProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { colors } = useTheme();
  useAndroidBack(true, onCancel);
  useAnnouncement(title);

  return (
    <View role="dialog" accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Card size="large" style={styles.card}>
        <AppText variant="title" align="center">
          {title}
        </AppText>
        {progress === undefined ? (
          <ActivityIndicator aria-label={title} color={colors.primary} />
        ) : (
          <ProgressBar progress={progress} label={title} />
        )}
        {message !== undefined && (
          <AppText variant="caption" color="textSecondary" align="center">
            {message}
          </AppText>
        )}
        {onCancel && <TextButton label={commonStrings.cancel} onPress={onCancel} />}
      </Card>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  card: { width: '100%', maxWidth: 320, gap: spacing.sm },
}));
