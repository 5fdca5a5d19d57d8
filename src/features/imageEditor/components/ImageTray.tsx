import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { STRIP_RING_INSET, STRIP_THUMBNAIL_SIZE } from '@/features/images';
import { MAX_IMAGE_COUNT } from '@/features/memories/schema';
import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { commonStrings } from '@/shared/strings/common';
import { imageEditorStrings } from '@/shared/strings/imageEditor';
import { MAX_BAR_FONT_SCALE, radii, spacing } from '@/shared/theme/tokens';

import { SortableStrip, type SortableStripProps } from './SortableStrip';

interface ImageTrayProps extends SortableStripProps {
  /** Null hides the Add button. */
  onAdd: (() => void) | null;
}

/** The draft's images, the Add button and the count. */
export function ImageTray({ onAdd, ...stripProps }: ImageTrayProps): ReactNode {
  const imageCount = stripProps.images.length;
  return (
    <View style={styles.tray}>
      <SortableStrip {...stripProps} />
      <View style={styles.trailing}>
        {onAdd && (
          <IconButton
            icon={Plus}
            label={imageEditorStrings.addImages}
            variant="muted"
            size={STRIP_THUMBNAIL_SIZE}
            onPress={onAdd}
            style={styles.addButton}
          />
        )}
        <AppText
          variant="caption"
          color="textSecondary"
          aria-label={imageEditorStrings.formatImageCount(imageCount, MAX_IMAGE_COUNT)}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.count}
        >
          {commonStrings.formatPosition(imageCount, MAX_IMAGE_COUNT)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { flexDirection: 'row', paddingRight: spacing.page },
  trailing: {
    flexGrow: 1,
    height: STRIP_THUMBNAIL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs + STRIP_RING_INSET,
    marginLeft: STRIP_RING_INSET,
  },
  addButton: { borderRadius: radii.thumbnail },
  count: { marginLeft: 'auto' },
});
