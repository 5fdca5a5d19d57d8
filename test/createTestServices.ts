import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { noop } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { cpSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { createAppServices, type AppServices } from '@/appServices';
import { createServices } from '@/lib/services/createServices';
import type { Adapters } from '@/lib/services/types';
import { createFakeSyncServices } from '@dev/createFakeSyncServices';
import { createFakeCloud } from '@dev/fakeSyncStore';

import { createInMemoryStorage } from './createInMemoryStorage';
import { createTestBackupServices } from './createTestBackupServices';
import { createFakeAlerts, type FakeAlerts } from './fakeAlerts';
import { createFakePhotoLibrary, type FakePhotoLibrary } from './fakePhotoLibrary';
import { createFakeRecognizer, type FakeRecognizer } from './fakeRecognizer';
import { getSampleUri } from './getSampleUri';
import { createNodeFileStorage } from './node/createNodeFileStorage';
import { createSharpImageCodec } from './node/createSharpImageCodec';
import { createTemporaryDirectory } from './node/createTemporaryDirectory';
import { openNodeSqlConnection } from './node/openNodeSqlConnection';

export interface TestServices extends AppServices {
  rootDirectory: string;
  alerts: FakeAlerts;
  photoLibrary: FakePhotoLibrary;
  recognizer: FakeRecognizer;
}

/** A fresh install on real SQLite, real files and real codecs. It imports no React Native. */
export async function createTestServices(
  overrides: Partial<Adapters> = {},
  rootDirectory = createTemporaryDirectory(),
): Promise<TestServices> {
  const services = await createServices({
    sqlConnection: openNodeSqlConnection(join(rootDirectory, 'archive.db')),
    keyValueStorage: createInMemoryStorage(),
    files: createNodeFileStorage(rootDirectory),
    imageCodec: createSharpImageCodec(rootDirectory),
    skia: JsiSkApi(globalThis.CanvasKit),
    photoLibrary: createFakePhotoLibrary(),
    recognizer: createFakeRecognizer(),
    alerts: createFakeAlerts(),
    createId: () => randomUUID(),
    getCurrentTime: () => Date.now(),
    getExampleImageUri: async (role) => getSampleUri(`birthday-garden-${role}.jpg`),
    openSystemSettings: async () => {},
    setNativeAppearance: noop,
    keepScreenAwake: () => noop,
    runOnWorker: async (worklet, ...args) => worklet(...args),
    ...overrides,
  });
  const appServices = await createAppServices(services, {
    createSyncServices: () => createFakeSyncServices(services, createFakeCloud('signedOut')),
    createBackupServices: createTestBackupServices,
  });
  return { ...appServices, rootDirectory } as TestServices;
}

/**
 * Launches again on a copy of what `services` has stored, as after a killed process. The copy has
 * another absolute path, as after an iOS update, and unfinished work of `services` cannot reach it.
 */
export async function restartServices(
  services: TestServices,
  overrides: Partial<Adapters> = {},
): Promise<TestServices> {
  const rootDirectory = createTemporaryDirectory();
  cpSync(services.rootDirectory, rootDirectory, { recursive: true });
  const { keyValueStorage, secureStorage } = services;
  const restarted = await createTestServices({ keyValueStorage, ...overrides }, rootDirectory);
  return { ...restarted, secureStorage };
}

/** Lists the stored path of every file in the document and cache directories. */
export function listStoredFiles({ rootDirectory }: TestServices): string[] {
  return readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' })
    .filter(
      (path) => /^(documents|cache)\//.test(path) && statSync(join(rootDirectory, path)).isFile(),
    )
    .sort();
}
