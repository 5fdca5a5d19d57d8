import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { LargeTitle } from '@/shared/components/LargeTitle';
import { SearchField } from '@/shared/components/SearchField';
import { commonStrings } from '@/shared/strings/common';
import { searchStrings } from '@/shared/strings/search';

const MAX_QUERY_LENGTH = 200;
const MIN_WIDTH_FOR_FULL_PLACEHOLDER = 350;

interface SearchHeaderProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  /** The filter chips. */
  children: ReactNode;
}

export function SearchHeader({
  text,
  onChangeText,
  onSubmit,
  children,
}: SearchHeaderProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_FULL_PLACEHOLDER;

  return (
    <View>
      <LargeTitle title={commonStrings.tabs.search} />
      <SearchField
        label={searchStrings.fieldLabel}
        placeholder={isNarrow ? searchStrings.shortPlaceholder : searchStrings.placeholder}
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
      />
      {children}
    </View>
  );
}
