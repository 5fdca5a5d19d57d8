import { JSON_LIST } from '@/features/memories/tables/sql';
import type { Services } from '@/lib/services/types';

export interface ProtectionCounts {
  memoryCount: number;
  /** Memories that are new or changed since they were last backed up. */
  changedCount: number;
  /** Memories with an image that is in no verified backup. */
  notBackedUpCount: number;
  /** Memories that are neither backed up nor `synced`. */
  unprotectedCount: number;
}

const CATALOG_ROWS = 'SELECT 1 FROM backupCatalog catalog WHERE catalog.memoryId = records.id';

// Renaming, merging or deleting a label changes its memories, but not their revision.
// The catalog's lowest revision skips the labels of a restore, which sets no `archiveRevision`.
const RELABELED_MEMORY_IDS = `
  SELECT memory.id FROM records label
  CROSS JOIN labelReferences ON labelId = label.id
  CROSS JOIN memories ON memories.rowId = memoryRowId
  CROSS JOIN records memory ON memory.id = memories.id
  WHERE label.revision > memory.revision AND label.revision > max(
    (SELECT archiveRevision FROM backupState), (SELECT min(revision) FROM backupCatalog))`;

/** Counts among `memoryIds`, or the whole archive. The example is left out. */
export async function countUnprotectedMemories(
  { database }: Services,
  memoryIds?: string[],
): Promise<ProtectionCounts> {
  const [counts] = await database.query<ProtectionCounts>(
    `WITH states AS MATERIALIZED (
       SELECT syncState, CASE
         WHEN EXISTS (${CATALOG_ROWS} AND catalog.revision = records.revision)
           AND id NOT IN (${RELABELED_MEMORY_IDS}) THEN 'current'
         WHEN EXISTS (${CATALOG_ROWS} AND NOT EXISTS (
           SELECT 1 FROM images
           WHERE images.memoryId = catalog.memoryId AND NOT instr(verifiedImageIds, images.id)
         )) THEN 'outdated'
         ELSE 'none' END AS backup
       FROM records
       WHERE kind = 'memory' AND deletedAt IS NULL AND NOT isExample
         ${memoryIds ? `AND id IN ${JSON_LIST}` : ''}
     )
     SELECT count(*) AS memoryCount,
       count(*) FILTER (WHERE backup != 'current') AS changedCount,
       count(*) FILTER (WHERE backup = 'none') AS notBackedUpCount,
       count(*) FILTER (WHERE backup = 'none' AND syncState != 'synced') AS unprotectedCount
     FROM states`,
    memoryIds ? [JSON.stringify(memoryIds)] : [],
  );
  return counts;
}
