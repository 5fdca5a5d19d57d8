import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { BackupServices, ExternalEntry } from '@/features/backup/externalStorage';
import type { Services } from '@/lib/services/types';

const CHUNK_BYTE_COUNT = 64 * 1024;

/** Reads in chunks, as the phones do, so memory use does not depend on the file's size. */
export function getFileMd5(filePath: string): string {
  const hash = createHash('md5');
  const chunk = Buffer.allocUnsafe(CHUNK_BYTE_COUNT);
  const descriptor = fs.openSync(filePath, 'r');
  let byteCount;
  while ((byteCount = fs.readSync(descriptor, chunk)) > 0)
    hash.update(chunk.subarray(0, byteCount));
  fs.closeSync(descriptor);
  return hash.digest('hex');
}

function readFirstBytes(filePath: string, maxByteCount: number): Uint8Array {
  const bytes = new Uint8Array(maxByteCount);
  const descriptor = fs.openSync(filePath, 'r');
  const byteCount = fs.readSync(descriptor, bytes);
  fs.closeSync(descriptor);
  return bytes.subarray(0, byteCount);
}

export function toDirectoryEntry(directoryPath: string): ExternalEntry {
  return { uri: directoryPath, name: path.basename(directoryPath), isDirectory: true };
}

/** URIs are absolute paths. The picker is cancelled until a test replaces `pickDirectory`. */
export function createTestBackupServices({ files }: Services): BackupServices {
  return {
    externalStorage: {
      isAccessPersistent: false,
      pickDirectory: async () => null,
      listEntries: async (directoryUri) =>
        fs.readdirSync(directoryUri, { withFileTypes: true }).map((entry) => ({
          uri: path.join(directoryUri, entry.name),
          name: entry.name,
          isDirectory: entry.isDirectory(),
        })),
      async createDirectory(parentUri, name) {
        fs.mkdirSync(path.join(parentUri, name));
        return toDirectoryEntry(path.join(parentUri, name));
      },
      async getFileInfo(fileUri) {
        const { size, mtimeMs } = fs.statSync(fileUri);
        return { byteCount: size, modifiedAt: mtimeMs };
      },
      getMd5: async (fileUri) => getFileMd5(fileUri),
      readText: async (fileUri) => fs.readFileSync(fileUri, 'utf8'),
      readFirstBytes: async (fileUri, maxByteCount) => readFirstBytes(fileUri, maxByteCount),
      writeText: async (directoryUri, name, text) =>
        fs.writeFileSync(path.join(directoryUri, name), text, { flag: 'wx' }),
      async exportFile(source, directoryUri, name) {
        const sourcePath = fileURLToPath(await files.getUri(source));
        await fs.promises.copyFile(
          sourcePath,
          path.join(directoryUri, name),
          fs.constants.COPYFILE_EXCL,
        );
      },
      importFile: (fileUri, destination) =>
        files.copyFromUri(pathToFileURL(fileUri).href, destination),
      deleteFile: async (fileUri) => fs.unlinkSync(fileUri),
    },
  };
}
