import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupNotice } from '@/features/backup';
import { DraftNotice } from '@/features/editor';
import { PlayMontageButton } from '@/features/montage';
import { Chip } from '@/shared/components/Chip';
import { LargeTitle } from '@/shared/components/LargeTitle';
import { SegmentedTabs } from '@/shared/components/SegmentedTabs';
import { useLayout } from '@/shared/hooks/useLayout';
import { commonStrings } from '@/shared/strings/common';
import { galleryStrings } from '@/shared/strings/gallery';
import { spacing } from '@/shared/theme/tokens';

import type { GalleryFilter } from '../hooks/useGalleryFilter';
import type { Selection } from '../hooks/useSelection';
import { ExampleNotice } from './ExampleNotice';
import { FilterChipRow } from './FilterChipRow';

const SEGMENT_OPTIONS = (['all', 'treasured', 'recent'] as const).map((value) => ({
  value,
  label: galleryStrings.segments[value],
}));

interface GalleryHeaderProps {
  filter: GalleryFilter;
  selection: Selection;
  hasFilters: boolean;
  hasMemories: boolean;
}

export function GalleryHeader({
  filter,
  selection,
  hasFilters,
  hasMemories,
}: GalleryHeaderProps): ReactNode {
  const montageVariant = useLayout().isCompactWidth ? 'icon' : 'pill';

  return (
    <View style={styles.header}>
      {!selection.selectedIds && (
        <LargeTitle title={commonStrings.tabs.gallery}>
          {hasMemories && (
            <PlayMontageButton variant={montageVariant} query={filter.query} title={filter.title} />
          )}
          {hasMemories && <Chip label={galleryStrings.select} onPress={selection.startSelection} />}
        </LargeTitle>
      )}
      <View style={styles.rows}>
        {hasFilters && (
          <SegmentedTabs
            options={SEGMENT_OPTIONS}
            value={filter.segment}
            onChange={(segment) => filter.updateFilter({ segment })}
          />
        )}
        {hasFilters && <FilterChipRow filter={filter} />}
        <DraftNotice />
        <BackupNotice />
        <ExampleNotice />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 10 },
  rows: { gap: spacing.xs, paddingTop: 2 },
});
