import Constants from 'expo-constants';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { FannedCards } from '@/shared/components/FannedCards';
import { settingsStrings } from '@/shared/strings/settings';
import { spacing } from '@/shared/theme/tokens';

import { SettingsPage } from '../components/SettingsPage';

export function AboutScreen(): ReactNode {
  const { title, sections, formatVersion } = settingsStrings.about;

  return (
    <SettingsPage title={title}>
      {sections.map(({ heading, text }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="title">
            {heading}
          </AppText>
          <AppText color="textSecondary">{text}</AppText>
        </View>
      ))}
      <View style={styles.footer}>
        <FannedCards icon={Lock} />
        <AppText variant="caption" color="textSecondary">
          {formatVersion(Constants.expoConfig?.version ?? '')}
        </AppText>
      </View>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xxs, marginTop: spacing.xs, marginBottom: spacing.sm },
  footer: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
});
