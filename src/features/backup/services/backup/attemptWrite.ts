import { isDiskFullError, UserFacingError } from '@/shared/utils/errors';

import type { ExternalStorage } from '../../externalStorage';
import type { BackupRoot } from '../../types';
import { CancelledError } from '../../utils/cancellation';
import { openRoot } from '../directory/openRoot';

/**
 * Resolves with false when `write` fails but the backup can go on. Rejects when every later write
 * would fail too, or the backup must not be written to.
 */
export async function attemptWrite(
  storage: ExternalStorage,
  root: BackupRoot,
  write: () => Promise<void>,
): Promise<boolean> {
  try {
    await write();
    return true;
  } catch (error) {
    if (
      error instanceof CancelledError ||
      error instanceof UserFacingError ||
      isDiskFullError(error)
    )
      throw error;
    await openRoot(storage, root.uri);
    console.warn(`A write to rootUri ${root.uri} failed`, error);
    return false;
  }
}
