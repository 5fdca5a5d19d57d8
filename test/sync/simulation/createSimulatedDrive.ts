import { uniqBy } from 'es-toolkit';

import type { CloudDrive } from '@/features/sync/drive/types';
import { SyncError, type FailureReason } from '@/features/sync/SyncError';
import type { Services } from '@/lib/services/types';
import { createFakeCloud, createFakeCloudDrive, type FakeCloud } from '@dev/fakeSyncStore';

export interface RequestFault {
  reason: FailureReason;
  /** True if the request takes effect and only its response is lost. */
  isApplied: boolean;
}

/** Resolves when a request may run, with its fault, if any. */
export type RequestScheduler = () => Promise<RequestFault | null>;

function scheduleRequests(drive: CloudDrive, scheduleRequest: RequestScheduler): CloudDrive {
  const entries = Object.entries(drive).map(([name, sendRequest]) => [
    name,
    async (...args: unknown[]) => {
      const fault = await scheduleRequest();
      if (!fault) return sendRequest(...args);
      if (fault.isApplied) await sendRequest(...args);
      throw new SyncError(fault.reason, `${name} has an injected fault`);
    },
  ]);
  return Object.fromEntries(entries);
}

/** As on iCloud, other devices see a deletion at once, and a write only when it is uploaded. */
export function createSimulatedDrive(
  services: Services,
  cloud: FakeCloud,
  scheduleRequest: RequestScheduler,
): CloudDrive {
  const pendingUploads = createFakeCloud('online');
  const localDrive = createFakeCloudDrive(services, pendingUploads);
  const remoteDrive = createFakeCloudDrive(services, cloud);
  const getDrive = (path: string) =>
    pendingUploads.filesByPath.has(path) ? localDrive : remoteDrive;

  const drive: CloudDrive = {
    ...localDrive,
    async listFiles(directory) {
      const listings = [
        await localDrive.listFiles(directory),
        await remoteDrive.listFiles(directory),
      ];
      return uniqBy(listings.flat(), ({ name }) => name);
    },
    readFile: (path) => getDrive(path).readFile(path),
    downloadFile: (path, ...args) => getDrive(path).downloadFile(path, ...args),
    async deleteFile(path) {
      pendingUploads.filesByPath.delete(path);
      cloud.filesByPath.delete(path);
    },
    async waitForUpload(path) {
      const bytes = pendingUploads.filesByPath.get(path);
      if (bytes) cloud.filesByPath.set(path, bytes);
      pendingUploads.filesByPath.delete(path);
    },
  };
  return scheduleRequests(drive, scheduleRequest);
}
