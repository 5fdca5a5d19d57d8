import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import type { ExternalEntry, ExternalStorage } from '../../externalStorage';
import type { CatalogRow } from '../catalog';
import { getFileVersion } from '../directory/findFile';
import { listBackupEntries } from '../directory/listEntries';

/** Returns text that changes when one of `files` is added, removed, renamed or modified. */
export async function getFingerprint(
  storage: ExternalStorage,
  files: ExternalEntry[],
): Promise<string> {
  const lines: string[] = [];
  for (const file of files) lines.push(getFileVersion(file, await storage.getFileInfo(file.uri)));
  return lines.sort().join('\n');
}

/** Opens no file. A directory that cannot be listed gives false, so that its backup reports why. */
export async function isDirectoryUnchanged(
  storage: ExternalStorage,
  row: CatalogRow | undefined,
): Promise<boolean> {
  if (!row?.fingerprint) return false;
  const [, fingerprint] = await attemptAsync(async () =>
    getFingerprint(storage, (await listBackupEntries(storage, row.directoryUri)).files),
  );
  return fingerprint === row.fingerprint;
}
