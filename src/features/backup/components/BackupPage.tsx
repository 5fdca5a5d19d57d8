import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { LargeTitle } from '@/shared/components/LargeTitle';
import { spacing } from '@/shared/theme/tokens';

interface BackupPageProps {
  title: string;
  footnote: string;
  children: ReactNode;
}

/** The scrolling body of the Backup and Restore screens. */
export function BackupPage({ title, footnote, children }: BackupPageProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <LargeTitle title={title} />
      {children}
      <AppText variant="caption" color="textSecondary" style={styles.footnote}>
        {footnote}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingBottom: spacing.xl },
  footnote: { marginTop: spacing.md },
});
