import { useMutation } from '@tanstack/react-query';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useServices } from '@/lib/services/ServicesContext';
import { ListRow } from '@/shared/components/ListRow';
import { Toggle } from '@/shared/components/Toggle';
import { backupStrings } from '@/shared/strings/backup';
import { commonStrings } from '@/shared/strings/common';
import { formatRelativeDay } from '@/shared/utils/formatRelativeDay';

import type { BackupFlow } from '../hooks/useBackupFlow';
import { setAutomaticBackup, type BackupStatus } from '../services/backupStatus';

const strings = backupStrings.rows;

export function BackupRows({
  status,
  flow,
}: {
  status: BackupStatus;
  flow: BackupFlow;
}): ReactNode {
  const router = useRouter();
  const services = useServices();
  const automatic = useMutation({
    mutationFn: (isEnabled: boolean) => setAutomaticBackup(services, isEnabled),
  });
  // The switch shows the chosen value at once, and the stored one again if saving fails.
  const isAutomatic =
    (automatic.isError ? undefined : automatic.variables) ?? Boolean(status.isAutomatic);

  return (
    <>
      {status.completedAt === null ? (
        <ListRow title={strings.lastBackup} value={strings.never} />
      ) : (
        <ListRow
          title={strings.lastBackup}
          subtitle={strings.formatChecked(status.completedMemoryCount)}
          value={upperFirst(formatRelativeDay(status.completedAt, services.getCurrentTime()))}
        />
      )}
      {status.rootUri !== null && (
        <>
          <ListRow
            title={strings.directory}
            subtitle={status.locationName ?? undefined}
            value={commonStrings.change}
            hasChevron
            disabled={flow.task.status === 'running'}
            onPress={flow.chooseDirectory}
          />
          <ListRow
            title={strings.automatic}
            subtitle={strings.automaticHint}
            accessory={
              <Toggle
                label={strings.automatic}
                value={isAutomatic}
                onValueChange={automatic.mutate}
              />
            }
          />
        </>
      )}
      <ListRow
        title={strings.restore}
        subtitle={strings.restoreHint}
        hasChevron
        onPress={() => router.navigate('/settings/restore')}
      />
    </>
  );
}
