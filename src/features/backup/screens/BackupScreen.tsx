import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorState } from '@/shared/components/ErrorState';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { ScrollPage } from '@/shared/components/ScrollPage';
import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { useLayout } from '@/shared/hooks/useLayout';
import { backupStrings } from '@/shared/strings/backup';
import { commonStrings } from '@/shared/strings/common';
import { radii, spacing } from '@/shared/theme/tokens';

import { BackupCard } from '../components/BackupCard';
import { BackupRows } from '../components/BackupRows';
import { useBackupFlow } from '../hooks/useBackupFlow';
import { useBackupStatus } from '../hooks/useBackupStatus';

export function BackupScreen({ isFromGallery }: { isFromGallery: boolean }): ReactNode {
  const { data: status, error, refetch } = useBackupStatus();
  const { isCompactHeight } = useLayout();
  const flow = useBackupFlow(status?.rootUri ?? null);

  return (
    <Screen isReadableWidth>
      <NavigationBar backLabel={commonStrings.tabs[isFromGallery ? 'gallery' : 'settings']} />
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <ScrollPage title={backupStrings.title} footnote={backupStrings.footnote}>
          {status ? (
            <>
              <BackupCard status={status} flow={flow} />
              <BackupRows status={status} flow={flow} />
            </>
          ) : (
            <SkeletonGroup style={styles.skeleton}>
              <Skeleton height={isCompactHeight ? 182 : 324} radius={radii.sheet} />
              <Skeleton width="55%" />
              <Skeleton width="70%" />
            </SkeletonGroup>
          )}
        </ScrollPage>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.xxl, marginBottom: spacing.lg } });
