import { partition } from 'es-toolkit/array/partition';

import type { ExternalEntry, ExternalFileInfo, ExternalStorage } from '../../externalStorage';
import type { BackupFile } from '../../types';

/** MD5 digests by `getFileVersion`, so that an unchanged file is read only once. */
export type ChecksumCache = Record<string, string>;

export function getFileVersion({ name }: ExternalEntry, info: ExternalFileInfo): string {
  return [name, info.byteCount, info.modifiedAt].join('/');
}

/** Finds a file by its size and checksum. `fileName` only decides which is tried first. */
export async function findFile(
  storage: ExternalStorage,
  files: ExternalEntry[],
  expected: BackupFile,
  checksums: ChecksumCache = {},
): Promise<ExternalEntry | null> {
  for (const file of partition(files, ({ name }) => name === expected.fileName).flat()) {
    const info = await storage.getFileInfo(file.uri);
    if (info.byteCount !== expected.byteCount) continue;
    const key = getFileVersion(file, info);
    checksums[key] ??= await storage.getMd5(file.uri);
    if (checksums[key] === expected.md5) return file;
  }
  return null;
}
