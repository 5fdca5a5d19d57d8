import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IMAGE_ROLES } from '@/features/images/schema';
import type { PickedPhoto } from '@/lib/services/photoLibrary';
import { AppText } from '@/shared/components/AppText';
import { Chip } from '@/shared/components/Chip';
import { batchStrings } from '@/shared/strings/batch';
import { commonStrings } from '@/shared/strings/common';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { MAX_BAR_FONT_SCALE, radii, spacing } from '@/shared/theme/tokens';

import { GROUP_SIZES } from '../utils/groupPhotos';

interface PhotoGroupRowProps {
  position: number;
  photos: PickedPhoto[];
  onResize: (size: number) => void;
}

export function PhotoGroupRow({ position, photos, onResize }: PhotoGroupRowProps): ReactNode {
  const styles = useStyles(themedStyles);

  return (
    <View style={styles.group}>
      <View style={styles.header}>
        <AppText
          variant="itemTitle"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {batchStrings.import.formatKeepsake(position)}
        </AppText>
        {GROUP_SIZES.map((size) => (
          <Chip
            key={size}
            label={String(size)}
            aria-label={batchStrings.import.formatGroupSize(position, size)}
            isSelected={size === photos.length}
            onPress={() => onResize(size)}
            style={styles.size}
          />
        ))}
      </View>
      <View style={styles.photos}>
        {photos.map(({ uri }, index) => (
          <View key={index} style={styles.photo}>
            <View style={styles.tile}>
              <Image
                source={uri}
                recyclingKey={uri}
                cachePolicy="memory"
                contentFit="contain"
                style={styles.preview}
              />
            </View>
            <AppText variant="caption" color="textSecondary" align="center">
              {commonStrings.roles[IMAGE_ROLES[index]]}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  group: { paddingVertical: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  size: { justifyContent: 'flex-end' },
  photos: { flexDirection: 'row', columnGap: '2%', marginVertical: spacing.xxs },
  photo: { width: '32%', gap: spacing.xxs },
  preview: { flex: 1 },
  tile: {
    aspectRatio: 1,
    padding: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
}));
