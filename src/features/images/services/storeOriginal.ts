import type { StoredPath } from '@/lib/services/fileStorage';
import type { Services } from '@/lib/services/types';
import { imageStrings } from '@/shared/strings/images';
import { UserFacingError } from '@/shared/utils/errors';

import type { EditedImage } from '../types';
import { getOriginalPath } from '../utils/imagePaths';
import { commitFile, withTemporaryFile } from './temporaryFiles';

/** The bytes that were written are not those of the original. */
export class DamagedOriginalError extends UserFacingError {
  constructor(message: string) {
    super(message, imageStrings.originalDamaged);
  }
}

/** Stores an original that `writeFile` fetches from the cloud or a backup, once it is verified. */
export function storeOriginal(
  services: Services,
  image: Pick<EditedImage, 'id' | 'original'>,
  writeFile: (temporaryPath: StoredPath) => Promise<void>,
): Promise<void> {
  const { id, original } = image;
  return withTemporaryFile(services, async (temporaryPath) => {
    await writeFile(temporaryPath);
    const byteCount = await services.files.getByteCount(temporaryPath);
    if (byteCount !== original.byteCount) {
      throw new DamagedOriginalError(
        `byteCount of image ${id} is ${byteCount}; expected ${original.byteCount}`,
      );
    }
    const md5 = await services.files.getMd5(temporaryPath);
    if (md5 !== original.md5) {
      throw new DamagedOriginalError(`md5 of image ${id} is ${md5}; expected ${original.md5}`);
    }
    await commitFile(services, temporaryPath, getOriginalPath(image));
  });
}
