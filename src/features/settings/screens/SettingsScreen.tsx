import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BackupSettingsRow } from '@/features/backup';
import { RerunRecognitionRow } from '@/features/recognition';
import { SyncSettingsRows } from '@/features/sync';
import { LargeTitle } from '@/shared/components/LargeTitle';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { commonStrings } from '@/shared/strings/common';
import { settingsStrings } from '@/shared/strings/settings';
import { sizes, spacing } from '@/shared/theme/tokens';

import { ExampleRow } from '../components/ExampleRow';
import { OrganizeRows } from '../components/OrganizeRows';
import { StorageRow } from '../components/StorageRow';
import { ViewingRows } from '../components/ViewingRows';

export function SettingsScreen(): ReactNode {
  const router = useRouter();

  return (
    <Screen hasBottomInset={false}>
      <ScrollView contentContainerStyle={styles.content}>
        <LargeTitle title={commonStrings.tabs.settings} />
        <SectionLabel>{settingsStrings.safetySection}</SectionLabel>
        <SyncSettingsRows />
        <BackupSettingsRow />
        <SectionLabel>{settingsStrings.organizeSection}</SectionLabel>
        <OrganizeRows />
        <SectionLabel>{settingsStrings.viewingSection}</SectionLabel>
        <ViewingRows />
        <SectionLabel>{settingsStrings.deviceSection}</SectionLabel>
        <StorageRow />
        <RerunRecognitionRow />
        <ExampleRow />
        <ListRow
          title={settingsStrings.about.title}
          hasChevron
          onPress={() => router.navigate('/settings/about')}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.xl,
  },
});
