import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { LargeTitle } from './LargeTitle';

interface ScrollPageProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

/** The scrolling body of a screen, with page margins and a large title. */
export function ScrollPage({ title, footnote, children }: ScrollPageProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <LargeTitle title={title} />
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.page, paddingBottom: spacing.xl },
  footnote: { marginTop: spacing.md },
});
