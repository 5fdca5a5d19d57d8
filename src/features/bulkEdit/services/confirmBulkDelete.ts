import { compact } from 'es-toolkit/array/compact';

import { countUnprotectedMemories } from '@/features/backup/services/countUnprotectedMemories';
import { confirmAction } from '@/lib/services/alerts';
import type { Services } from '@/lib/services/types';
import { bulkEditStrings as strings } from '@/shared/strings/bulkEdit';
import { commonStrings } from '@/shared/strings/common';

export async function confirmBulkDelete(services: Services, memoryIds: string[]): Promise<boolean> {
  const { memoryCount, notBackedUpCount } = await countUnprotectedMemories(services, memoryIds);
  // memoryCount is 0 when only the example is selected, which needs no backup.
  const backupStatus =
    memoryCount > 0 && strings.formatBackupStatus(notBackedUpCount, memoryIds.length);

  return confirmAction(services.alerts, {
    title: strings.formatDeleteTitle(memoryIds.length),
    message: compact([strings.deleteWarning, backupStatus]).join(' '),
    confirmLabel: commonStrings.delete,
    isDestructive: true,
  });
}
