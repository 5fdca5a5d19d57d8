import { chunk } from 'es-toolkit/array/chunk';
import { delay } from 'es-toolkit/promise/delay';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { partition } from 'es-toolkit/array/partition';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getOriginalPath } from '@/features/images/utils/imagePaths';
import { mergeRecords } from '@/features/memories/records/mergeRecords';
import { readMemoryRecords, readRecords } from '@/features/memories/records/readRecords';
import type { LabelRecord } from '@/features/memories/records/types';
import type { Services } from '@/lib/services/types';

import type { Problem, RestoreSummary } from '../../types';
import { mapTargetIds } from '../../utils/derivedIds';
import { isRecordUpdated, planMemory, selectPlans, type MemoryPlan } from './planMemory';
import type { BackupContents } from './readBackup';

const RECORDS_PER_QUERY = 200;

interface RestorePlan {
  memories: MemoryPlan[];
  /** The people, tags and occasions that are new or newer. */
  labels: LabelRecord[];
  /** The images whose originals are not on this device. */
  absentImageIds: Set<string>;
  problems: Problem[];
}

interface LocalRecordRow {
  id: string;
  kind: string;
  deletedAt: number | null;
  isExample: number;
}

interface LocalIds {
  recordsById: Map<string, LocalRecordRow>;
  memoryIdsByImage: Map<string, string>;
}

async function readLocalIds({ database }: Services): Promise<LocalIds> {
  const records = await database.query<LocalRecordRow>(
    'SELECT id, kind, deletedAt, isExample FROM records',
  );
  const images = await database.query<{ id: string; memoryId: string }>(
    'SELECT id, memoryId FROM images UNION ALL SELECT id, memoryId FROM deletedImages',
  );
  return {
    recordsById: new Map(records.map((row) => [row.id, row])),
    memoryIdsByImage: new Map(images.map(({ id, memoryId }) => [id, memoryId])),
  };
}

/** Reserves the ids of `plan`. One that is in use elsewhere could replace another memory's file. */
function claimIds({ record }: MemoryPlan, { recordsById, memoryIdsByImage }: LocalIds): boolean {
  const local = recordsById.get(record.id);
  const imageIds = Object.keys(record.images);
  if (local && (local.kind !== 'memory' || local.isExample)) return false;
  if (imageIds.some((id) => (memoryIdsByImage.get(id) ?? record.id) !== record.id)) return false;
  for (const id of imageIds) memoryIdsByImage.set(id, record.id);
  return true;
}

async function planMemories(
  services: Services,
  contents: BackupContents,
  { recordsById }: LocalIds,
): Promise<MemoryPlan[]> {
  const sourceIdsByTarget = mapTargetIds([...contents.memories.keys()], (id) => {
    const local = recordsById.get(id);
    return local ? local.deletedAt !== null : contents.deletedIds.has(id);
  });
  const plans: MemoryPlan[] = [];
  for (const page of chunk([...sourceIdsByTarget], RECORDS_PER_QUERY)) {
    const storedRecords = await readMemoryRecords(
      services.database,
      page.map(([targetId]) => targetId),
    );
    const localRecords = new Map(storedRecords.map(({ record }) => [record.id, record]));
    for (const [targetId, sourceId] of page) {
      const memory = contents.memories.get(sourceId);
      if (memory)
        plans.push(planMemory(memory, targetId, localRecords.get(targetId), contents.deletedIds));
    }
  }
  return plans;
}

async function planLabels(
  { database }: Services,
  { labels, memories, deletedIds }: BackupContents,
): Promise<LabelRecord[]> {
  const storedRecords = await readRecords(database, [...labels.keys()]);
  const localRecords = new Map(storedRecords.map(({ record }) => [record.id, record]));
  return [...labels.values()].filter((label) => {
    if (deletedIds.has(label.id) || memories.has(label.id)) return false;
    const local = localRecords.get(label.id);
    return !local || (local.kind === label.kind && !isEqual(mergeRecords(local, label), local));
  });
}

async function findAbsentImageIds({ files }: Services, plans: MemoryPlan[]): Promise<Set<string>> {
  const imageIds = new Set<string>();
  for (const [index, { record, localRecord }] of plans.entries()) {
    // File checks are synchronous on a phone, so this yields to the event loop between pages.
    if (index % RECORDS_PER_QUERY === 0) await delay(0);
    for (const [id, { original }] of Object.entries(record.images)) {
      const isPresent =
        localRecord?.images[id] &&
        (await files.getByteCount(getOriginalPath({ id, original }))) === original.byteCount;
      if (!isPresent) imageIds.add(id);
    }
  }
  return imageIds;
}

/** Compares a backup with the archive. It changes nothing. */
export async function planRestore(
  services: Services,
  contents: BackupContents,
): Promise<RestorePlan> {
  const localIds = await readLocalIds(services);
  const [memories, conflicts] = partition(
    await planMemories(services, contents, localIds),
    (plan) => claimIds(plan, localIds),
  );
  return {
    memories,
    labels: await planLabels(services, contents),
    absentImageIds: await findAbsentImageIds(services, memories),
    problems: [
      ...contents.problems,
      ...conflicts.map(({ record }): Problem => ({
        name: record.fields.title.value,
        reason: 'damagedDocument',
      })),
    ],
  };
}

/** Lists the memories that a restore adds or changes. */
export function listPendingMemories(
  { memories, absentImageIds }: RestorePlan,
  includeDeleted: boolean,
): MemoryPlan[] {
  return selectPlans(memories, includeDeleted).filter(
    ({ record, localRecord }) =>
      !localRecord ||
      isRecordUpdated(localRecord, record) ||
      Object.keys(record.images).some((id) => absentImageIds.has(id)),
  );
}

export function summarizePlan(plan: RestorePlan): RestoreSummary {
  const memories = selectPlans(plan.memories, false);
  const [updated, added] = partition(
    listPendingMemories(plan, false),
    ({ localRecord }) => localRecord !== undefined,
  );
  return {
    memoryCount: plan.memories.length,
    imageCount: sumBy(plan.memories, ({ record }) => Object.keys(record.images).length),
    newMemoryCount: added.length,
    updatedMemoryCount: updated.length,
    unchangedMemoryCount: memories.length - added.length - updated.length,
    labelCount: plan.labels.length,
    deletedMemoryCount: plan.memories.length - memories.length,
    deletedImageCount: sumBy(memories, ({ deletedImageIds }) => deletedImageIds.length),
    problems: plan.problems,
  };
}
