import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Label, LabelKind } from '@/features/memories/types';
import { Chip } from '@/shared/components/Chip';
import { ChipGroup } from '@/shared/components/ChipGroup';
import { ChipRow } from '@/shared/components/ChipRow';
import { PillButton } from '@/shared/components/PillButton';
import { Sheet } from '@/shared/components/Sheet';
import { commonStrings } from '@/shared/strings/common';
import { searchStrings } from '@/shared/strings/search';

import type { SearchFilters } from '../types';
import { FilterChip } from './FilterChip';
import { LabelOptions } from './LabelOptions';
import { YearOptions } from './YearOptions';

const LABEL_KINDS: LabelKind[] = ['occasion', 'person', 'tag'];

/** In a shorter window, a second line of chips would push the first result under the keyboard. */
const MIN_HEIGHT_FOR_WRAPPED_CHIPS = 700;

type FilterKind = LabelKind | 'year';

interface FilterBarProps {
  filters: SearchFilters;
  onChange: (changes: Partial<SearchFilters>) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const { labels, yearRange, treasured } = filters;
  // `kind` outlasts `isOpen`, so that the sheet keeps its content while it closes.
  const [{ kind, isOpen }, setSheet] = useState({ kind: 'year' as FilterKind, isOpen: false });
  const { height } = useWindowDimensions();
  const ChipContainer = height < MIN_HEIGHT_FOR_WRAPPED_CHIPS ? ChipRow : ChipGroup;

  function setLabels(labelKind: LabelKind, selectedLabels: Label[]): void {
    onChange({ labels: { ...labels, [labelKind]: selectedLabels } });
  }

  function closeSheet(): void {
    setSheet({ kind, isOpen: false });
  }

  return (
    <>
      <ChipContainer style={styles.chips}>
        {LABEL_KINDS.map((labelKind) => (
          <FilterChip
            key={labelKind}
            name={searchStrings.filters[labelKind].chip}
            valueText={searchStrings.formatSelectedNames(labels[labelKind].map(({ name }) => name))}
            onOpen={() => setSheet({ kind: labelKind, isOpen: true })}
            onClear={() => setLabels(labelKind, [])}
          />
        ))}
        <FilterChip
          name={searchStrings.filters.year.chip}
          valueText={
            yearRange && searchStrings.formatYearRange(yearRange.fromYear, yearRange.toYear)
          }
          onOpen={() => setSheet({ kind: 'year', isOpen: true })}
          onClear={() => onChange({ yearRange: null })}
        />
        <Chip
          label={commonStrings.treasured}
          isSelected={treasured}
          onPress={() => onChange({ treasured: !treasured })}
        />
      </ChipContainer>
      <Sheet
        visible={isOpen}
        size={kind === 'year' ? 'fit' : 'tall'}
        title={searchStrings.filters[kind].title}
        onClose={closeSheet}
        action={<PillButton label={commonStrings.done} onPress={closeSheet} />}
      >
        {kind === 'year' ? (
          <YearOptions range={yearRange} onChange={(range) => onChange({ yearRange: range })} />
        ) : (
          <LabelOptions
            kind={kind}
            selectedLabels={labels[kind]}
            onChange={(selected) => setLabels(kind, selected)}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ chips: { marginTop: 6 } });
