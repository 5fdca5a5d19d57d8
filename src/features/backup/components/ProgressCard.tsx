import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import type { IconComponent } from '@/shared/components/Icon';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { StatusCard } from '@/shared/components/StatusCard';
import { backupStrings } from '@/shared/strings/backup';
import { commonStrings } from '@/shared/strings/common';
import { restoreStrings } from '@/shared/strings/restore';
import { spacing } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import type { TaskProgress } from '../types';

interface ProgressCardProps {
  icon: IconComponent;
  title: string;
  task: { progress: TaskProgress | null; isCancelling: boolean };
  onCancel: () => void;
}

function describeProgress(progress: TaskProgress | null): string {
  if (!progress || progress.totalCount === 0) return backupStrings.card.preparing;
  const { completedCount, totalCount } = progress;
  if (totalCount === null) return restoreStrings.formatFoundSoFar(completedCount);
  return backupStrings.formatProgress(completedCount, totalCount);
}

export function ProgressCard({
  icon,
  title,
  task: { progress, isCancelling },
  onCancel,
}: ProgressCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <StatusCard icon={icon} title={title} message={describeProgress(progress)}>
      <View style={styles.indicator}>
        {progress?.totalCount ? (
          <ProgressBar label={title} progress={progress.completedCount / progress.totalCount} />
        ) : (
          <ActivityIndicator aria-label={title} color={colors.textSecondary} />
        )}
      </View>
      <AppText variant="caption" color="textSecondary" align="center" style={styles.hint}>
        {backupStrings.keepOpen}
      </AppText>
      <Button
        variant="secondary"
        label={commonStrings.cancel}
        isBusy={isCancelling}
        onPress={onCancel}
      />
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  indicator: { height: spacing.lg, justifyContent: 'center' },
  hint: { marginBottom: spacing.xs },
});
