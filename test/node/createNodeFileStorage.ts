import { sumBy } from 'es-toolkit';
import { createHash } from 'node:crypto';
import { createReadStream, existsSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStorage } from '@/lib/services/fileStorage';

export function createNodeFileStorage(rootDirectory: string): FileStorage {
  const resolvePath = (path: string): string => join(rootDirectory, path);

  async function prepareDestination(path: string): Promise<string> {
    await fs.mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  function getByteCount(path: string): number | null {
    return statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null;
  }

  return {
    getUri: async (path) => pathToFileURL(resolvePath(path)).href,
    getByteCount: async (path) => getByteCount(path),
    getMd5: async (path) =>
      createHash('md5')
        .update(await fs.readFile(resolvePath(path)))
        .digest('hex'),
    getFreeByteCount: () => fs.statfs(rootDirectory).then(({ bavail, bsize }) => bavail * bsize),
    async getDirectoryInfo(path) {
      const fileNames = existsSync(resolvePath(path)) ? await fs.readdir(resolvePath(path)) : [];
      const byteCount = sumBy(fileNames, (name) => getByteCount(`${path}/${name}`) ?? 0);
      return { fileNames, byteCount };
    },
    readBytes: async (path, maxByteCount = Infinity) =>
      new Uint8Array(await buffer(createReadStream(resolvePath(path), { end: maxByteCount - 1 }))),
    writeBytes: async (path, bytes) => fs.writeFile(await prepareDestination(path), bytes),
    copyFromUri: async (uri, path) =>
      fs.copyFile(fileURLToPath(uri), await prepareDestination(path)),
    moveFromUri: async (uri, path) => fs.rename(fileURLToPath(uri), await prepareDestination(path)),
    moveFile: async (source, path) =>
      fs.rename(resolvePath(source), await prepareDestination(path)),
    deleteFile: (path) => fs.rm(resolvePath(path), { force: true }),
  };
}
