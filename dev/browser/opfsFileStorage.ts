import { sumBy } from 'es-toolkit';

import type { FileStorage, StoredPath } from '@/lib/services/fileStorage';

import {
  computeMd5,
  defaultIfMissing,
  listEntries,
  moveEntry,
  readBlob,
  removeEntry,
  writeBlob,
} from './opfs';

async function copyFromUri(sourceUri: string, destination: StoredPath): Promise<void> {
  const response = await fetch(sourceUri);
  await writeBlob(destination, await response.blob());
}

export const opfsFileStorage: FileStorage = {
  getUri: async (path) => URL.createObjectURL(await readBlob(path)),
  getByteCount: (path) =>
    defaultIfMissing<number | null>(
      readBlob(path).then(({ size }) => size),
      null,
    ),
  getMd5: async (path) => computeMd5(await readBlob(path)),

  async getFreeByteCount() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  async getDirectoryInfo(directory) {
    const entries = await defaultIfMissing(listEntries(directory), []);
    const fileNames = entries.map(({ name }) => name);
    const byteCounts = await Promise.all(
      fileNames.map((name) => opfsFileStorage.getByteCount(`${directory}/${name}`)),
    );
    return { fileNames, byteCount: sumBy(byteCounts, (byteCount) => byteCount ?? 0) };
  },

  async readBytes(path, maxByteCount) {
    const blob = await readBlob(path);
    return new Uint8Array(await blob.slice(0, maxByteCount).arrayBuffer());
  },

  writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
  copyFromUri,

  async moveFromUri(sourceUri, destination) {
    await copyFromUri(sourceUri, destination);
    URL.revokeObjectURL(sourceUri);
  },

  moveFile: moveEntry,
  deleteFile: (path) => defaultIfMissing(removeEntry(path), undefined),
};
