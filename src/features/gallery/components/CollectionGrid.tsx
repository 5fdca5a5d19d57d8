import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MemoryGrid, useLabel, useMemories, useTileLayout } from '@/features/memories';
import { formatLabelName } from '@/features/memories/utils/formatLabelName';
import { useSplitView } from '@/features/memoryDetail';
import { PlayMontageButton } from '@/features/montage';
import { CollectionTitle } from '@/shared/components/CollectionTitle';
import { EmptyState } from '@/shared/components/EmptyState';
import { galleryStrings } from '@/shared/strings/gallery';

import type { CollectionKind } from '../types';
import { createLabelQuery } from '../utils/createLabelQuery';

const strings = galleryStrings.collection;

export interface CollectionGridProps {
  kind: CollectionKind;
  labelId: string;
}

export function CollectionGrid({ kind, labelId }: CollectionGridProps): ReactNode {
  const { paneWidth, activeMemoryId, openMemory } = useSplitView();
  const layout = useTileLayout(paneWidth);
  const insets = useSafeAreaInsets();
  const { data: label } = useLabel(kind, labelId);
  // After a merge, label.id is the id of the merge target.
  const query = createLabelQuery(kind, label?.id ?? labelId);
  const list = useMemories(query);
  const emptyMessage = label ? strings.formatEmptyMessage(label.name) : strings.missingMessage;

  function renderHeader(): ReactElement | undefined {
    if (!label) return undefined;
    const title = formatLabelName(kind, label.name);
    return (
      <CollectionTitle title={title} memoryCount={label.memoryCount}>
        <PlayMontageButton query={query} title={title} />
      </CollectionTitle>
    );
  }

  return (
    <MemoryGrid
      list={list}
      layout={layout}
      header={renderHeader()}
      emptyState={<EmptyState icon={Tag} title={strings.emptyTitle} message={emptyMessage} />}
      bottomPadding={insets.bottom}
      activeMemoryId={activeMemoryId}
      onPressMemory={openMemory}
    />
  );
}
