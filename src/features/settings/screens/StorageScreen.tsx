import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { ErrorState } from '@/shared/components/ErrorState';
import { ListRow } from '@/shared/components/ListRow';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { settingsStrings } from '@/shared/strings/settings';
import { spacing } from '@/shared/theme/tokens';

import { RowSkeletons } from '../components/RowSkeletons';
import { SettingsPage } from '../components/SettingsPage';
import { useStorageUsage } from '../hooks/useStorageUsage';
import type { StorageUsage } from '../services/measureStorage';
import { formatByteCount } from '../utils/formatByteCount';

const CATEGORIES = ['originals', 'renderedCopies', 'thumbnails', 'database'] as const;
const strings = settingsStrings.storage;

function StorageBreakdown({ usage }: { usage: StorageUsage }): ReactNode {
  return (
    <>
      <Card style={styles.card}>
        <AppText variant="headline">{formatByteCount(usage.total)}</AppText>
        <ProgressBar label={strings.title} progress={usage.total / (usage.total + usage.free)} />
        <AppText variant="caption" color="textSecondary">
          {strings.formatFree(formatByteCount(usage.free))}
        </AppText>
      </Card>
      {CATEGORIES.map((category) => (
        <ListRow key={category} {...strings[category]} value={formatByteCount(usage[category])} />
      ))}
    </>
  );
}

export function StorageScreen(): ReactNode {
  const { data: usage, status, error, refetch } = useStorageUsage();

  return (
    <SettingsPage title={strings.title}>
      {status === 'pending' && <RowSkeletons />}
      {status === 'error' && <ErrorState error={error} onRetry={refetch} />}
      {status === 'success' && <StorageBreakdown usage={usage} />}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginVertical: spacing.xs },
});
