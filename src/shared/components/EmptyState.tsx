import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { FannedCards } from './FannedCards';
import type { IconComponent } from './Icon';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Fills the remaining height with a centred message, and scrolls where it does not fit. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const { isShortWindow, isCompactHeight } = useLayout();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.scrollContent,
        isCompactHeight && styles.compact,
        isShortWindow && styles.inline,
      ]}
    >
      <FannedCards icon={icon} isCompact={isCompactHeight && !isShortWindow} />
      <View style={[styles.content, isShortWindow && styles.inlineContent]}>
        <AppText role="heading" variant="headline" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
        <View style={[styles.actions, isShortWindow && styles.inlineActions]}>{children}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xl,
    // Clears the floating Add button.
    paddingBottom: 2 * spacing.xxl,
  },
  compact: { paddingTop: spacing.sm },
  inline: { flexDirection: 'row', paddingBottom: spacing.xl },
  content: { width: '100%', maxWidth: 310, gap: spacing.xs },
  inlineContent: { flexShrink: 1 },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
  // Clears the floating Add button at the side.
  inlineActions: { marginHorizontal: spacing.xxl },
});
