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

function readLeadingBytes(file: File, maxByteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(Math.min(maxByteCount, file.size));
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

  async getMd5(path) {
    const { md5 } = getStoredFile(path);
    if (md5 === null) throw new Error(`Cannot read path "${path}"`);
    return md5;
  },

  getFreeByteCount: async () => Paths.availableDiskSpace,

  async listEntryNames(path) {
    const directory = new Directory(...resolveSegments(path));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  // Unlike list(), info() constructs no File for each entry.
  async getDirectoryInfo(path) {
    const { files, size } = new Directory(...resolveSegments(path)).info();
    return { fileNames: files ?? [], byteCount: size ?? 0 };
  },

  async readBytes(path, maxByteCount) {
    const file = getStoredFile(path);
    return maxByteCount === undefined ? file.bytes() : readLeadingBytes(file, maxByteCount);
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
