import { randomUUID } from 'node:crypto';

import { getSnapshotName, LABEL_SHARD } from './cloudLayout';
import { readSnapshots } from './readSnapshots';
import { serializeSnapshot } from './snapshotFormat';

const COMPLETE_TEXT = serializeSnapshot([]);
const TRUNCATED_TEXT = COMPLETE_TEXT.slice(0, -2);

async function readTruncatedSnapshot(listedByteCount) {
  const drive = { readFile: async () => TRUNCATED_TEXT };
  const file = { name: getSnapshotName(LABEL_SHARD, randomUUID()), byteCount: listedByteCount };
  const [snapshot] = await readSnapshots(drive, LABEL_SHARD, [file]);
  return snapshot;
}

it('reports a body that is shorter than the listed file as a server error', async () => {
  const { error } = await readTruncatedSnapshot(COMPLETE_TEXT.length);

  expect(error.reason).toBe('serverError');
});

it('reports a file that is truncated on the server as corrupt', async () => {
  const { error } = await readTruncatedSnapshot(TRUNCATED_TEXT.length);

  expect(error.reason).toBe('corruptSnapshot');
});
