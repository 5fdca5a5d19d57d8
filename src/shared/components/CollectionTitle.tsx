import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '../strings/common';
import { sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { ChipGroup } from './ChipGroup';
import { LargeTitle } from './LargeTitle';

const MAX_DISPLAY_TITLE_LENGTH = 32;

interface CollectionTitleProps {
  title: string;
  memoryCount: number;
  /** An action beside the count. It is hidden when there are no memories. */
  children: ReactNode;
}

/** The heading of the memories of one person, tag or occasion. */
export function CollectionTitle({ title, memoryCount, children }: CollectionTitleProps): ReactNode {
  return (
    <View>
      <LargeTitle
        title={title}
        variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'headline' : 'display'}
      />
      <ChipGroup style={styles.summary}>
        <AppText color="textSecondary">{commonStrings.formatMemoryCount(memoryCount)}</AppText>
        {memoryCount > 0 && children}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.touchTarget,
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    marginBottom: spacing.sm,
  },
});
