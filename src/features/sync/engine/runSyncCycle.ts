import { purgeDeletedFiles } from '@/features/memories/records/purgeDeletedFiles';

import type { SyncStatus } from '../types';
import { readCloudAccount } from './cloudAccount';
import { downloadImages } from './downloadImages';
import { pullCloudRecords } from './pullCloudRecords';
import { pushLocalRecords } from './pushLocalRecords';
import { readCycleResult } from './readCycleResult';
import { requeueIfAccountChanged, requeueIfRepairIsDue } from './requeueArchive';
import { readSyncMetadata, updateSyncMetadata } from './syncMetadata';
import type { CycleContext, CycleResult, SyncCycle } from './types';

export type CycleWork = (cycle: SyncCycle) => Promise<CycleResult>;

export async function pullRecords(cycle: SyncCycle): Promise<CycleResult> {
  return readCycleResult(cycle, await pullCloudRecords(cycle));
}

export async function syncArchive(cycle: SyncCycle): Promise<CycleResult> {
  const { services } = cycle;
  const pullErrors = await pullCloudRecords(cycle);
  await requeueIfRepairIsDue(services);
  const pushErrors = await pushLocalRecords(cycle);
  await purgeDeletedFiles(services);
  await downloadImages(cycle);
  if (pushErrors.length > 0) throw pushErrors[0];

  const result = await readCycleResult(cycle, pullErrors);
  if (result.status.state !== 'upToDate') return result;
  const succeededAt = services.getCurrentTime();
  await updateSyncMetadata(services.database, { succeededAt });
  cycle.updateState({ succeededAt });
  // The user may have saved a change during that write.
  return readCycleResult(cycle, pullErrors);
}

/** Runs `work` against the current account, unless sync is off or unavailable. */
export async function runSyncCycle(context: CycleContext, work: CycleWork): Promise<CycleResult> {
  const { services, signal } = context;

  async function skipCycle(status: SyncStatus): Promise<CycleResult> {
    await purgeDeletedFiles(services);
    return { status, hasPendingWork: false };
  }

  const account = await readCloudAccount(services);
  if (account) await requeueIfAccountChanged(services, account);
  const { succeededAt, repairedAt } = await readSyncMetadata(services.database);
  context.updateState({ account, succeededAt: account && succeededAt });

  if (!services.settings.getState().syncEnabled) {
    // Turning sync on again then starts the weekly repair at once.
    if (repairedAt !== 0) await updateSyncMetadata(services.database, { repairedAt: 0 });
    return skipCycle({ state: 'off' });
  }
  if (!(await services.network.isOnline())) {
    return skipCycle({ state: 'unavailable', reason: 'offline' });
  }
  if (!account) return skipCycle({ state: 'unavailable', reason: 'noAccount' });

  const store = await services.createSyncStore(account, signal);
  const status = await store.getStatus();
  return status.state === 'unavailable' ? skipCycle(status) : work({ ...context, store });
}
