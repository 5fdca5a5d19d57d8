import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { FannedCards } from '@/shared/components/FannedCards';
import { useLayout } from '@/shared/hooks/useLayout';
import { spacing } from '@/shared/theme/tokens';

import { useStatusAction } from '../hooks/useStatusAction';
import { useSyncState } from '../hooks/useSyncState';
import { describeStatus } from '../utils/describeStatus';
import { SyncActivity } from './SyncActivity';

const ICONS = { off: CloudOff, syncing: CloudSync, upToDate: CloudCheck, unavailable: CloudAlert };

export function SyncStatusCard(): ReactNode {
  const { isCompactHeight } = useLayout();
  const status = useSyncState('status');
  const action = useStatusAction(status);
  const { summary, advice } = describeStatus(status);

  return (
    <Card size="large" style={styles.card}>
      {!isCompactHeight && <FannedCards icon={ICONS[status.state]} />}
      <AppText role="heading" variant="title" align="center" style={styles.summary}>
        {summary}
      </AppText>
      <AppText color="textSecondary" align="center">
        {advice}
      </AppText>
      <SyncActivity align="center" />
      <Button {...action} disabled={status.state === 'syncing'} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, marginVertical: spacing.xs },
  summary: { marginTop: spacing.xs },
  button: { marginTop: spacing.sm },
});
