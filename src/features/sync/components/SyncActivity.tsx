import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/lib/services/ServicesContext';
import { AppText } from '@/shared/components/AppText';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { syncStrings } from '@/shared/strings/sync';
import { spacing } from '@/shared/theme/tokens';

import { useSyncState } from '../hooks/useSyncState';
import { describeLastSuccess } from '../utils/describeStatus';

const PROGRESS_FORMATTERS = {
  upload: syncStrings.formatUploadProgress,
  download: syncStrings.formatDownloadProgress,
};

/** The progress of a running transfer, or else the time of the last success. */
export function SyncActivity({ align }: { align?: 'center' }): ReactNode {
  const { getCurrentTime } = useServices();
  const progress = useSyncState('progress');
  const succeededAt = useSyncState('succeededAt');

  if (progress) {
    const { direction, completedCount, totalCount } = progress;
    return (
      <View style={styles.progress}>
        <ProgressBar progress={completedCount / totalCount} label={syncStrings.progressLabel} />
        <AppText variant="caption" color="textSecondary" align={align}>
          {PROGRESS_FORMATTERS[direction](totalCount - completedCount)}
        </AppText>
      </View>
    );
  }
  if (succeededAt === null) return null;
  return (
    <AppText variant="caption" color="textSecondary" align={align}>
      {describeLastSuccess(succeededAt, getCurrentTime())}
    </AppText>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6, paddingTop: spacing.xs },
});
