import type { StoredPath } from '@/lib/services/fileStorage';
import type { Size } from '@/lib/services/imageCodec';
import type { PickedPhoto } from '@/lib/services/photoLibrary';
import type { Services } from '@/lib/services/types';
import { imageStrings } from '@/shared/strings/images';
import { UserFacingError } from '@/shared/utils/errors';

import type { EditedImage } from '../types';
import { NO_EDITS } from '../utils/imageEdits';
import { getOriginalPath } from '../utils/imagePaths';
import { getPixelCount } from '../utils/sizes';
import { measureImage } from './measureImage';
import { readImageHeader, type ImageHeader } from './readImageHeader';
import { commitFile, withTemporaryFile } from './temporaryFiles';

const MAX_MEGABYTES = 100;
const MAX_MEGAPIXELS = 250;
// Decoders identify a format by its content, so the extension of an unknown one does not matter.
const UNKNOWN_EXTENSION = 'img';
const DEVICE_DEPENDENT_EXTENSIONS = ['heic', 'avif', 'tiff'];

function assertByteCount(byteCount: number, fileName: string | null): void {
  if (byteCount <= MAX_MEGABYTES * 1e6) return;
  throw new UserFacingError(
    `byteCount is ${byteCount}; expected at most ${MAX_MEGABYTES} MB`,
    imageStrings.formatTooManyBytes(fileName, MAX_MEGABYTES),
  );
}

function assertPixelCount(size: Size, fileName: string | null): void {
  if (getPixelCount(size) <= MAX_MEGAPIXELS * 1e6) return;
  throw new UserFacingError(
    `size is ${size.width}×${size.height}; expected at most ${MAX_MEGAPIXELS} megapixels`,
    imageStrings.formatTooManyPixels(fileName, MAX_MEGAPIXELS),
  );
}

function getFailureMessage(header: ImageHeader | null, fileName: string | null): string {
  return header && DEVICE_DEPENDENT_EXTENSIONS.includes(header.extension)
    ? imageStrings.formatUnsupported(fileName, header.extension.toUpperCase())
    : imageStrings.formatUnreadable(fileName);
}

interface ImportSource extends PickedPhoto {
  /** Skips the test decode when the header is readable. */
  isTrusted: boolean;
}

async function describeOriginal(
  services: Services,
  path: StoredPath,
  { fileName, isTrusted }: ImportSource,
): Promise<EditedImage['original']> {
  const byteCount = (await services.files.getByteCount(path)) ?? 0;
  assertByteCount(byteCount, fileName);
  const header = await readImageHeader(services.files, path);
  if (header) assertPixelCount(header, fileName);

  const failureMessage = getFailureMessage(header, fileName);
  const { width, height } =
    header && isTrusted ? header : await measureImage(services, { path, failureMessage }, header);
  const md5 = await services.files.getMd5(path);
  return { extension: header?.extension ?? UNKNOWN_EXTENSION, byteCount, md5, width, height };
}

function importFile(services: Services, source: ImportSource): Promise<EditedImage> {
  return withTemporaryFile(services, async (temporaryPath) => {
    if (source.isTemporary) await services.files.moveFromUri(source.uri, temporaryPath);
    else await services.files.copyFromUri(source.uri, temporaryPath);

    const original = await describeOriginal(services, temporaryPath, source);
    const image = { id: services.createId(), original, edits: NO_EDITS };
    await commitFile(services, temporaryPath, getOriginalPath(image));
    return image;
  });
}

/**
 * Stores a photo's unchanged bytes as a new original. Rejects with a `UserFacingError` that names
 * the file, and stores nothing, when it is too large or does not decode.
 */
export function importImage(services: Services, photo: PickedPhoto): Promise<EditedImage> {
  return importFile(services, { ...photo, isTrusted: false });
}

/** Takes over a camera's temporary file without decoding it, so the next capture is not delayed. */
export function importCapturedImage(services: Services, uri: string): Promise<EditedImage> {
  return importFile(services, { uri, fileName: null, isTemporary: true, isTrusted: true });
}
