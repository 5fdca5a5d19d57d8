import { updateDetails } from '@/features/memories/services/updateDetails';
import { createEmitter } from '@/shared/utils/createEmitter';
import { createFakeCloud } from '@dev/fakeSyncStore';
import { addSyncableMemory } from '@test/sync/archiveActions';
import { readSnapshotTexts } from '@test/sync/cloudContents';
import { createFakeCloudDevice, runCycles } from '@test/sync/devices';

import { SyncError } from '../SyncError';
import { describeStatus } from '../utils/describeStatus';
import { startSyncScheduler } from './startSyncScheduler';

const MINUTE_MS = 60_000;

let cloud, device, card, scheduler, networkChanges;

const getCycleCount = () => device.createSyncStore.mock.calls.length;
const getStatusLine = () => describeStatus(device.engine.state.getState().status).summary;
const getCloudText = () => readSnapshotTexts(cloud).join();
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(async () => {
  cloud = createFakeCloud('online');
  device = await createFakeCloudDevice(cloud);
  card = await addSyncableMemory(device);
  await runCycles(device);

  jest.useFakeTimers();
  jest.spyOn(device, 'createSyncStore');
  networkChanges = createEmitter();
  device.network.subscribe = networkChanges.subscribe;
  scheduler = startSyncScheduler(device, device.engine);
  await advanceTime(0);
});

afterEach(() => {
  scheduler.stop();
  jest.useRealTimers();
});

it('runs a cycle at launch and then every minute', async () => {
  expect(getCycleCount()).toBe(1);

  await advanceTime(3 * MINUTE_MS);

  expect(getCycleCount()).toBe(4);
});

it('stops reporting "Up to date" as soon as something changes', async () => {
  await updateDetails(device, card.id, { title: 'Edited' });

  expect(getStatusLine()).toBe('Syncing');
});

it('pushes a burst of changes in one cycle, shortly after the first', async () => {
  await updateDetails(device, card.id, { title: 'First edit' });
  await advanceTime(1500);
  await updateDetails(device, card.id, { title: 'Second edit' });

  await advanceTime(1000);

  expect(getCloudText()).toContain('Second edit');
  expect(getCycleCount()).toBe(2);
});

it('pushes a changed montage speed shortly afterwards', async () => {
  await device.settings.saveState({ montageSeconds: 9, montageSecondsUpdatedAt: 1 });

  await advanceTime(5000);

  expect(getCloudText()).toContain('"montageSeconds":{"value":9');
});

it('does not poll in the background, and runs a cycle on return', async () => {
  scheduler.setForeground(false);
  await advanceTime(10 * MINUTE_MS);
  expect(getCycleCount()).toBe(1);

  scheduler.setForeground(true);
  await advanceTime(0);

  expect(getCycleCount()).toBe(2);
});

it('runs a cycle when the network returns', async () => {
  cloud.behavior = 'offline';
  await updateDetails(device, card.id, { title: 'Edited' });
  await advanceTime(5000);
  expect(getStatusLine()).toBe('Unavailable – offline');

  cloud.behavior = 'online';
  networkChanges.emit();
  await advanceTime(0);

  expect(getStatusLine()).toBe('Up to date');
});

it('doubles the delay after each failed cycle', async () => {
  device.createSyncStore.mockRejectedValue(new SyncError('unreachable', 'connection refused'));
  await device.engine.runCycle();

  for (const delayMinutes of [0.5, 1, 2, 4]) {
    const cycleCount = getCycleCount();
    await advanceTime(delayMinutes * MINUTE_MS - 1);
    expect(getCycleCount()).toBe(cycleCount);
    await advanceTime(1);
    expect(getCycleCount()).toBe(cycleCount + 1);
  }
});

it('retries a full quota by itself after an hour', async () => {
  cloud.behavior = 'full';
  await updateDetails(device, card.id, { title: 'Edited' });
  await advanceTime(MINUTE_MS);
  expect(getStatusLine()).toBe('Cloud storage full');
  cloud.behavior = 'online';

  await advanceTime(60 * MINUTE_MS);

  expect(getStatusLine()).toBe('Up to date');
});

describe('during a slow cycle', () => {
  beforeEach(async () => {
    cloud.behavior = 'slow';
    await updateDetails(device, card.id, { title: 'Edited' });
    await advanceTime(4000);
  });

  it('shows "Syncing" with progress', () => {
    expect(getStatusLine()).toBe('Syncing');
    expect(device.engine.state.getState().progress).toMatchObject({
      completedCount: 0,
      totalCount: 1,
    });
  });

  it('accepts an edit and pushes it afterwards', async () => {
    await updateDetails(device, card.id, { notes: 'Typed meanwhile' });
    await advanceTime(30_000);

    expect(getCloudText()).toContain('Typed meanwhile');
  });

  it('cancels the cycle when sync is turned off', async () => {
    await device.settings.saveState({ syncEnabled: false });
    expect(getStatusLine()).toBe('Off');

    await advanceTime(5 * MINUTE_MS);
    expect(getCloudText()).not.toContain('Edited');
  });
});
