import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Chip } from '@/shared/components/Chip';
import { Icon } from '@/shared/components/Icon';
import { commonStrings } from '@/shared/strings/common';
import { imageEditorStrings } from '@/shared/strings/imageEditor';
import { spacing } from '@/shared/theme/tokens';
import { getErrorMessage } from '@/shared/utils/errors';

interface PreviewErrorProps {
  error: Error;
  onRetry: () => void;
}

/** Smaller than ErrorState, because the stage shares the screen with the tools. */
export function PreviewError({ error, onRetry }: PreviewErrorProps): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Icon icon={ImageOff} size={32} color="textSecondary" />
      <AppText role="heading" variant="title" align="center">
        {imageEditorStrings.previewErrorTitle}
      </AppText>
      <AppText color="textSecondary" align="center">
        {getErrorMessage(error)}
      </AppText>
      <Chip label={commonStrings.retry} onPress={onRetry} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
  },
});
