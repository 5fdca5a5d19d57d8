import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { SearchField } from '@/shared/components/SearchField';
import { labelActionStrings } from '@/shared/strings/labelActions';
import { spacing } from '@/shared/theme/tokens';
import { matchesNameFilter } from '@/shared/utils/matchesNameFilter';

import { LabelRow } from '../components/LabelRow';
import type { LabelKind, LabelSummary } from '../types';

interface MergeTargetListProps {
  kind: LabelKind;
  targets: LabelSummary[];
  onSelect: (target: LabelSummary) => void;
}

export function MergeTargetList({ kind, targets, onSelect }: MergeTargetListProps): ReactNode {
  const [filterText, setFilterText] = useState('');

  return (
    <>
      <SearchField
        label={labelActionStrings.findName}
        placeholder={labelActionStrings.findName}
        value={filterText}
        onChangeText={setFilterText}
      />
      <FlashList
        data={targets.filter(({ name }) => matchesNameFilter(name, filterText))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <LabelRow kind={kind} label={item} onPress={() => onSelect(item)} />
        )}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.emptyMessage}>
            {labelActionStrings.noMatchingName}
          </AppText>
        }
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.xs },
  emptyMessage: { padding: spacing.xl },
});
