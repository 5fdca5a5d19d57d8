import { chunk } from 'es-toolkit/array/chunk';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MemoryGrid, MemoryTileRow, useTileLayout } from '@/features/memories';
import type { LabelSummary, PersonDirection } from '@/features/memories/types';
import { useSplitView } from '@/features/memoryDetail';
import { PlayMontageButton } from '@/features/montage';
import { AppText } from '@/shared/components/AppText';
import { CollectionTitle } from '@/shared/components/CollectionTitle';
import { EmptyState } from '@/shared/components/EmptyState';
import { SegmentedTabs } from '@/shared/components/SegmentedTabs';
import { commonStrings } from '@/shared/strings/common';
import { peopleStrings } from '@/shared/strings/people';
import { spacing } from '@/shared/theme/tokens';

import { usePersonMemories } from '../hooks/usePersonMemories';

const DIRECTION_LABELS = { sender: commonStrings.from, recipient: commonStrings.to };
const DIRECTION_OPTIONS = (['sender', 'recipient'] as const).map((value) => ({
  value,
  label: DIRECTION_LABELS[value],
}));

function DirectionHeading({ direction }: { direction: PersonDirection }): ReactNode {
  return (
    <AppText role="heading" variant="title" style={styles.heading}>
      {DIRECTION_LABELS[direction]}
    </AppText>
  );
}

/** A person's memories, split into those that they sent and those that they received. */
export function PersonMemories({ person }: { person: LabelSummary }): ReactNode {
  const { paneWidth, activeMemoryId, openMemory } = useSplitView();
  const layout = useTileLayout(paneWidth);
  const { list, direction, hasTabs, stackedMemories, selectDirection } = usePersonMemories(
    person.id,
  );
  const insets = useSafeAreaInsets();
  const rowProps = { layout, activeMemoryId, onPressMemory: openMemory };

  const header = (
    <>
      <CollectionTitle title={person.name} memoryCount={person.memoryCount}>
        <PlayMontageButton query={{ personIds: [person.id] }} title={person.name} />
      </CollectionTitle>
      {stackedMemories.length > 0 && <DirectionHeading direction="sender" />}
      {chunk(stackedMemories, layout.columnCount).map((memories, rowIndex) => (
        <MemoryTileRow key={rowIndex} {...rowProps} memories={memories} />
      ))}
      {hasTabs ? (
        <View style={styles.tabs}>
          <SegmentedTabs options={DIRECTION_OPTIONS} value={direction} onChange={selectDirection} />
        </View>
      ) : (
        Boolean(list.items?.length) && <DirectionHeading direction={direction} />
      )}
    </>
  );

  return (
    <MemoryGrid
      {...rowProps}
      list={list}
      header={header}
      emptyState={
        <EmptyState
          icon={UserRound}
          title={peopleStrings.noMemoriesTitle}
          message={peopleStrings.formatNoMemoriesMessage(person.name)}
        />
      }
      bottomPadding={insets.bottom}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xxs, marginBottom: spacing.xs },
  tabs: { marginBottom: spacing.md },
});
