import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import type { ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import { StatusCard } from '@/shared/components/StatusCard';
import { backupStrings } from '@/shared/strings/backup';
import { commonStrings } from '@/shared/strings/common';
import { restoreStrings as strings } from '@/shared/strings/restore';
import { getErrorMessage } from '@/shared/utils/errors';

import { useRestoreFlow } from '../hooks/useRestoreFlow';
import { ProgressCard } from './ProgressCard';
import { RestorePreviewCard } from './RestorePreviewCard';
import { RestoreReportCard } from './RestoreReportCard';

/** Shows the furthest step that the restore has reached. */
export function RestoreStep(): ReactNode {
  const flow = useRestoreFlow();
  const { preview, restore } = flow;

  if (restore.status === 'finished') return <RestoreReportCard report={restore.result} />;
  if (restore.status === 'failed') {
    return (
      <StatusCard
        icon={CircleAlert}
        title={strings.restoreFailedTitle}
        message={getErrorMessage(restore.error)}
      >
        <Button label={commonStrings.retry} onPress={flow.startRestore} />
        <Button
          variant="secondary"
          label={backupStrings.chooseDirectory}
          onPress={flow.chooseDirectory}
        />
      </StatusCard>
    );
  }
  if (restore.status === 'running') {
    return (
      <ProgressCard
        icon={ArchiveRestore}
        title={strings.runningTitle}
        task={restore}
        onCancel={flow.cancelTasks}
      />
    );
  }
  if (preview.status === 'finished')
    return <RestorePreviewCard summary={preview.result.summary} flow={flow} />;
  if (preview.status === 'failed') {
    return (
      <StatusCard
        icon={CircleAlert}
        title={strings.readFailedTitle}
        message={`${getErrorMessage(preview.error)} ${strings.nothingChanged}`}
      >
        <Button label={backupStrings.chooseDirectory} onPress={flow.chooseDirectory} />
      </StatusCard>
    );
  }
  if (preview.status === 'running') {
    return (
      <ProgressCard
        icon={FolderSearch}
        title={strings.readingTitle}
        task={preview}
        onCancel={flow.cancelTasks}
      />
    );
  }
  return (
    <StatusCard icon={ArchiveRestore} title={strings.introTitle} message={strings.introMessage}>
      <Button label={strings.chooseDirectory} onPress={flow.chooseDirectory} />
    </StatusCard>
  );
}
