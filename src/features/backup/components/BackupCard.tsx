import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import { StatusCard } from '@/shared/components/StatusCard';
import { backupStrings } from '@/shared/strings/backup';
import { commonStrings } from '@/shared/strings/common';
import { getErrorMessage } from '@/shared/utils/errors';

import type { BackupFlow } from '../hooks/useBackupFlow';
import type { BackupStatus } from '../services/backupStatus';
import { describeProtection } from '../utils/describeStatus';
import { ProblemList } from './ProblemList';
import { ProgressCard } from './ProgressCard';

const strings = backupStrings.card;

export function BackupCard({
  status,
  flow,
}: {
  status: BackupStatus;
  flow: BackupFlow;
}): ReactNode {
  const { task } = flow;
  const retryButtons = (
    <>
      <Button label={commonStrings.retry} onPress={flow.startBackup} />
      {status.rootUri !== null && (
        <Button
          variant="secondary"
          label={backupStrings.chooseDirectory}
          onPress={flow.chooseDirectory}
        />
      )}
    </>
  );

  if (task.status === 'running') {
    return (
      <ProgressCard
        icon={Shield}
        title={strings.runningTitle}
        task={task}
        onCancel={flow.cancelBackup}
      />
    );
  }
  if (task.status === 'failed') {
    return (
      <StatusCard
        icon={ShieldAlert}
        title={strings.failedTitle}
        message={getErrorMessage(task.error)}
      >
        {retryButtons}
      </StatusCard>
    );
  }
  if (task.status === 'finished' && task.result.completedAt === null) {
    return (
      <>
        <StatusCard
          icon={ShieldAlert}
          title={strings.incompleteTitle}
          message={strings.incompleteMessage}
        >
          {retryButtons}
        </StatusCard>
        <ProblemList problems={task.result.problems} />
      </>
    );
  }
  // The result holds until an image is added. Just after the task, `status` is still the old one.
  if (
    task.status === 'finished' &&
    (status.notBackedUpCount === 0 || status.completedAt !== task.result.completedAt)
  ) {
    return (
      <StatusCard
        icon={ShieldCheck}
        title={strings.completeTitle}
        message={strings.formatComplete(task.result.memoryCount)}
      />
    );
  }
  return (
    <StatusCard icon={ShieldCheck} {...describeProtection(status)}>
      {status.memoryCount > 0 && (
        <Button
          variant={status.changedCount > 0 ? 'primary' : 'secondary'}
          label={backupStrings.backUpNow}
          onPress={flow.startBackup}
        />
      )}
    </StatusCard>
  );
}
