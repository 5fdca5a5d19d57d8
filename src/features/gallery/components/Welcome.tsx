import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DraftNotice } from '@/features/editor';
import { useSplitView } from '@/features/memoryDetail';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { LargeTitle } from '@/shared/components/LargeTitle';
import { TextButton } from '@/shared/components/TextButton';
import { useLayout } from '@/shared/hooks/useLayout';
import { commonStrings } from '@/shared/strings/common';
import { galleryStrings } from '@/shared/strings/gallery';
import { spacing } from '@/shared/theme/tokens';

import { WelcomeCard } from './WelcomeCard';

const MAX_PORTRAIT_WIDTH = 480;
const MAX_LANDSCAPE_WIDTH = 840;

export function Welcome(): ReactNode {
  const router = useRouter();
  const { isLandscape, isTablet } = useLayout();
  const { paneWidth } = useSplitView();
  const width = Math.min(
    paneWidth - 2 * spacing.page,
    isLandscape ? MAX_LANDSCAPE_WIDTH : MAX_PORTRAIT_WIDTH,
  );

  return (
    <ScrollView contentContainerStyle={[styles.content, isTablet && styles.centered]}>
      <View style={[styles.column, { width }]}>
        <LargeTitle title={commonStrings.appName} />
        <DraftNotice />
        <WelcomeCard width={width} />
        <View style={styles.footer}>
          <View style={styles.privacy}>
            <Icon icon={Lock} size={14} color="textSecondary" />
            <AppText variant="caption" color="textSecondary" style={styles.privacyText}>
              {galleryStrings.welcome.privacy}
            </AppText>
          </View>
          <TextButton
            size="small"
            color="textSecondary"
            label={galleryStrings.welcome.restore}
            onPress={() => router.navigate('/settings/restore')}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center' },
  centered: { justifyContent: 'center' },
  column: { gap: spacing.xs },
  footer: { alignItems: 'center', paddingTop: spacing.xs },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  privacyText: { flexShrink: 1 },
});
