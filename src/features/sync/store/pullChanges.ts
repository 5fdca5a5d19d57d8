import { difference } from 'es-toolkit/array/difference';
import { intersection } from 'es-toolkit/array/intersection';
import { xor } from 'es-toolkit/array/xor';

import type { CloudDrive } from '../drive/types';
import { isSnapshotOfShard, RECORDS_DIRECTORY, SHARDS } from './cloudLayout';
import { readSnapshots } from './readSnapshots';
import type { PullPage, PullResult, Shard, ShardCursor, SyncCursor } from './types';

const EMPTY_SHARD_CURSOR: ShardCursor = { appliedNames: [], keptName: null };

export async function pullChanges(drive: CloudDrive, cursor: SyncCursor): Promise<PullResult> {
  const files = await drive.listFiles(RECORDS_DIRECTORY);
  const names = files.map(({ name }) => name);
  const listShardNames = (shard: Shard): string[] =>
    names.filter((name) => isSnapshotOfShard(name, shard));

  function hasShardChanged(shard: Shard): boolean {
    const { appliedNames, keptName } = cursor[shard] ?? EMPTY_SHARD_CURSOR;
    const isKeptSnapshotMissing = keptName !== null && !names.includes(keptName);
    return isKeptSnapshotMissing || xor(listShardNames(shard), appliedNames).length > 0;
  }

  function hasKnownSnapshot(shard: Shard): boolean {
    const { appliedNames, keptName } = cursor[shard] ?? EMPTY_SHARD_CURSOR;
    return intersection([...appliedNames, keptName], names).length > 0;
  }

  async function readPage(shard: Shard): Promise<PullPage> {
    const newFiles = files.filter(({ name }) => !cursor[shard]?.appliedNames.includes(name));
    const snapshots = await readSnapshots(drive, shard, newFiles);
    const unreadSnapshots = snapshots.filter(({ error }) => error !== null);
    const unreadNames = unreadSnapshots.map(({ name }) => name);
    return {
      records: snapshots.flatMap(({ records }) => records),
      appliedNames: difference(listShardNames(shard), unreadNames),
      errors: unreadSnapshots.map(({ error }) => error),
    };
  }

  return {
    changedShards: SHARDS.filter(hasShardChanged),
    hasKnownSnapshot: SHARDS.some(hasKnownSnapshot),
    readPage,
  };
}
