import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStorage, StoredPath } from '@/lib/services/fileStorage';

// Each read of these getters constructs a Directory, which parses a URL in JavaScript.
const CACHE_URI = Paths.cache.uri;
const DOCUMENT_URI = Paths.document.uri;

function resolveSegments(path: StoredPath): string[] {
  const [rootName, ...segments] = path.split('/');
  return [rootName === 'cache' ? CACHE_URI : DOCUMENT_URI, ...segments];
}

export function getStoredFile(path: StoredPath): File {
  return new File(...resolveSegments(path));
}

/** Returns the file at `path` after creating its parent directories. */
export function prepareDestination(path: StoredPath): File {
  const file = getStoredFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function getFileMd5({ md5, uri }: File): string {
  if (md5 === null) throw new Error(`Cannot read the file at uri ${uri}`);
  return md5;
}

export function readFirstBytes(file: File, maxByteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(maxByteCount);
  } finally {
    handle.close();
  }
}

export const fileStorage: FileStorage = {
  getUri: async (path) => getStoredFile(path).uri,

  async getByteCount(path) {
    const file = getStoredFile(path);
    return file.exists ? file.size : null;
  },

  getMd5: async (path) => getFileMd5(getStoredFile(path)),

  getFreeByteCount: async () => Paths.availableDiskSpace,

  // Unlike list(), info() constructs no File for each entry.
  async getDirectoryInfo(path) {
    const { files, size } = new Directory(...resolveSegments(path)).info();
    return { fileNames: files ?? [], byteCount: size ?? 0 };
  },

  async readBytes(path, maxByteCount) {
    const file = getStoredFile(path);
    if (maxByteCount === undefined) return file.bytes();
    return readFirstBytes(file, Math.min(maxByteCount, file.size));
  },

  async writeBytes(path, bytes) {
    const file = prepareDestination(path);
    file.write(bytes);
    // Android does not report the short write of a full disk.
    if (file.size !== bytes.length) {
      throw new Error(`ENOSPC: "${path}" holds ${file.size} bytes; expected ${bytes.length}`);
    }
  },

  async copyFromUri(sourceUri, destination) {
    await new File(sourceUri).copy(prepareDestination(destination), { overwrite: true });
  },

  async moveFromUri(sourceUri, destination) {
    await new File(sourceUri).move(prepareDestination(destination), { overwrite: true });
  },

  async moveFile(source, destination) {
    await getStoredFile(source).move(prepareDestination(destination), { overwrite: true });
  },

  async deleteFile(path) {
    const file = getStoredFile(path);
    if (file.exists) file.delete();
  },
};
