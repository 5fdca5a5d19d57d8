import type { Services } from '@/lib/services/types';

import { assertValidLabelName, readLabelRecords, readLiveLabel } from '../records/labelRecords';
import { updateFields } from '../records/updateFields';
import { updateRecords, writeArchive } from '../records/writeArchive';
import { findLabelsByName } from '../tables/labelQueries';
import type { LabelKind, LabelSummary } from '../types';
import { cleanName } from '../utils/labelNames';

type RenameResult = { status: 'renamed' } | { status: 'nameInUse'; existingLabel: LabelSummary };

/** Renames a label. When another has that name, it changes nothing and returns that label. */
export function renameLabel(
  services: Services,
  kind: LabelKind,
  id: string,
  name: string,
): Promise<RenameResult> {
  return writeArchive<RenameResult>(services, async (writer) => {
    const { transaction, now } = writer;
    assertValidLabelName(kind, name);
    const label = await readLiveLabel(transaction, kind, id);
    const [existingLabel] = await findLabelsByName(transaction, kind, [name], label.isExample);
    if (existingLabel && existingLabel.id !== label.id)
      return { status: 'nameInUse', existingLabel };

    await updateRecords(writer, await readLabelRecords(transaction, kind, label.id), (record) =>
      updateFields(record, { name: cleanName(name) }, now),
    );
    return { status: 'renamed' };
  });
}
