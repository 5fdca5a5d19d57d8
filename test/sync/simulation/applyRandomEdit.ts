import { deleteLabel } from '@/features/memories/services/deleteLabel';
import { deleteMemories } from '@/features/memories/services/deleteMemories';
import { getMemory } from '@/features/memories/services/getMemory';
import { listLabels } from '@/features/memories/services/listLabels';
import { listMemoryIds } from '@/features/memories/services/listMemoryIds';
import { mergeLabels } from '@/features/memories/services/mergeLabels';
import { renameLabel } from '@/features/memories/services/renameLabel';
import { updateDetails } from '@/features/memories/services/updateDetails';

import { addImage, addSyncableMemory, removeImage } from '../archiveActions';
import type { Device } from '../devices';
import type { Random } from './createRandom';

const NAMES = ['Ana', 'ana', 'Ben', 'Cal'];

/** Makes one change that a user could make on `device`. */
export async function applyRandomEdit(
  device: Device,
  { pickItem, createUuid }: Random,
): Promise<void> {
  const memory = await getMemory(device, pickItem(await listMemoryIds(device, {})) ?? '');
  const kind = pickItem(['person', 'tag', 'occasion']);
  const labels = (await listLabels(device, kind)).slice(0, 3);

  const edits = [
    () => addSyncableMemory(device, { title: createUuid(), senders: [pickItem(NAMES)] }, 2),
    () => addSyncableMemory(device, { title: createUuid(), occasion: 'Birthday' }),
  ];
  if (memory) {
    edits.push(
      () => updateDetails(device, memory.id, { title: createUuid() }),
      () => updateDetails(device, memory.id, { notes: createUuid() }),
      () => updateDetails(device, memory.id, { treasured: !memory.treasured }),
      () => updateDetails(device, memory.id, { tags: [pickItem(NAMES)] }),
      () => addImage(device, memory.id),
      () => deleteMemories(device, [memory.id]),
    );
  }
  if (memory?.images.length > 1) {
    edits.push(() => removeImage(device, memory.id, pickItem(memory.images).id));
  }
  if (labels.length > 0) {
    edits.push(
      () => renameLabel(device, kind, pickItem(labels).id, pickItem(NAMES)),
      () => mergeLabels(device, kind, pickItem(labels).id, pickItem(labels).id),
      () => deleteLabel(device, kind, pickItem(labels).id),
    );
  }
  await pickItem(edits)();
}
