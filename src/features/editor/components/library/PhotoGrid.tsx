import { FlashList } from '@shopify/flash-list';
import { range } from 'es-toolkit/math/range';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PermittedPhoto } from '@/lib/services/photoLibrary';
import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { useLayout } from '@/shared/hooks/useLayout';
import { editorStrings } from '@/shared/strings/editor';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { durationsMs, radii, spacing } from '@/shared/theme/tokens';

const CELL_PADDING = 3;
const SKELETON_ROW_COUNT = 3;

interface PhotoGridProps {
  /** Undefined while loading. */
  photos: PermittedPhoto[] | undefined;
  /** In the order of selection. */
  selectedIds: string[];
  onToggle: (photoId: string) => void;
  onEndReached: () => void;
}

export function PhotoGrid({
  photos,
  selectedIds,
  onToggle,
  onEndReached,
}: PhotoGridProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { isTablet, isLandscape } = useLayout();
  const columnCount = isTablet || isLandscape ? 4 : 3;

  if (!photos) {
    return (
      <SkeletonGroup style={[styles.content, styles.skeleton]}>
        {range(columnCount * SKELETON_ROW_COUNT).map((index) => (
          <View key={index} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <View style={styles.tile} />
          </View>
        ))}
      </SkeletonGroup>
    );
  }
  return (
    <FlashList
      data={photos}
      extraData={selectedIds}
      numColumns={columnCount}
      keyExtractor={(photo) => photo.id}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <PhotoCell
          photo={item}
          label={editorStrings.library.formatPhotoLabel(index + 1)}
          selectedIndex={selectedIds.indexOf(item.id)}
          onPress={() => onToggle(item.id)}
        />
      )}
    />
  );
}

interface PhotoCellProps {
  photo: PermittedPhoto;
  label: string;
  /** -1 when the photo is not selected. */
  selectedIndex: number;
  onPress: () => void;
}

function PhotoCell({ photo, label, selectedIndex, onPress }: PhotoCellProps): ReactNode {
  const styles = useStyles(themedStyles);
  const isSelected = selectedIndex >= 0;

  return (
    <AppPressable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={styles.tile}>
        <Image
          source={photo.previewUri}
          recyclingKey={photo.id}
          cachePolicy="memory"
          transition={durationsMs.short}
          contentFit="contain"
          style={styles.photo}
        />
      </View>
      <View style={[styles.badge, isSelected && styles.selectedBadge]}>
        {isSelected && (
          <AppText variant="label" color="onPrimary" allowFontScaling={false}>
            {selectedIndex + 1}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: spacing.page - CELL_PADDING },
  skeleton: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    overflow: 'hidden',
  },
  cell: { aspectRatio: 1, padding: CELL_PADDING },
  photo: { flex: 1 },
  tile: {
    flex: 1,
    padding: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
  badge: {
    position: 'absolute',
    top: 10,
    right: 10,
    minWidth: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
  selectedBadge: { borderColor: colors.onPrimary, backgroundColor: colors.primary },
}));
