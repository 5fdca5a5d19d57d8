import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { LargeTitle } from '@/shared/components/LargeTitle';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { commonStrings } from '@/shared/strings/common';
import { spacing } from '@/shared/theme/tokens';

/** A scrolling screen that Settings opens. */
export function SettingsPage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Screen isReadableWidth>
      <NavigationBar backLabel={commonStrings.tabs.settings} />
      <ScrollView contentContainerStyle={styles.content}>
        <LargeTitle title={title} />
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.page, paddingBottom: spacing.xl },
});
