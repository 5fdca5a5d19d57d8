import { delay } from 'es-toolkit';

import { splitPath } from '@/features/sync/drive/cloudFiles';
import type { CloudDrive } from '@/features/sync/drive/types';
import { createDriveSyncStore } from '@/features/sync/store/createDriveSyncStore';
import type { SyncStore } from '@/features/sync/store/types';
import { SyncError, throwIfCancelled } from '@/features/sync/SyncError';
import type { Services } from '@/lib/services/types';

export const FAKE_CLOUD_BEHAVIORS = ['online', 'slow', 'offline', 'signedOut', 'full'] as const;

const SLOW_DELAY_MS = 1500;

/** A cloud account in memory. Devices that share one sync with each other. */
export interface FakeCloud {
  behavior: (typeof FAKE_CLOUD_BEHAVIORS)[number];
  filesByPath: Map<string, Uint8Array>;
  /** What still fits while the behaviour is `full`. Deleting a file adds to it. */
  freeByteCount: number;
}

export function createFakeCloud(behavior: FakeCloud['behavior']): FakeCloud {
  return { behavior, filesByPath: new Map(), freeByteCount: 0 };
}

export function createFakeCloudDrive(
  { files }: Services,
  cloud: FakeCloud,
  signal?: AbortSignal,
): CloudDrive {
  async function startRequest(): Promise<void> {
    if (cloud.behavior === 'slow') await delay(SLOW_DELAY_MS);
    throwIfCancelled(signal);
    if (cloud.behavior === 'offline') throw new SyncError('offline', 'behavior is "offline"');
    if (cloud.behavior === 'signedOut') throw new SyncError('noAccount', 'behavior is "signedOut"');
  }

  async function readBytes(path: string): Promise<Uint8Array> {
    await startRequest();
    const bytes = cloud.filesByPath.get(path);
    if (!bytes) throw new SyncError('notFound', `${path} does not exist`);
    return bytes;
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await startRequest();
    if (cloud.behavior === 'full') {
      if (bytes.length > cloud.freeByteCount)
        throw new SyncError('quotaFull', 'behavior is "full"');
      cloud.freeByteCount -= bytes.length;
    }
    cloud.filesByPath.set(path, bytes);
  }

  return {
    isSignedIn: async () => cloud.behavior !== 'signedOut',
    async listFiles(directory) {
      await startRequest();
      return [...cloud.filesByPath]
        .filter(([path]) => path.startsWith(`${directory}/`))
        .map(([path, bytes]) => ({ name: splitPath(path).name, byteCount: bytes.length }));
    },
    readFile: async (path) => new TextDecoder().decode(await readBytes(path)),
    writeFile: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    uploadFile: async (path, source) => writeBytes(path, await files.readBytes(source)),
    downloadFile: async (path, destination) => files.writeBytes(destination, await readBytes(path)),
    async deleteFile(path) {
      await startRequest();
      if (cloud.behavior === 'full')
        cloud.freeByteCount += cloud.filesByPath.get(path)?.length ?? 0;
      cloud.filesByPath.delete(path);
    },
    waitForUpload: async () => {},
  };
}

/** The real store over a drive in memory. */
export function createFakeSyncStore(
  services: Services,
  cloud: FakeCloud,
  signal?: AbortSignal,
): SyncStore {
  return createDriveSyncStore(createFakeCloudDrive(services, cloud, signal), services.createId);
}
