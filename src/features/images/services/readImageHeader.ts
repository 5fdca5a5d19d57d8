import { attempt } from 'es-toolkit/util/attempt';
import { imageSize } from 'image-size';

import type { FileStorage, StoredPath } from '@/lib/services/fileStorage';
import type { Size } from '@/lib/services/imageCodec';

import { getPixelCount, rotateSize } from '../utils/sizes';

// The size usually follows a few kilobytes of metadata, but ICC profiles and depth maps come first.
const PREFIX_BYTE_COUNTS = [128 * 1024, 16 * 1024 * 1024];
const FIRST_TRANSPOSED_ORIENTATION = 5;

const EXTENSIONS_BY_TYPE: Partial<Record<string, string>> = {
  jpg: 'jpg',
  png: 'png',
  gif: 'gif',
  webp: 'webp',
  bmp: 'bmp',
  tiff: 'tiff',
  avif: 'avif',
  heic: 'heic',
  heix: 'heic',
  mif1: 'heic',
};

export interface ImageHeader extends Size {
  extension: string;
}

/**
 * Returns the format and the EXIF-corrected size without decoding. Null means only that the header
 * is unknown: the device may still decode the file.
 */
export async function readImageHeader(
  files: FileStorage,
  path: StoredPath,
): Promise<ImageHeader | null> {
  for (const byteCount of PREFIX_BYTE_COUNTS) {
    const bytes = await files.readBytes(path, byteCount);
    const [, header] = attempt(() => imageSize(bytes));
    const extension = header?.type && EXTENSIONS_BY_TYPE[header.type];
    if (extension && getPixelCount(header) > 0) {
      const isTransposed = (header.orientation ?? 1) >= FIRST_TRANSPOSED_ORIENTATION;
      return { extension, ...rotateSize(header, isTransposed ? 90 : 0) };
    }
  }
  return null;
}
