import { splitPath } from '@/features/sync/drive/cloudFiles';
import type { ICloudContainer, ICloudFileState } from '@/features/sync/drive/createICloudDrive';
import type { FileStorage } from '@/lib/services/fileStorage';

interface FakeICloudContainer extends ICloudContainer {
  /** The state that every file reports. */
  fileState: Partial<ICloudFileState>;
  /** Replaces a file with its `.name.icloud` placeholder. */
  evictFile(path: string): void;
}

/** Follows the libraries' source, so it cannot show how iCloud itself behaves. */
export function createFakeICloudContainer(files?: FileStorage): FakeICloudContainer {
  const entries = new Map<string, Buffer>();
  const listPaths = (directory: string): string[] =>
    [...entries.keys()].filter((path) => path.startsWith(`${directory}/`));

  function readEntry(path: string): Buffer {
    if (!entries.has(path)) throw new Error(`ERR_FILE_NOT_FOUND: ${path}`);
    return entries.get(path);
  }

  function takeEntry(path: string): Buffer {
    const bytes = readEntry(path);
    entries.delete(path);
    return bytes;
  }

  const container: FakeICloudContainer = {
    fileState: {},
    evictFile: (path) => entries.set(path.replace(/[^/]+$/, '.$&.icloud'), takeEntry(path)),
    isAvailable: async () => true,
    hasEntry: async (path) => entries.has(path) || listPaths(path).length > 0,
    listEntryNames: async (directory) => listPaths(directory).map((path) => splitPath(path).name),
    async getFileState(path) {
      if (!entries.has(path)) return null;
      const byteCount = readEntry(path).length;
      return {
        isDownloaded: true,
        isUploaded: true,
        errorText: null,
        byteCount,
        ...container.fileState,
      };
    },
    async startDownload(path) {
      entries.set(path.replace(/\/\.(.+)\.icloud$/, '/$1'), takeEntry(path));
    },
    readText: async (path) => readEntry(path).toString(),
    createDirectory: async () => {},
    writeText: async (path, text) => void entries.set(path, Buffer.from(text)),
    async copyFromApp(path, source) {
      entries.set(path, Buffer.from(await files.readBytes(source)));
    },
    copyToApp: async (path, destination) => files.writeBytes(destination, readEntry(path)),
    deleteEntry: async (path) => void takeEntry(path),
  };
  return container;
}
