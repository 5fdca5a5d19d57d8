import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MemoryQuery } from '@/features/memories/types';
import { PlayMontageButton } from '@/features/montage';
import { AppText } from '@/shared/components/AppText';
import { Chip } from '@/shared/components/Chip';
import { Divider } from '@/shared/components/Divider';
import { EmptyState } from '@/shared/components/EmptyState';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { commonStrings } from '@/shared/strings/common';
import { searchStrings } from '@/shared/strings/search';
import { spacing } from '@/shared/theme/tokens';

import { ListHeading } from './ListHeading';

interface MatchSummaryProps {
  query: MemoryQuery;
  matchCount: number;
}

export function MatchSummary({ query, matchCount }: MatchSummaryProps): ReactNode {
  const countText = commonStrings.formatMemoryCount(matchCount);
  useAnnouncement(countText);

  return (
    <ListHeading>
      <AppText role="heading" variant="label" color="textSecondary">
        {countText}
      </AppText>
      <PlayMontageButton query={query} title={searchStrings.montageTitle} />
    </ListHeading>
  );
}

interface NoMatchSummaryProps {
  hasFilters: boolean;
  hasPartialMatches: boolean;
  onClear: () => void;
}

/** Takes one line, so that it and the partial matches show above the keyboard. */
export function NoMatchSummary({
  hasFilters,
  hasPartialMatches,
  onClear,
}: NoMatchSummaryProps): ReactNode {
  useAnnouncement(searchStrings.nothingMatched);

  return (
    <View>
      <ListHeading>
        <AppText role="heading" variant="title">
          {searchStrings.nothingMatched}
        </AppText>
        <Chip label={searchStrings.clearFilters} onPress={onClear} />
      </ListHeading>
      <Divider style={styles.divider} />
      {hasPartialMatches ? (
        <SectionLabel>{searchStrings.partialMatches}</SectionLabel>
      ) : (
        <EmptyState
          icon={SearchX}
          {...(hasFilters ? searchStrings.filterAdvice : searchStrings.textAdvice)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { marginTop: spacing.xs },
});
