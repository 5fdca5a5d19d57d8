import { createWebDavDrive } from '@/features/sync/drive/webdav/createWebDavDrive';
import { verifyWebDavAccount } from '@/features/sync/drive/webdav/verifyWebDavAccount';
import { saveWebDavAccount } from '@/features/sync/engine/cloudAccount';
import { createSyncEngine } from '@/features/sync/engine/createSyncEngine';
import type { SyncEngine } from '@/features/sync/engine/types';
import { createDriveSyncStore } from '@/features/sync/store/createDriveSyncStore';
import type { SyncServices, WebDavAccount } from '@/features/sync/types';
import { describeStatus } from '@/features/sync/utils/describeStatus';
import { createFakeSyncServices } from '@dev/createFakeSyncServices';
import { createFakeCloud, type FakeCloud } from '@dev/fakeSyncStore';

import { createTestServices, type TestServices } from '../createTestServices';
import { createNodeHttpClient } from './createNodeHttpClient';

/** Services with an engine whose cycles the test starts itself. */
export interface Device extends TestServices {
  engine: SyncEngine;
  advanceClock(durationMs: number): void;
}

export function createDevice(
  baseServices: TestServices,
  syncServices: Partial<SyncServices>,
): Device {
  let clockOffsetMs = 0;
  const getCurrentTime = (): number => baseServices.getCurrentTime() + clockOffsetMs;
  const services = { ...baseServices, ...syncServices, getCurrentTime };
  return Object.assign(services, {
    engine: createSyncEngine(services),
    advanceClock: (durationMs: number) => void (clockOffsetMs += durationMs),
  });
}

export async function createFakeCloudDevice(
  cloud: FakeCloud,
  services?: TestServices,
): Promise<Device> {
  services ??= await createTestServices();
  return createDevice(services, createFakeSyncServices(services, cloud));
}

export async function createDevicePair() {
  const cloud = createFakeCloud('online');
  return {
    cloud,
    phone: await createFakeCloudDevice(cloud),
    tablet: await createFakeCloudDevice(cloud),
  };
}

/** A device with the real WebDAV drive, connected to `account` if one is given. */
export async function createWebDavDevice(account: WebDavAccount | null = null): Promise<Device> {
  const services = await createTestServices();
  const { createId, rootDirectory } = services;
  const dependencies = { httpClient: createNodeHttpClient(rootDirectory), createId };
  const device = createDevice(services, {
    createSyncStore: async (storedAccount: WebDavAccount, signal) =>
      createDriveSyncStore(createWebDavDrive({ ...dependencies, signal }, storedAccount), createId),
    verifyWebDavAccount: (enteredAccount) => verifyWebDavAccount(dependencies, enteredAccount),
  });
  await saveWebDavAccount(device, account);
  return device;
}

/** Runs one scheduled cycle on each device in turn, and returns the last status line. */
export async function runCycles(...devices: Device[]): Promise<string> {
  let statusLine = '';
  for (const { engine } of devices) statusLine = describeStatus(await engine.runCycle()).summary;
  return statusLine;
}
