import { range, sortBy } from 'es-toolkit';

import { getMemory } from '@/features/memories/services/getMemory';
import { listLabels } from '@/features/memories/services/listLabels';
import { splitPath } from '@/features/sync/drive/cloudFiles';
import { mergeSyncRecords } from '@/features/sync/store/mergeSyncRecords';

import { listIntactImageIds } from './archiveActions';
import { listCloudPaths, readSnapshotTexts } from './cloudContents';
import { runCycles } from './devices';
import { listRecords, runSimulation } from './simulation/runSimulation';

const SEEDS = range(Number(process.env.SYNC_SEED_COUNT ?? 8));
const MAX_BACKOFF_MS = 60 * 60_000;

const mergeAll = (records) => sortBy([...mergeSyncRecords(records).values()], ['id']);
const listCloudRecords = (cloud) =>
  readSnapshotTexts(cloud).flatMap((text) => JSON.parse(text).records);
const listCloudImageNames = (cloud) =>
  listCloudPaths(cloud, 'images').map((path) => splitPath(path).name);

function listLiveImageIds({ images = {} }) {
  return Object.keys(images)
    .filter((id) => !('deletedAt' in images[id]))
    .sort();
}

function listLiveImageNames(records) {
  return records.flatMap((record) => listLiveImageIds(record).map((id) => `${record.id}.${id}`));
}

// Losing a device at this moment must lose nothing that it has marked as synced.
async function expectSyncedRowsInCloud({ cloud, devices, editedVersions }) {
  const cloudRecords = mergeAll(listCloudRecords(cloud));
  const undeletedNames = listLiveImageNames(mergeAll(editedVersions));
  for (const device of devices) {
    const syncedRecords = await listRecords(device, "syncState IN ('synced', 'conflict')");
    const syncedNames = listLiveImageNames(syncedRecords).filter((name) =>
      undeletedNames.includes(name),
    );
    expect(mergeAll([...cloudRecords, ...syncedRecords])).toEqual(cloudRecords);
    expect(listCloudImageNames(cloud)).toEqual(expect.arrayContaining(syncedNames));
  }
}

async function readVisibleArchive(device, records) {
  return {
    memories: await Promise.all(records.map(({ id }) => getMemory(device, id))),
    labels: await Promise.all(
      ['person', 'tag', 'occasion'].map((kind) => listLabels(device, kind)),
    ),
  };
}

it.each(SEEDS)('three devices converge and lose nothing with seed %i', async (seed) => {
  const { cloud, devices, newDevice, editedVersions } = await runSimulation(
    seed,
    expectSyncedRowsInCloud,
  );
  devices.forEach((device) => device.advanceClock(MAX_BACKOFF_MS));
  await runCycles(...devices, ...devices, newDevice);

  const expectedRecords = mergeAll(editedVersions);
  const expectedArchive = await readVisibleArchive(newDevice, expectedRecords);
  for (const device of [...devices, newDevice]) {
    expect(await runCycles(device)).toBe('Up to date');
    expect(await listRecords(device)).toEqual(expectedRecords);
    expect(await readVisibleArchive(device, expectedRecords)).toEqual(expectedArchive);
    for (const record of expectedRecords) {
      expect(await listIntactImageIds(device, record.id)).toEqual(listLiveImageIds(record));
    }
  }
  // Exactly one version of each record remains, so deleted text and images have left the cloud.
  expect(sortBy(listCloudRecords(cloud), ['id'])).toEqual(expectedRecords);
  expect(listCloudImageNames(cloud)).toEqual(listLiveImageNames(expectedRecords));
});
