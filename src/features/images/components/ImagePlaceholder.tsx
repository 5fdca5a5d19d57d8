import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { imageStrings } from '@/shared/strings/images';
import { MAX_BAR_FONT_SCALE, spacing } from '@/shared/theme/tokens';

import type { DisplayedImage } from '../types';

interface ImagePlaceholderProps {
  image: DisplayedImage;
  /** Leaves the label to screen readers. */
  isCompact: boolean;
}

export function ImagePlaceholder({ image, isCompact }: ImagePlaceholderProps): ReactNode {
  const isInCloud = image.hasOriginal === false;
  const label = isInCloud ? imageStrings.notDownloaded : imageStrings.unavailable;

  return (
    <View accessible role="img" aria-label={label} style={styles.placeholder}>
      <Icon
        icon={isInCloud ? CloudDownload : ImageOff}
        size={isCompact ? 16 : 24}
        color="textSecondary"
      />
      {!isCompact && (
        <AppText
          variant="small"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.xxs,
  },
});
