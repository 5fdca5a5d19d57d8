import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLayout } from '../hooks/useLayout';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { FannedCards } from './FannedCards';
import type { IconComponent } from './Icon';

interface StatusCardProps {
  icon: IconComponent;
  title: string;
  message: string;
  /** Controls for the next step. */
  children?: ReactNode;
}

/** The one prominent element of a screen that reports a state, such as that of a backup. */
export function StatusCard({ icon, title, message, children }: StatusCardProps): ReactNode {
  const { isCompactHeight } = useLayout();
  useAnnouncement(title);
  return (
    <Card size="large" style={styles.card}>
      {!isCompactHeight && <FannedCards icon={icon} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="title" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children && <View style={styles.controls}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xl,
    marginTop: spacing.xxs,
    marginBottom: spacing.xs,
  },
  texts: { width: '100%', maxWidth: 400, gap: spacing.xxs },
  title: { marginHorizontal: -spacing.xs },
  controls: { width: '100%', maxWidth: 400, gap: spacing.xs },
});
