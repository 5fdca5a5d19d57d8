import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';

import { useServices } from '@/lib/services/ServicesContext';
import { Notice } from '@/shared/components/Notice';
import { backupStrings } from '@/shared/strings/backup';

import { useBackupStatus } from '../hooks/useBackupStatus';
import { dismissBackupNotice } from '../services/backupStatus';

/** Gallery's reminder, shown while enough memories have no second copy. */
export function BackupNotice(): ReactNode {
  const router = useRouter();
  const services = useServices();
  const { data: status } = useBackupStatus();
  const dismissal = useMutation({ mutationFn: () => dismissBackupNotice(services) });

  if (!status?.isNoticeDue) return null;
  return (
    <Notice
      icon={Shield}
      message={backupStrings.formatUnprotected(status.unprotectedCount)}
      action={{
        label: backupStrings.backUpNow,
        onPress: () => router.navigate('/settings/backup?from=gallery'),
      }}
      dismissLabel={backupStrings.dismissNotice}
      onDismiss={() => dismissal.mutate()}
    />
  );
}
