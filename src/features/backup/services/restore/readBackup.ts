import { isTombstone } from '@/features/memories/records/isTombstone';
import { mergeRecords } from '@/features/memories/records/mergeRecords';
import type { ImageRecord, LabelRecord, MemoryRecord } from '@/features/memories/records/types';
import { backupStrings } from '@/shared/strings/backup';
import { commonStrings } from '@/shared/strings/common';
import { UserFacingError } from '@/shared/utils/errors';

import type { ExternalEntry, ExternalStorage } from '../../externalStorage';
import type { BackupRoot, Problem, SharedRecord, TaskOptions } from '../../types';
import { CancelledError, throwIfCancelled } from '../../utils/cancellation';
import { groupMemoryDocuments } from '../../utils/groupMemoryDocuments';
import { createCatalogRow, type CatalogRow } from '../catalog';
import { findRoots } from '../directory/findRoots';
import { readIndexedMemoryCount } from '../directory/indexPage';
import { readDocuments } from '../directory/readDocuments';
import { walkBackup, type VisitedDirectory } from '../directory/walkBackup';

export interface BackupMemory {
  /** Every version merged, with each deleted image as it last was. */
  record: Omit<MemoryRecord, 'images'> & { images: Record<string, ImageRecord> };
  /** More than one where a directory, or the whole backup, was copied. */
  locations: { rootUri: string; row: CatalogRow }[];
}

export interface BackupContents {
  memories: Map<string, BackupMemory>;
  labels: Map<string, LabelRecord>;
  /** The ids of memories, images and labels that have a tombstone in the backup. */
  deletedIds: Set<string>;
  problems: Problem[];
}

function addSharedRecord({ labels, deletedIds }: BackupContents, record: SharedRecord): void {
  const other = labels.get(record.id);
  if (isTombstone(record)) deletedIds.add(record.id);
  else if (!other) labels.set(record.id, record);
  else if (other.kind === record.kind)
    labels.set(record.id, mergeRecords(other, record) as LabelRecord);
}

function addMemoryRecord({ memories, deletedIds }: BackupContents, version: MemoryRecord): void {
  const record: BackupMemory['record'] = { ...version, images: {} };
  for (const [imageId, image] of Object.entries(version.images)) {
    if (isTombstone(image)) deletedIds.add(imageId);
    else record.images[imageId] = image;
  }
  const memory = memories.get(record.id);
  if (memory) memory.record = mergeRecords(memory.record, record) as BackupMemory['record'];
  else memories.set(record.id, { record, locations: [] });
}

async function addDirectory(
  storage: ExternalStorage,
  contents: BackupContents,
  root: BackupRoot,
  directory: VisitedDirectory,
): Promise<void> {
  const { files, listedPath } = directory;
  const { documents, hasDamagedDocument } = await readDocuments(storage, files, listedPath);
  for (const document of documents) {
    if (document.kind === 'marker') continue;
    const sharedRecords = document.kind === 'memory' ? document.labels : document.records;
    for (const record of sharedRecords) addSharedRecord(contents, record);
    if (document.kind === 'memory') addMemoryRecord(contents, document.record);
  }
  const rows = groupMemoryDocuments(documents).map((versions) =>
    createCatalogRow(root, directory, versions),
  );
  for (const row of rows)
    contents.memories.get(row.memoryId)?.locations.push({ rootUri: root.uri, row });

  if (hasDamagedDocument) {
    contents.problems.push({
      name: rows.at(0)?.indexEntry?.details.title ?? listedPath,
      reason: 'damagedDocument',
    });
  } else if (documents.length === 0 && files.length > 0 && directory.directories.length === 0) {
    contents.problems.push({ name: listedPath, reason: 'missingDocument' });
  }
}

/** A partly copied backup can lack whole directories, which no remaining document mentions. */
async function findMissingDirectories(
  storage: ExternalStorage,
  roots: BackupRoot[],
  { memories, problems }: BackupContents,
): Promise<Problem[]> {
  const indexedCounts = await Promise.all(
    roots.map((root) => readIndexedMemoryCount(storage, root)),
  );
  const missingCount = Math.max(...indexedCounts) - memories.size - problems.length;
  if (missingCount <= 0) return [];
  return [{ name: commonStrings.formatMemoryCount(missingCount), reason: 'missingDirectories' }];
}

async function readContents(
  storage: ExternalStorage,
  directory: ExternalEntry,
  { signal, onProgress }: TaskOptions,
): Promise<BackupContents> {
  const roots = await findRoots(storage, directory);
  if (roots.length === 0) {
    throw new UserFacingError(
      `directory ${directory.uri} holds no backup`,
      backupStrings.errors.notABackup,
    );
  }
  const contents: BackupContents = {
    memories: new Map(),
    labels: new Map(),
    deletedIds: new Set(),
    problems: [],
  };
  for (const root of roots) {
    await walkBackup(storage, root.uri, {
      async visitDirectory(visited) {
        throwIfCancelled(signal);
        await addDirectory(storage, contents, root, visited);
        onProgress?.({ completedCount: contents.memories.size, totalCount: null });
      },
    });
  }
  contents.problems.push(...(await findMissingDirectories(storage, roots, contents)));
  return contents;
}

/** Reads and validates every document of the backups that `directory` is or contains. */
export async function readBackup(
  storage: ExternalStorage,
  directory: ExternalEntry,
  options: TaskOptions = {},
): Promise<BackupContents> {
  try {
    return await readContents(storage, directory, options);
  } catch (error) {
    if (error instanceof CancelledError || error instanceof UserFacingError) throw error;
    throw new UserFacingError(
      `Cannot read directory ${directory.uri}`,
      backupStrings.errors.cannotRead,
      { cause: error },
    );
  }
}
