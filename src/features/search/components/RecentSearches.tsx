import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { EmptyState } from '@/shared/components/EmptyState';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { TextButton } from '@/shared/components/TextButton';
import { searchStrings } from '@/shared/strings/search';

import { useRecentSearches } from '../hooks/useRecentSearches';
import { ListHeading } from './ListHeading';

export function RecentSearches({ onSelect }: { onSelect: (queryText: string) => void }): ReactNode {
  const { recentQueries, clearSearches } = useRecentSearches();

  if (recentQueries.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title={searchStrings.introTitle}
        message={searchStrings.introMessage}
      />
    );
  }

  return (
    <View>
      <ListHeading>
        <AppText role="heading" variant="label" color="textSecondary">
          {searchStrings.recentSearches}
        </AppText>
        <TextButton
          label={searchStrings.clear}
          aria-label={searchStrings.clearRecentSearches}
          size="small"
          onPress={clearSearches}
          style={styles.clearButton}
        />
      </ListHeading>
      {recentQueries.map((queryText) => (
        <ListRow
          key={queryText}
          title={queryText}
          titleVariant="body"
          leading={<Icon icon={History} size={18} color="textSecondary" />}
          onPress={() => onSelect(queryText)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ clearButton: { justifyContent: 'flex-end' } });
