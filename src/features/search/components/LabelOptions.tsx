import { FlashList } from '@shopify/flash-list';
import { xorBy } from 'es-toolkit/array/xorBy';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';

import { LabelRow, useLabels } from '@/features/memories';
import type { Label, LabelKind, LabelSummary } from '@/features/memories/types';
import { Icon } from '@/shared/components/Icon';
import { SearchField } from '@/shared/components/SearchField';
import { searchStrings } from '@/shared/strings/search';
import { matchesNameFilter } from '@/shared/utils/matchesNameFilter';

import { OptionsPlaceholder } from './OptionsPlaceholder';

interface LabelOptionsProps {
  kind: LabelKind;
  selectedLabels: Label[];
  onChange: (labels: Label[]) => void;
}

export function LabelOptions({ kind, selectedLabels, onChange }: LabelOptionsProps): ReactNode {
  const [filterText, setFilterText] = useState('');
  const labels = useLabels(kind);
  const { fieldLabel, empty } = searchStrings.filters[kind];
  const usedLabels = labels.data?.filter(({ memoryCount }) => memoryCount > 0) ?? [];

  function renderOption(option: LabelSummary): ReactElement {
    const { id, name } = option;
    const isSelected = selectedLabels.some((label) => label.id === id);
    return (
      <LabelRow
        kind={kind}
        label={option}
        role="checkbox"
        aria-checked={isSelected}
        accessory={isSelected && <Icon icon={Check} />}
        onPress={() => onChange(xorBy(selectedLabels, [{ id, name }], (label) => label.id))}
      />
    );
  }

  if (usedLabels.length === 0) return <OptionsPlaceholder query={labels} emptyMessage={empty} />;
  return (
    <>
      <SearchField
        label={fieldLabel}
        placeholder={fieldLabel}
        value={filterText}
        onChangeText={setFilterText}
      />
      <FlashList
        data={usedLabels.filter(({ name }) => matchesNameFilter(name, filterText))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={
          <OptionsPlaceholder query={labels} emptyMessage={searchStrings.noNameMatched} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
