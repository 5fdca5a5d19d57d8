import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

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
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      <View style={styles.content}>
        <FannedCards icon={icon} />
        <AppText role="heading" variant="headline" align="center" style={styles.title}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
        <View style={styles.actions}>{children}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xl,
    // Clears the floating Add button.
    paddingBottom: 2 * spacing.xxl,
  },
  content: { width: '100%', maxWidth: 310, gap: spacing.xs },
  title: { marginTop: spacing.sm },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
});
