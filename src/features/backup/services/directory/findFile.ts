import { partition } from 'es-toolkit';

import type { ExternalEntry, ExternalStorage } from '../../externalStorage';
import type { BackupFile } from '../../types';

/** MD5 digests by name, size and modification time, so that an unchanged file is read only once. */
export type ChecksumCache = Record<string, string>;

/** Finds a file by its size and checksum. `fileName` only decides which is tried first. */
export async function findFile(
  storage: ExternalStorage,
  files: ExternalEntry[],
  expected: BackupFile,
  checksums: ChecksumCache = {},
): Promise<ExternalEntry | null> {
  for (const file of partition(files, ({ name }) => name === expected.fileName).flat()) {
    const { byteCount, modifiedAt } = await storage.getFileInfo(file.uri);
    if (byteCount !== expected.byteCount) continue;
    const key = [file.name, byteCount, modifiedAt].join('/');
    checksums[key] ??= await storage.getMd5(file.uri);
    if (checksums[key] === expected.md5) return file;
  }
  return null;
}
