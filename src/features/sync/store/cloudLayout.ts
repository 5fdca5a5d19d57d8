import { range } from 'es-toolkit/math/range';

import { idSchema } from '@/features/images/schema';

import type { SyncRecord } from '../types';
import type { Shard, SyncFile } from './types';

export const RECORDS_DIRECTORY = 'records';
export const LABEL_SHARD = 'labels';

const MEMORY_SHARD_COUNT = 64;
/** A memory's shard is given by the first byte of its id. */
const PREFIXES_PER_SHARD = 256 / MEMORY_SHARD_COUNT;
const MEMORY_SHARDS = range(MEMORY_SHARD_COUNT).map((index) => String(index).padStart(2, '0'));

export const SHARDS: Shard[] = [LABEL_SHARD, ...MEMORY_SHARDS];

const SNAPSHOT_NAME_PATTERN = /^(\w+)\.[0-9a-f-]{36}\.json$/;

function getMemoryShard(memoryId: string): Shard {
  return MEMORY_SHARDS[Math.floor(parseInt(memoryId.slice(0, 2), 16) / PREFIXES_PER_SHARD)];
}

export function getShard({ kind, id }: Pick<SyncRecord, 'kind' | 'id'>): Shard {
  return kind === 'memory' ? getMemoryShard(id) : LABEL_SHARD;
}

/** Returns bounds between which every memory id of `shard` sorts. */
export function getMemoryIdRange(shard: Shard): [string, string] {
  const formatPrefix = (offset: number): string =>
    (Number(shard) * PREFIXES_PER_SHARD + offset).toString(16).padStart(2, '0');
  return [formatPrefix(0), `${formatPrefix(PREFIXES_PER_SHARD - 1)}g`];
}

export function getSnapshotName(shard: Shard, uniqueId: string): string {
  return `${shard}.${uniqueId}.json`;
}

export function isSnapshotOfShard(name: string, shard: Shard): boolean {
  return SNAPSHOT_NAME_PATTERN.exec(name)?.[1] === shard;
}

export function getSnapshotPath(name: string): string {
  return `${RECORDS_DIRECTORY}/${name}`;
}

export function getImageDirectory(shard: Shard): string {
  return `images/${shard}`;
}

export function getImageName({ memoryId, imageId }: SyncFile): string {
  return `${idSchema.parse(memoryId)}.${idSchema.parse(imageId)}`;
}

export function getImagePath(file: SyncFile): string {
  return `${getImageDirectory(getMemoryShard(file.memoryId))}/${getImageName(file)}`;
}

/** Returns null for a name that the app did not write. */
export function parseImageName(name: string): { memoryId: string; imageId: string } | null {
  const match = /^([0-9a-f-]{36})\.([0-9a-f-]{36})$/.exec(name);
  return match && { memoryId: match[1], imageId: match[2] };
}
