import { partition } from 'es-toolkit/array/partition';

import { applyRecords } from '@/features/memories/records/applyRecords';
import type { Services } from '@/lib/services/types';

import { LABEL_SHARD } from '../store/cloudLayout';
import type { PullPage, Shard } from '../store/types';
import { throwIfFatal } from '../SyncError';
import { mapConcurrently } from '../utils/mapConcurrently';
import { assertCloudIsKnown, markCloudKnown } from './cloudIdentity';
import { applySettingsRecord } from './settingsRecord';
import { readCursor, savePulledShard } from './syncShards';
import type { SyncCycle } from './types';

async function applyPage(services: Services, shard: Shard, page: PullPage): Promise<void> {
  for (const record of page.records) {
    if (record.kind === 'settings') await applySettingsRecord(services, record);
  }
  const archiveRecords = page.records.filter((record) => record.kind !== 'settings');
  await applyRecords(services, archiveRecords, {
    source: 'cloud',
    async onApplied(transaction) {
      await savePulledShard(transaction, shard, page.appliedNames);
      await markCloudKnown(transaction, archiveRecords);
    },
  });
}

/** Applies every new snapshot. Returns the errors of those that could not be applied. */
export async function pullCloudRecords(cycle: SyncCycle): Promise<unknown[]> {
  const { services, store } = cycle;
  const pull = await store.pullChanges(await readCursor(services.database));
  await assertCloudIsKnown(services, pull);
  cycle.reportConnected();
  const errors: unknown[] = [];

  async function pullShard(shard: Shard): Promise<void> {
    try {
      const page = await pull.readPage(shard);
      await applyPage(services, shard, page);
      errors.push(...page.errors);
    } catch (error) {
      throwIfFatal(error);
      errors.push(error);
    }
  }

  // Labels go first, so that each memory's links and search entry are built once.
  for (const shards of partition(pull.changedShards, (shard) => shard === LABEL_SHARD)) {
    await mapConcurrently(shards, pullShard);
  }
  return errors;
}
