import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { useLayout } from '@/shared/hooks/useLayout';
import { commonStrings } from '@/shared/strings/common';
import { galleryStrings } from '@/shared/strings/gallery';
import { sizes, spacing } from '@/shared/theme/tokens';

import { useWelcomeActions } from '../hooks/useWelcomeActions';
import { WelcomeCollage } from './WelcomeCollage';

/** Height of everything but the collage in portrait, from the status bar to the tab bar. */
const SURROUNDING_HEIGHT = 580;
const MIN_COLLAGE_HEIGHT = 140;

const strings = galleryStrings.welcome;

export function WelcomeCard({ width }: { width: number }): ReactNode {
  const { isLandscape, isCompactHeight } = useLayout();
  const { height } = useWindowDimensions();
  const { addFirstMemory, showExample, isAddingExample } = useWelcomeActions();
  const buttonStyle = isCompactHeight && styles.compactButton;

  return (
    <Card size="large" style={[styles.card, isLandscape && styles.landscapeCard]}>
      <WelcomeCollage
        maxWidth={isLandscape ? width / 2 : width}
        maxHeight={
          isLandscape ? height / 2 : Math.max(MIN_COLLAGE_HEIGHT, height - SURROUNDING_HEIGHT)
        }
      />
      <View
        style={[
          styles.content,
          isLandscape && styles.landscapeContent,
          isCompactHeight && styles.compactContent,
        ]}
      >
        <View accessible role="heading">
          <AppText variant="headline">{strings.headline}</AppText>
          <AppText variant="headlineItalic">{strings.headlineItalic}</AppText>
        </View>
        <AppText color="textSecondary" style={!isCompactHeight && styles.message}>
          {strings.message}
        </AppText>
        <Button label={strings.addFirstMemory} onPress={addFirstMemory} style={buttonStyle} />
        <Button
          variant="secondary"
          label={commonStrings.showExample}
          isBusy={isAddingExample}
          onPress={showExample}
          style={buttonStyle}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  landscapeCard: { flexDirection: 'row' },
  content: { gap: spacing.xs, padding: spacing.lg },
  landscapeContent: { flex: 1, justifyContent: 'center' },
  compactContent: { padding: spacing.md, paddingTop: spacing.sm },
  compactButton: { minHeight: sizes.touchTarget },
  message: { marginBottom: spacing.sm },
});
