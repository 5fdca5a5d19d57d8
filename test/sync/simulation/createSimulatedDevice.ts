import { createHash } from 'node:crypto';

import { splitPath } from '@/features/sync/drive/cloudFiles';
import { createDriveSyncStore } from '@/features/sync/store/createDriveSyncStore';
import { createFakeSyncServices } from '@dev/createFakeSyncServices';
import type { FakeCloud } from '@dev/fakeSyncStore';

import { createTestServices } from '../../createTestServices';
import { openNodeSqlConnection } from '../../node/openNodeSqlConnection';
import { createDevice, type Device } from '../devices';
import type { Random } from './createRandom';
import { createSimulatedDrive, type RequestScheduler } from './createSimulatedDrive';

// Real file calls finish in any order, so a seed would not reproduce its run.
function createInMemoryFiles() {
  const bytesByPath = new Map<string, Uint8Array>();

  async function readBytes(path: string): Promise<Uint8Array> {
    if (!bytesByPath.has(path)) throw new Error(`ENOENT: ${path}`);
    return bytesByPath.get(path);
  }

  function listFileNames(directory: string): string[] {
    return [...bytesByPath.keys()]
      .map(splitPath)
      .flatMap((path) => (path.directory === directory ? path.name : []));
  }

  return {
    readBytes,
    getByteCount: async (path) => bytesByPath.get(path)?.length ?? null,
    getMd5: async (path) =>
      createHash('md5')
        .update(await readBytes(path))
        .digest('hex'),
    getFreeByteCount: async () => Infinity,
    getDirectoryInfo: async (directory) => ({ fileNames: listFileNames(directory) }),
    writeBytes: async (path, bytes) => bytesByPath.set(path, bytes),
    async moveFile(source, destination) {
      bytesByPath.set(destination, await readBytes(source)).delete(source);
    },
    deleteFile: async (path) => bytesByPath.delete(path),
  };
}

export async function createSimulatedDevice(
  cloud: FakeCloud,
  random: Random,
  scheduleRequest: RequestScheduler,
): Promise<Device> {
  const services = await createTestServices({
    sqlConnection: openNodeSqlConnection(':memory:'),
    files: createInMemoryFiles(),
    // Every memory falls in one of two shards, so that pushes collide.
    createId: () => random.pickItem(['00', 'ff']) + random.createUuid().slice(2),
    getCurrentTime: () => Date.UTC(2027, 0),
  });
  const drive = createSimulatedDrive(services, cloud, scheduleRequest);
  return createDevice(services, {
    ...createFakeSyncServices(services, cloud),
    createSyncStore: async () => createDriveSyncStore(drive, services.createId),
  });
}
