import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import type { ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import { StatusCard } from '@/shared/components/StatusCard';

import { useStatusAction } from '../hooks/useStatusAction';
import { useSyncState } from '../hooks/useSyncState';
import { describeStatus } from '../utils/describeStatus';
import { SyncActivity } from './SyncActivity';

const ICONS = { off: CloudOff, syncing: CloudSync, upToDate: CloudCheck, unavailable: CloudAlert };

export function SyncStatusCard(): ReactNode {
  const status = useSyncState('status');
  const action = useStatusAction(status);
  const { summary, advice } = describeStatus(status);

  return (
    <StatusCard icon={ICONS[status.state]} title={summary} message={advice}>
      <SyncActivity align="center" />
      <Button {...action} disabled={status.state === 'syncing'} />
    </StatusCard>
  );
}
