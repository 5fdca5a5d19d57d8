import FolderCheck from 'lucide-react-native/icons/folder-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Divider } from '@/shared/components/Divider';
import { ListRow } from '@/shared/components/ListRow';
import { StatusCard } from '@/shared/components/StatusCard';
import { Toggle } from '@/shared/components/Toggle';
import { backupStrings } from '@/shared/strings/backup';
import { commonStrings } from '@/shared/strings/common';
import { restoreStrings as strings } from '@/shared/strings/restore';

import type { RestoreFlow } from '../hooks/useRestoreFlow';
import type { RestoreSummary } from '../types';
import { ProblemList } from './ProblemList';

function CountRow({ title, count }: { title: string; count: number }): ReactNode {
  return count > 0 && <ListRow title={title} value={commonStrings.formatNumber(count)} />;
}

export function RestorePreviewCard({
  summary,
  flow,
}: {
  summary: RestoreSummary;
  flow: RestoreFlow;
}): ReactNode {
  const { newMemoryCount, updatedMemoryCount, labelCount, deletedMemoryCount, deletedImageCount } =
    summary;
  const hasChanges = newMemoryCount + updatedMemoryCount + labelCount > 0;
  const hasDeleted = deletedMemoryCount + deletedImageCount > 0;

  function getMessage(): string {
    if (hasChanges) return strings.formatFoundImages(summary.imageCount);
    if (hasDeleted) return strings.onlyDeletedMissing;
    return summary.problems.length > 0 ? strings.nothingReadableMissing : strings.nothingMissing;
  }

  return (
    <>
      <StatusCard
        icon={FolderCheck}
        title={strings.formatFound(summary.memoryCount)}
        message={getMessage()}
      >
        {hasDeleted && (
          <View>
            <Divider />
            <ListRow
              title={strings.includeDeleted}
              subtitle={strings.formatDeleted(deletedMemoryCount, deletedImageCount)}
              hasDivider={false}
              accessory={
                <Toggle
                  label={strings.includeDeleted}
                  value={flow.includeDeleted}
                  onValueChange={flow.setIncludeDeleted}
                />
              }
            />
          </View>
        )}
        {(hasChanges || hasDeleted) && (
          <Button
            label={strings.restore}
            disabled={!hasChanges && !flow.includeDeleted}
            onPress={flow.startRestore}
          />
        )}
        <Button
          variant="secondary"
          label={backupStrings.chooseDirectory}
          onPress={flow.chooseDirectory}
        />
      </StatusCard>
      <CountRow title={strings.newMemories} count={newMemoryCount} />
      <CountRow title={strings.updatedMemories} count={updatedMemoryCount} />
      <CountRow title={strings.unchangedMemories} count={summary.unchangedMemoryCount} />
      <CountRow title={strings.labels} count={labelCount} />
      <ProblemList problems={summary.problems} />
    </>
  );
}
