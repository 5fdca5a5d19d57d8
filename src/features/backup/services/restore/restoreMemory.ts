import { isEqual } from 'es-toolkit/predicate/isEqual';
import { omit } from 'es-toolkit/object/omit';

import { ensureRenderedCopy } from '@/features/images/services/ensureImageFile';
import { applyRecords } from '@/features/memories/records/applyRecords';
import { readMemoryRecords } from '@/features/memories/records/readRecords';
import { listLiveImages } from '@/features/memories/records/recordImages';
import { getMemory } from '@/features/memories/services/getMemory';
import type { SqlExecutor } from '@/lib/database/types';

import type { ServicesWithBackup } from '../../types';
import { saveCatalogRows } from '../catalog';
import { isRecordUpdated, type MemoryPlan } from './planMemory';
import { restoreOriginal } from './restoreOriginal';

interface MemoryResult {
  isChanged: boolean;
  /** False when the backup lacks one of the originals that this device lacks. */
  isComplete: boolean;
}

/** A memory that came whole from a backup has a verified copy there. */
async function markBackedUp(
  transaction: SqlExecutor,
  { record, locations }: MemoryPlan,
): Promise<void> {
  const [{ rootUri, row }] = locations;
  const stored = (await readMemoryRecords(transaction, [row.memoryId])).at(0);
  if (!stored || !isEqual(stored.record, record)) return;
  await saveCatalogRows(transaction, rootUri, [
    { ...row, revision: stored.revision, verifiedImageIds: Object.keys(record.images).join() },
  ]);
}

async function renderImages(services: ServicesWithBackup, memoryId: string): Promise<void> {
  const images = (await getMemory(services, memoryId))?.images ?? [];
  for (const image of images.filter(({ hasOriginal }) => hasOriginal)) {
    // The original is safe, and a screen that shows the image renders it again or reports why not.
    await ensureRenderedCopy(services, image).catch((error: unknown) =>
      console.warn(`Cannot render image ${image.id}`, error),
    );
  }
}

/**
 * Stores the absent originals, then commits the record, so that no row refers to a missing file.
 * A new image without its original is left out, and a later restore can still add it.
 */
export async function restoreMemory(
  services: ServicesWithBackup,
  plan: MemoryPlan,
  absentImageIds: Set<string>,
): Promise<MemoryResult> {
  const { localRecord, locations } = plan;
  const presentImageIds: string[] = [];
  const lostImageIds: string[] = [];
  for (const image of listLiveImages(plan.record).filter(({ id }) => absentImageIds.has(id))) {
    const isRestored = await restoreOriginal(services, locations, image);
    (isRestored ? presentImageIds : lostImageIds).push(image.id);
  }

  const record = { ...plan.record, images: omit(plan.record.images, lostImageIds) };
  await applyRecords(services, [record], {
    source: 'backup',
    presentImageIds,
    onApplied: localRecord ? undefined : (transaction) => markBackedUp(transaction, plan),
  });
  await renderImages(services, record.id);
  return {
    isChanged: !localRecord || presentImageIds.length > 0 || isRecordUpdated(localRecord, record),
    isComplete: lostImageIds.length === 0,
  };
}
