import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMemoryCount } from '@/features/memories';
import type { MemoryQuery } from '@/features/memories/types';
import { Chip } from '@/shared/components/Chip';
import { LargeTitle } from '@/shared/components/LargeTitle';
import { useLayout } from '@/shared/hooks/useLayout';
import { commonStrings } from '@/shared/strings/common';
import { galleryStrings } from '@/shared/strings/gallery';
import { spacing } from '@/shared/theme/tokens';

import type { Selection } from '../hooks/useSelection';

interface SelectionTitleProps {
  selection: Selection;
  query: MemoryQuery;
}

/** Stays above the grid in selection mode, so that the count and Done never scroll away. */
export function SelectionTitle({ selection, query }: SelectionTitleProps): ReactNode {
  const { isCompactWidth } = useLayout();
  const memoryCount = useMemoryCount(query).data?.memoryCount;
  const selectedCount = selection.selectedIds?.size ?? 0;
  const isAllSelected = selectedCount > 0 && selectedCount === memoryCount;

  return (
    <View style={styles.title}>
      <LargeTitle
        title={galleryStrings.formatSelectedCount(selectedCount)}
        variant={isCompactWidth ? 'title' : 'display'}
      >
        <Chip
          label={isAllSelected ? galleryStrings.selectNone : galleryStrings.selectAll}
          onPress={isAllSelected ? selection.clearSelection : () => selection.selectAll(query)}
        />
        <Chip variant="filled" label={commonStrings.done} onPress={selection.endSelection} />
      </LargeTitle>
    </View>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: spacing.page } });
