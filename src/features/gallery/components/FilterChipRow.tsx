import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Chip } from '@/shared/components/Chip';
import { Notice } from '@/shared/components/Notice';
import { Skeleton } from '@/shared/components/Skeleton';
import { commonStrings } from '@/shared/strings/common';
import { galleryStrings } from '@/shared/strings/gallery';
import { radii, sizes, spacing } from '@/shared/theme/tokens';

import type { GalleryFilter } from '../hooks/useGalleryFilter';
import { useRefetchArchive } from '../hooks/useRefetchArchive';

/** A virtualised row, because an archive can have hundreds of tags. */
export function FilterChipRow({ filter }: { filter: GalleryFilter }): ReactNode {
  const { chips, error, selectedChip, updateFilter } = filter;
  const refetchArchive = useRefetchArchive();

  if (error && !chips) {
    const action = { label: commonStrings.retry, onPress: () => void refetchArchive() };
    return <Notice tone="error" message={galleryStrings.chipsError} action={action} />;
  }
  if (!chips) {
    return (
      <View style={styles.skeletons}>
        {range(3).map((index) => (
          <Skeleton key={index} width={80} height={34} radius={radii.pill} />
        ))}
      </View>
    );
  }
  return (
    <FlatList
      horizontal
      data={chips}
      initialNumToRender={14}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
      renderItem={({ item: { id, label } }) => {
        const isSelected = id === selectedChip?.id;
        return (
          <Chip
            label={label}
            isSelected={isSelected}
            onPress={() => updateFilter({ chipId: isSelected ? null : id })}
            style={styles.chip}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  skeletons: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  row: { marginHorizontal: -spacing.page },
  content: { paddingLeft: spacing.page, paddingRight: spacing.page - spacing.xs },
  chip: { marginRight: spacing.xs },
});
