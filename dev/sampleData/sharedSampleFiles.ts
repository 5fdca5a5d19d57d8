import { NO_EDITS } from '@/features/images/utils/imageEdits';
import { getThumbnailPath, ORIGINALS_DIRECTORY } from '@/features/images/utils/imagePaths';
import type { FileStorage, StoredPath } from '@/lib/services/fileStorage';

// The images of a generated archive share one copy of each sample file. The id of such an image
// has UUID version 0, followed by the index of its file.
const SHARED_IMAGE_ID_PATTERN = /[0-9a-f]{8}-[0-9a-f]{4}-0000-(\d{4})-[0-9a-f]{12}/;

export function createSharedImageId(randomId: string, fileIndex: number): string {
  return `${randomId.slice(0, 14)}0000-${String(fileIndex).padStart(4, '0')}${randomId.slice(23)}`;
}

export function getSharedFilePath(fileIndex: number): StoredPath {
  return `documents/samples/${fileIndex}.jpg`;
}

function resolvePath(path: StoredPath): StoredPath {
  const match = SHARED_IMAGE_ID_PATTERN.exec(path);
  if (!match) return path;
  const [id, fileIndex] = match;
  const isShared =
    path.startsWith(ORIGINALS_DIRECTORY) || path === getThumbnailPath({ id, edits: NO_EDITS });
  return isShared ? getSharedFilePath(Number(fileIndex)) : path;
}

/** Serves the originals and unedited thumbnails of generated images from the shared files. */
export function serveSharedSampleFiles(files: FileStorage): FileStorage {
  return {
    ...files,
    getUri: (path) => files.getUri(resolvePath(path)),
    getByteCount: (path) => files.getByteCount(resolvePath(path)),
    getMd5: (path) => files.getMd5(resolvePath(path)),
    readBytes: (path, maxByteCount) => files.readBytes(resolvePath(path), maxByteCount),
  };
}
