import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useArchiveQuery } from '@/lib/query/useArchiveQuery';
import { AppText } from '@/shared/components/AppText';
import { Chip } from '@/shared/components/Chip';
import { ChipGroup } from '@/shared/components/ChipGroup';
import { searchStrings } from '@/shared/strings/search';
import { spacing } from '@/shared/theme/tokens';

import { listMemoryYears } from '../services/listMemoryYears';
import type { YearRange } from '../types';
import { selectYear } from '../utils/searchFilters';
import { OptionsPlaceholder } from './OptionsPlaceholder';

interface YearOptionsProps {
  range: YearRange | null;
  onChange: (range: YearRange | null) => void;
}

export function YearOptions({ range, onChange }: YearOptionsProps): ReactNode {
  const years = useArchiveQuery(['memoryYears'], listMemoryYears);

  if (!years.data?.length)
    return <OptionsPlaceholder query={years} emptyMessage={searchStrings.filters.year.empty} />;
  return (
    <>
      <AppText color="textSecondary">{searchStrings.filters.year.hint}</AppText>
      <ChipGroup style={styles.years}>
        {years.data.map((year) => (
          <Chip
            key={year}
            label={String(year)}
            isSelected={range !== null && year >= range.fromYear && year <= range.toYear}
            onPress={() => onChange(selectYear(range, year))}
            style={styles.year}
          />
        ))}
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({ years: { marginVertical: spacing.sm }, year: { minWidth: 62 } });
