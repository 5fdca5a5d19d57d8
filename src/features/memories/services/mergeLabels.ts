import type { Services } from '@/lib/services/types';
import { memoryStrings } from '@/shared/strings/memories';
import { UserFacingError } from '@/shared/utils/errors';

import { readLabelRecords, readLiveLabel } from '../records/labelRecords';
import { updateFields } from '../records/updateFields';
import { updateRecords, writeArchive } from '../records/writeArchive';
import type { LabelKind } from '../types';

/** Moves every link of the label `sourceId` to `targetId`, and drops duplicate links. */
export function mergeLabels(
  services: Services,
  kind: LabelKind,
  sourceId: string,
  targetId: string,
): Promise<void> {
  return writeArchive(services, async (writer) => {
    const { transaction, now } = writer;
    const source = await readLiveLabel(transaction, kind, sourceId);
    const target = await readLiveLabel(transaction, kind, targetId);
    if (source.id === target.id) return;
    if (target.isExample && !source.isExample) {
      throw new UserFacingError(
        `targetId ${targetId} belongs to the example; expected one of the user's labels`,
        memoryStrings.formatExampleMergeTarget(target.name),
      );
    }
    await updateRecords(writer, await readLabelRecords(transaction, kind, source.id), (record) =>
      updateFields(record, { mergedIntoId: target.id }, now),
    );
  });
}
