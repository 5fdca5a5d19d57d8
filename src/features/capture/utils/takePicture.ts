import { withTimeout } from 'es-toolkit/promise/withTimeout';
import type { CameraView } from 'expo-camera';

import { MIN_FREE_BYTE_COUNT } from '@/features/images/services/temporaryFiles';
import type { FileStorage } from '@/lib/services/fileStorage';
import { captureStrings } from '@/shared/strings/capture';
import { errorStrings } from '@/shared/strings/errors';
import { UserFacingError } from '@/shared/utils/errors';

// On Android, the promise of a camera that is not bound never settles.
const CAPTURE_TIMEOUT_MS = 15_000;
const JPEG_QUALITY = 0.92;

/** Returns the URI of a temporary file. */
export async function takePicture(camera: CameraView, files: FileStorage): Promise<string> {
  try {
    const picture = await withTimeout(
      () => camera.takePictureAsync({ quality: JPEG_QUALITY }),
      CAPTURE_TIMEOUT_MS,
    );
    // iOS resolves without a uri when it cannot write the file.
    if (!picture?.uri) throw new Error('takePictureAsync resolved without a uri');
    return picture.uri;
  } catch (cause) {
    const freeByteCount = await files.getFreeByteCount();
    const userMessage =
      freeByteCount < MIN_FREE_BYTE_COUNT ? errorStrings.diskFull : captureStrings.captureFailed;
    throw new UserFacingError(`Capture failed with freeByteCount ${freeByteCount}`, userMessage, {
      cause,
    });
  }
}
