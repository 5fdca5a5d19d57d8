import type { Services } from '@/lib/services/types';

import { assertValidLabelName, findOrCreateLabels, readLiveLabel } from '../records/labelRecords';
import { writeArchive } from '../records/writeArchive';
import type { LabelKind, LabelSummary } from '../types';

/** Creates a label, or returns the one that already has this name. */
export function createLabel(
  services: Services,
  kind: LabelKind,
  name: string,
): Promise<LabelSummary> {
  return writeArchive(services, async (writer) => {
    assertValidLabelName(kind, name);
    const [id] = await findOrCreateLabels(writer, kind, [name], false);
    return readLiveLabel(writer.transaction, kind, id);
  });
}
