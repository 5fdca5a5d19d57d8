import { markLostOriginals } from '@/features/memories/records/markLostOriginals';
import { queueRecords } from '@/features/memories/records/syncQueue';
import type { Services } from '@/lib/services/types';

import type { CloudAccount } from '../types';
import { getAccountKey } from './cloudAccount';
import { readSyncMetadata, updateSyncMetadata } from './syncMetadata';
import { clearCursor, markAllShardsDirty } from './syncShards';

const REPAIR_INTERVAL_MS = 7 * 24 * 60 * 60_000;

/** Discards what is known about the cloud, so that everything is pulled and pushed again. */
export async function requeueArchive(services: Services): Promise<void> {
  await queueRecords(services);
  await services.database.runTransaction(async (transaction) => {
    await clearCursor(transaction);
    await updateSyncMetadata(transaction, {
      pushedSettingsUpdatedAt: 0,
      repairedAt: services.getCurrentTime(),
    });
  });
}

export async function requeueIfAccountChanged(
  services: Services,
  account: CloudAccount,
): Promise<void> {
  const accountKey = getAccountKey(account);
  if ((await readSyncMetadata(services.database)).accountKey === accountKey) return;
  await requeueArchive(services);
  await updateSyncMetadata(services.database, { accountKey, succeededAt: null });
}

/** Once a week, has the files that the cloud or this device has lost replaced from the other. */
export async function requeueIfRepairIsDue(services: Services): Promise<void> {
  const { database, getCurrentTime } = services;
  const { repairedAt } = await readSyncMetadata(database);
  if (Math.abs(getCurrentTime() - repairedAt) < REPAIR_INTERVAL_MS) return;
  await markLostOriginals(services);
  await markAllShardsDirty(database);
  await updateSyncMetadata(database, { repairedAt: getCurrentTime() });
}
