import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useServices } from '@/lib/services/ServicesContext';
import { ListRow } from '@/shared/components/ListRow';
import { backupStrings } from '@/shared/strings/backup';

import { useBackupStatus } from '../hooks/useBackupStatus';
import { describeLastBackup } from '../utils/describeStatus';

const strings = backupStrings.settingsRow;

export function BackupSettingsRow(): ReactNode {
  const router = useRouter();
  const services = useServices();
  const { data: status, isError } = useBackupStatus();
  const statusLine = status
    ? describeLastBackup(status, services.getCurrentTime())
    : strings.checking;
  return (
    <ListRow
      title={strings.title}
      subtitle={isError ? strings.unavailable : statusLine}
      hasChevron
      onPress={() => router.navigate('/settings/backup')}
    />
  );
}
