import { storeOriginal } from '@/features/images/services/storeOriginal';
import type { MemoryImage } from '@/features/memories/types';
import { isDiskFullError } from '@/shared/utils/errors';

import type { ServicesWithBackup } from '../../types';
import { getOriginalFileName } from '../../utils/backupNames';
import { openRoot } from '../directory/openRoot';
import { findFile } from '../directory/findFile';
import { listEntries } from '../directory/listEntries';
import type { BackupMemory } from './readBackup';

async function copyOriginal(
  services: ServicesWithBackup,
  directoryUri: string,
  image: MemoryImage,
): Promise<boolean> {
  const { externalStorage } = services;
  const { files } = await listEntries(externalStorage, directoryUri);
  const file = await findFile(externalStorage, files, {
    ...image.original,
    fileName: getOriginalFileName(image),
  });
  if (!file) return false;
  await storeOriginal(services, image, (temporaryPath) =>
    externalStorage.importFile(file.uri, temporaryPath),
  );
  return true;
}

/**
 * Stores the original of `image` from the first of `locations` that has it intact, and resolves
 * with false if none does. Rejects when this device is full or the backup is disconnected.
 */
export async function restoreOriginal(
  services: ServicesWithBackup,
  locations: BackupMemory['locations'],
  image: MemoryImage,
): Promise<boolean> {
  for (const { rootUri, row } of locations) {
    try {
      if (await copyOriginal(services, row.directoryUri, image)) return true;
    } catch (error) {
      if (isDiskFullError(error)) throw error;
      await openRoot(services.externalStorage, rootUri);
      console.warn(`Cannot copy image ${image.id} from "${row.relativePath}"`, error);
    }
  }
  return false;
}
