import { v5 as createNameBasedId } from 'uuid';

// Part of the backup format: with another value, a second restore would add duplicates.
const ID_NAMESPACE = '6f1d3c1e-52b7-4b0a-9a57-0d8c2f6e41a9';

/** A tombstone is permanent, so what is brought back gets an id that every device derives alike. */
export function deriveId(...sourceIds: string[]): string {
  return createNameBasedId(sourceIds.join('/'), ID_NAMESPACE);
}

/**
 * Derives each id until it is no longer deleted, and maps that target id to its source id. Of
 * several ids with one target, the last one derived holds the latest content and is the source.
 */
export function mapTargetIds(
  sourceIds: string[],
  isDeleted: (id: string) => boolean,
): Map<string, string> {
  const sourceIdSet = new Set(sourceIds);
  const sourceIdsByTarget = new Map<string, string>();
  for (const id of sourceIds) {
    let sourceId = id;
    let targetId = id;
    while (isDeleted(targetId)) {
      targetId = deriveId(targetId);
      if (sourceIdSet.has(targetId)) sourceId = targetId;
    }
    sourceIdsByTarget.set(targetId, sourceId);
  }
  return sourceIdsByTarget;
}
