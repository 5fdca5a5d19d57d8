import { getOriginalPath } from '@/features/images/utils/imagePaths';
import { updateDetails } from '@/features/memories/services/updateDetails';
import { createICloudDrive } from '@/features/sync/drive/createICloudDrive';
import { readPushBatch } from '@/features/sync/engine/localRecords';
import { getShard } from '@/features/sync/store/cloudLayout';
import { createDriveSyncStore } from '@/features/sync/store/createDriveSyncStore';
import { createFakeCloud, createFakeSyncStore } from '@dev/fakeSyncStore';

import { addSyncableMemory, removeImage } from './archiveActions';
import { createFakeICloudContainer } from './createFakeICloudContainer';
import { createWebDavDevice } from './devices';
import { startRcloneServer } from './startRcloneServer';
import { startWebDavServer } from './startWebDavServer';

let device, store, server;

async function openWebDavStore(startServer) {
  server = await startServer();
  return device.createSyncStore(server.account, new AbortController().signal);
}

const STORE_FACTORIES = {
  fake: () => createFakeSyncStore(device, createFakeCloud('online')),
  icloud: () =>
    createDriveSyncStore(
      createICloudDrive(createFakeICloudContainer(device.files)),
      device.createId,
    ),
  'webdav-server': () => openWebDavStore(startWebDavServer),
  rclone: () => openWebDavStore(startRcloneServer),
};
const STORE_NAMES = process.env.SYNC_STORES?.split(',') ?? ['fake', 'icloud', 'webdav-server'];

async function pushMemories(...ids) {
  const batch = await readPushBatch(device, ids);
  return { ...batch, ...(await store.pushRecords(batch.records, batch.files)) };
}

async function pullAll(previousCursor = {}) {
  const { changedShards, readPage } = await store.pullChanges(previousCursor);
  const cursor = { ...previousCursor };
  const records = [];
  for (const shard of changedShards) {
    const page = await readPage(shard);
    records.push(...page.records);
    cursor[shard] = { appliedNames: page.appliedNames, keptName: null };
  }
  return { records, cursor, changedShards };
}

async function downloadMd5(file) {
  const localPath = `cache/${device.createId()}` as const;
  await store.downloadFile({ ...file, localPath });
  return device.files.getMd5(localPath);
}

describe.each(STORE_NAMES)('SyncStore on %s', (storeName) => {
  beforeEach(async () => {
    server = null;
    device = await createWebDavDevice();
    store = await STORE_FACTORIES[storeName]();
  });
  afterEach(() => server?.stop());

  it('reports an available account', async () => {
    expect(await store.getStatus()).toEqual({ state: 'upToDate' });
  });

  it('pulls nothing from an empty cloud', async () => {
    expect((await pullAll()).changedShards).toEqual([]);
  });

  it('returns pushed memories and labels unchanged', async () => {
    const memory = await addSyncableMemory(device, { title: 'Grüße / <Oma> 🎂', senders: ['Zoë'] });
    const { records } = await pushMemories(memory.id, memory.senders[0].id);

    expect(new Set((await pullAll()).records)).toEqual(new Set(records));
  });

  it('returns the bytes of a pushed image', async () => {
    const memory = await addSyncableMemory(device);
    const { files } = await pushMemories(memory.id);

    expect(await downloadMd5(files[0])).toBe(memory.images[0].original.md5);
  });

  it('reports no change for a current cursor', async () => {
    await pushMemories((await addSyncableMemory(device)).id);
    const { cursor } = await pullAll();

    expect((await pullAll(cursor)).changedShards).toEqual([]);
  });

  it('returns only the latest version of an edited record', async () => {
    const { id } = await addSyncableMemory(device);
    await pushMemories(id);
    await updateDetails(device, id, { title: 'Edited' });
    const { records } = await pushMemories(id);

    expect((await pullAll()).records).toEqual(records);
  });

  it('keeps the snapshot when an older version is pushed', async () => {
    const { id } = await addSyncableMemory(device);
    const olderBatch = await readPushBatch(device, [id]);
    await updateDetails(device, id, { title: 'Edited' });
    const { keptNames } = await pushMemories(id);

    const result = await store.pushRecords(olderBatch.records, olderBatch.files);

    expect(result.keptNames).toEqual(keptNames);
  });

  it('identifies a shard that lacks the snapshot kept by a push', async () => {
    const keptName = `07.${device.createId()}.json`;

    const { changedShards } = await store.pullChanges({ '07': { appliedNames: [], keptName } });

    expect(changedShards).toEqual(['07']);
  });

  it('keeps the records of concurrent pushes to one shard', async () => {
    const { senders } = await addSyncableMemory(device, { senders: ['Ana', 'Ben', 'Cal'] });
    await pushMemories(senders[0].id);

    await Promise.all([pushMemories(senders[1].id), pushMemories(senders[2].id)]);

    const names = (await pullAll()).records.map(({ fields }) => fields.name.value);
    expect(new Set(names)).toEqual(new Set(['Ana', 'Ben', 'Cal']));
  });

  it('replaces a deleted record with its tombstone and removes its images', async () => {
    const { id } = await addSyncableMemory(device);
    const { files } = await pushMemories(id);
    const tombstone = { kind: 'memory', id, deletedAt: 1 };

    await store.deleteRecord(tombstone);

    expect((await pullAll()).records).toEqual([tombstone]);
    await expect(downloadMd5(files[0])).rejects.toMatchObject({ reason: 'notFound' });
  });

  it('does not restore a deleted record or its images on a later push', async () => {
    const { id } = await addSyncableMemory(device);
    const tombstone = { kind: 'memory', id, deletedAt: 1 };
    await store.deleteRecord(tombstone);

    const { files } = await pushMemories(id);

    expect((await pullAll()).records).toEqual([tombstone]);
    await expect(downloadMd5(files[0])).rejects.toMatchObject({ reason: 'notFound' });
  });

  it('removes only the deleted image of a memory', async () => {
    const { id } = await addSyncableMemory(device, {}, 2);
    const [removedFile, keptFile] = (await pushMemories(id)).files;
    await removeImage(device, id, removedFile.imageId);

    await pushMemories(id);

    await expect(downloadMd5(removedFile)).rejects.toMatchObject({ reason: 'notFound' });
    expect(await downloadMd5(keptFile)).toBe(await device.files.getMd5(keptFile.localPath));
  });

  it('leaves out only the memory whose image cannot be uploaded', async () => {
    const [failing, intact] = [await addSyncableMemory(device), await addSyncableMemory(device)];
    await device.files.deleteFile(getOriginalPath(failing.images[0]));

    const { uploadErrors } = await pushMemories(failing.id, intact.id);

    expect([...uploadErrors.keys()]).toEqual([failing.id]);
    const { records, changedShards } = await pullAll();
    expect(records.map(({ id }) => id)).toEqual([intact.id]);
    expect(changedShards).toEqual([getShard(records[0])]);
  });

  it('rejects an id that would form another path', async () => {
    const [file] = (await pushMemories((await addSyncableMemory(device)).id)).files;

    await expect(downloadMd5({ ...file, imageId: '../../records' })).rejects.toThrow('pattern');
  });
});
