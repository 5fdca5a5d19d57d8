import { differenceBy } from 'es-toolkit/array/differenceBy';

import type { StoredPath } from '@/lib/services/fileStorage';

import type { ExternalEntry, ExternalStorage } from '../../externalStorage';
import type { BackupFile } from '../../types';
import { getUnusedFileName } from '../../utils/backupNames';
import { findFile, type ChecksumCache } from './findFile';
import { listEntries } from './listEntries';

/** A directory and its current files. Adding a file updates `files`. */
export interface OutputDirectory {
  uri: string;
  files: ExternalEntry[];
}

// Android does not return the URI of a copy, so the new file is found by listing again.
async function listNewFiles(
  storage: ExternalStorage,
  directory: OutputDirectory,
): Promise<ExternalEntry[]> {
  const { files } = await listEntries(storage, directory.uri);
  return differenceBy(files, directory.files, ({ uri }) => uri);
}

/** Keeps the file that `writeFile` resolves with. If it rejects, removes its partial file. */
async function addFile(
  storage: ExternalStorage,
  directory: OutputDirectory,
  writeFile: () => Promise<ExternalEntry>,
): Promise<void> {
  try {
    directory.files = [...directory.files, await writeFile()];
  } catch (error) {
    const newFiles = await listNewFiles(storage, directory);
    // Several new files mean another writer, and then none is known to be the partial one.
    if (newFiles.length === 1) await storage.deleteFile(newFiles[0].uri);
    throw error;
  }
}

/** Writes `text` under an unused name, and reads it back. */
export function addTextFile(
  storage: ExternalStorage,
  directory: OutputDirectory,
  preferredName: string,
  text: string,
): Promise<void> {
  const fileName = getUnusedFileName(
    preferredName,
    directory.files.map(({ name }) => name),
  );
  return addFile(storage, directory, async () => {
    await storage.writeText(directory.uri, fileName, text);
    for (const file of await listNewFiles(storage, directory)) {
      if ((await storage.readText(file.uri)) === text) return file;
    }
    throw new Error(`"${fileName}" differs from text when read back`);
  });
}

/** Copies `source` natively, and reads the copy back to compare its checksum with `expected`. */
export function addFileCopy(
  storage: ExternalStorage,
  directory: OutputDirectory & { checksums: ChecksumCache },
  source: StoredPath,
  expected: BackupFile,
): Promise<void> {
  return addFile(storage, directory, async () => {
    await storage.exportFile(source, directory.uri, expected.fileName);
    // iOS copies the modification time, so a cached checksum could stand in for this copy's.
    const newChecksums: ChecksumCache = {};
    const copy = await findFile(
      storage,
      await listNewFiles(storage, directory),
      expected,
      newChecksums,
    );
    if (!copy) throw new Error(`The copy of ${source} differs; expected md5 ${expected.md5}`);
    Object.assign(directory.checksums, newChecksums);
    return copy;
  });
}
