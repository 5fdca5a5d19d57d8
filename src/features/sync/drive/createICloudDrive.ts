import { delay } from 'es-toolkit/promise/delay';

import type { StoredPath } from '@/lib/services/fileStorage';

import { SyncError, throwIfCancelled } from '../SyncError';
import { assertTextSize, splitPath } from './cloudFiles';
import type { CloudDrive } from './types';

const POLL_INTERVAL_MS = 500;
const TIMEOUT_MS = 120_000;
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;
// iOS passes a localised description and no error code.
const QUOTA_PATTERN = /quota|storage is full|(enough|insufficient|out of) (\w+ )?(storage|space)/i;

export interface ICloudFileState {
  isDownloaded: boolean;
  isUploaded: boolean;
  /** The system's description of the last failed transfer. */
  errorText: string | null;
  byteCount: number;
}

/** The local side of the app's iCloud container. iOS transfers its files in the background. */
export interface ICloudContainer {
  isAvailable(): Promise<boolean>;
  hasEntry(path: string): Promise<boolean>;
  listEntryNames(directory: string): Promise<string[]>;
  /** Returns null when no local entry has that name. */
  getFileState(path: string): Promise<ICloudFileState | null>;
  startDownload(path: string): Promise<void>;
  readText(path: string): Promise<string>;
  createDirectory(directory: string): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  copyFromApp(path: string, source: StoredPath): Promise<void>;
  copyToApp(path: string, destination: StoredPath): Promise<void>;
  deleteEntry(path: string): Promise<void>;
}

export function createICloudDrive(container: ICloudContainer, signal?: AbortSignal): CloudDrive {
  // A file that is not downloaded can be stored as the placeholder `.name.icloud`.
  async function findEntry(path: string): Promise<string | null> {
    throwIfCancelled(signal);
    if (await container.hasEntry(path)) return path;
    const { directory, name } = splitPath(path);
    const placeholderPath = `${directory}/.${name}.icloud`;
    return (await container.hasEntry(placeholderPath)) ? placeholderPath : null;
  }

  async function requireEntry(path: string): Promise<string> {
    const entryPath = await findEntry(path);
    if (entryPath === null) throw new SyncError('notFound', `${path} does not exist`);
    return entryPath;
  }

  async function waitUntil(
    path: string,
    isComplete: (state: ICloudFileState | null) => boolean,
  ): Promise<void> {
    let detail: string | undefined;
    for (let elapsedMs = 0; elapsedMs < TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
      throwIfCancelled(signal);
      const state = await container.getFileState(path);
      if (isComplete(state)) return;
      detail = state?.errorText ?? undefined;
      await delay(POLL_INTERVAL_MS);
    }
    const message = `transfer of ${path} exceeded ${TIMEOUT_MS} ms`;
    throw new SyncError(detail ? 'systemError' : 'serverError', message, { detail });
  }

  async function ensureDownloaded(path: string): Promise<void> {
    if ((await container.getFileState(path))?.isDownloaded) return;
    await container.startDownload(await requireEntry(path));
    await waitUntil(path, (state) => state?.isDownloaded ?? false);
  }

  return {
    isSignedIn: () => container.isAvailable(),
    async listFiles(directory) {
      throwIfCancelled(signal);
      if (!(await container.hasEntry(directory))) return [];
      const names = await container.listEntryNames(directory);
      const logicalNames = new Set(names.map((name) => name.replace(PLACEHOLDER_PATTERN, '$1')));
      return [...logicalNames].map((name) => ({ name, byteCount: null }));
    },
    async readFile(path) {
      await ensureDownloaded(path);
      assertTextSize((await container.getFileState(path))?.byteCount ?? 0);
      return container.readText(path);
    },
    async writeFile(path, text) {
      throwIfCancelled(signal);
      await container.createDirectory(splitPath(path).directory);
      await container.writeText(path, text);
    },
    async uploadFile(path, source) {
      throwIfCancelled(signal);
      await container.copyFromApp(path, source);
    },
    async downloadFile(path, destination) {
      throwIfCancelled(signal);
      await ensureDownloaded(path);
      await container.copyToApp(path, destination);
    },
    async deleteFile(path) {
      const entryPath = await findEntry(path);
      if (entryPath !== null) await container.deleteEntry(entryPath);
    },
    async waitForUpload(path) {
      // A file that exists without a local copy is on the server.
      if ((await container.getFileState(path)) === null) {
        await requireEntry(path);
        return;
      }
      await waitUntil(path, (state) => {
        if (state?.isUploaded) return true;
        if (!QUOTA_PATTERN.test(state?.errorText ?? '')) return false;
        throw new SyncError('quotaFull', `upload of ${path} failed: ${state?.errorText}`);
      });
    },
  };
}
