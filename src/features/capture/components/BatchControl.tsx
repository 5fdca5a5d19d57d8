import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Toggle } from '@/shared/components/Toggle';
import { batchStrings } from '@/shared/strings/batch';
import { captureStrings } from '@/shared/strings/capture';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/shared/theme/tokens';

import type { CaptureSession } from '../hooks/useCaptureSession';

/** The batch switch, which becomes the link to Review once an item has been submitted. */
export function BatchControl({
  session: { batch, isBatch, isBusy, setIsBatch },
}: {
  session: CaptureSession;
}): ReactNode {
  if (batch.hasItems) {
    return (
      <AppPressable disabled={isBusy} onPress={batch.openReview} style={styles.control}>
        <AppText variant="bodyMedium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {batchStrings.formatReviewLink(batch.saves.savedItems.length)}
        </AppText>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </AppPressable>
    );
  }

  return (
    <View style={styles.control}>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {captureStrings.batch}
      </AppText>
      <Toggle label={captureStrings.batch} value={isBatch} onValueChange={setIsBatch} />
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
