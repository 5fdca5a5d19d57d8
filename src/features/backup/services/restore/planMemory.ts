import { isEqual } from 'es-toolkit/predicate/isEqual';
import { mapKeys } from 'es-toolkit/object/mapKeys';
import { mapValues } from 'es-toolkit/object/mapValues';
import { omit } from 'es-toolkit/object/omit';

import { isTombstone } from '@/features/memories/records/isTombstone';
import { mergeRecords } from '@/features/memories/records/mergeRecords';
import type { ImageRecord, MemoryRecord } from '@/features/memories/records/types';

import { deriveId, mapTargetIds } from '../../utils/derivedIds';
import type { BackupMemory } from './readBackup';

/** One memory of a backup, under the ids that it has, or will have, on this device. */
export interface MemoryPlan extends BackupMemory {
  localRecord: MemoryRecord | undefined;
  /** True when the memory is restored only if the user asks for what was deleted. */
  isDeleted: boolean;
  /** The images of `record` that are restored only if the user asks for what was deleted. */
  deletedImageIds: string[];
}

type ImageCandidates = Record<string, { image: ImageRecord; wasDeleted: boolean }>;

function moveDeletedImages(
  candidates: ImageCandidates,
  isDeleted: (imageId: string) => boolean,
): ImageCandidates {
  const entries = [...mapTargetIds(Object.keys(candidates), isDeleted)].map(
    ([targetId, sourceId]) => {
      const { image, wasDeleted } = candidates[sourceId];
      return [targetId, { image, wasDeleted: wasDeleted || targetId !== sourceId }] as const;
    },
  );
  return Object.fromEntries(entries);
}

function mapImages(
  record: BackupMemory['record'],
  targetId: string,
  isDeleted: (imageId: string) => boolean,
): ImageCandidates {
  const candidates = moveDeletedImages(
    mapValues(record.images, (image) => ({ image, wasDeleted: false })),
    isDeleted,
  );
  if (targetId === record.id) return candidates;
  // Files are stored by image id, and those of the deleted memory may still await their purge.
  return moveDeletedImages(
    mapKeys(candidates, (_, imageId) => deriveId(targetId, imageId)),
    isDeleted,
  );
}

/** The plan holds no tombstone, so that applying it cannot delete anything. */
export function planMemory(
  { record, locations }: BackupMemory,
  targetId: string,
  localRecord: MemoryRecord | undefined,
  backupDeletedIds: Set<string>,
): MemoryPlan {
  const localImages = localRecord?.images ?? {};
  const candidates = mapImages(record, targetId, (imageId) =>
    imageId in localImages ? isTombstone(localImages[imageId]) : backupDeletedIds.has(imageId),
  );
  const images = mapValues(candidates, ({ image }, imageId) => {
    const localImage = localImages[imageId] ?? image;
    // An original never changes, so a different description of it is damage.
    return isTombstone(localImage) ? image : { ...image, original: localImage.original };
  });
  return {
    record: { ...record, id: targetId, images },
    locations,
    localRecord,
    isDeleted: targetId !== record.id && !localRecord,
    deletedImageIds: Object.keys(candidates).filter(
      (id) => candidates[id].wasDeleted && !(id in localImages),
    ),
  };
}

/** Leaves out what was deleted, unless `includeDeleted`. */
export function selectPlans(plans: MemoryPlan[], includeDeleted: boolean): MemoryPlan[] {
  if (includeDeleted) return plans;
  return plans
    .filter(({ isDeleted }) => !isDeleted)
    .map((plan) => ({
      ...plan,
      record: { ...plan.record, images: omit(plan.record.images, plan.deletedImageIds) },
    }));
}

export function isRecordUpdated(localRecord: MemoryRecord, record: MemoryRecord): boolean {
  return !isEqual(mergeRecords(localRecord, record), localRecord);
}
