import { getOriginalPath } from '@/features/images/utils/imagePaths';
import { applyRecords } from '@/features/memories/records/applyRecords';
import { getMemory } from '@/features/memories/services/getMemory';
import { updateDetails } from '@/features/memories/services/updateDetails';

import { addSyncableMemory, getSortedIds, listIntactImageIds } from './archiveActions';
import { listCloudPaths } from './cloudContents';
import { createDevicePair, runCycles } from './devices';

const WEEK_MS = 7 * 24 * 60 * 60_000;
const UNKNOWN_CLOUD = 'Unavailable – your memories aren’t in this cloud';
const MISSING_PHOTO = 'Unavailable – a photo of “Robin” hasn’t arrived';

let cloud, phone, tablet, card;

function addSnapshot(shard, text) {
  const path = `records/${shard}.${phone.createId()}.json`;
  cloud.filesByPath.set(path, Buffer.from(text));
  return path;
}

async function expectMemoryIntact(device, { id, images }) {
  expect(await listIntactImageIds(device, id)).toEqual(getSortedIds(images));
}

beforeEach(async () => {
  ({ cloud, phone, tablet } = await createDevicePair());
  card = await addSyncableMemory(phone, { title: 'Robin' });
  await runCycles(phone);
});

describe('a corrupt snapshot', () => {
  let corruptPath;

  beforeEach(() => {
    [corruptPath] = listCloudPaths(cloud, 'records');
    cloud.filesByPath.set(corruptPath, cloud.filesByPath.get(corruptPath).slice(0, 100));
  });

  it('is reported and never deleted', async () => {
    expect(await runCycles(phone, phone)).toBe('Unavailable – a file in your cloud is damaged');
    expect(listCloudPaths(cloud, 'records')).toContain(corruptPath);
  });

  it('does not block the records of its shard', async () => {
    await updateDetails(phone, card.id, { title: 'Edited' });

    await runCycles(phone, tablet);

    expect((await getMemory(tablet, card.id)).title).toBe('Edited');
  });

  it('is no longer reported once the user removes it', async () => {
    await runCycles(phone);
    cloud.filesByPath.delete(corruptPath);

    expect(await runCycles(phone)).toBe('Up to date');
  });
});

it('stops writing when a snapshot has a newer formatVersion', async () => {
  addSnapshot('labels', '{"formatVersion":2}');
  const expectedPaths = [...cloud.filesByPath.keys()];
  await addSyncableMemory(phone);

  expect(await runCycles(phone, phone)).toBe('Unavailable – update the app');
  expect([...cloud.filesByPath.keys()]).toEqual(expectedPaths);
});

describe('an emptied cloud', () => {
  beforeEach(() => cloud.filesByPath.clear());

  it('deletes nothing and receives nothing without consent', async () => {
    expect(await runCycles(phone, phone)).toBe(UNKNOWN_CLOUD);
    expect(cloud.filesByPath.size).toBe(0);
    await expectMemoryIntact(phone, card);
  });

  it('no longer counts as a second copy', async () => {
    await runCycles(phone);

    expect((await getMemory(phone, card.id)).syncState).toBe('queued');
  });

  it('is refilled after consent', async () => {
    await runCycles(phone);

    await phone.engine.acceptUnknownCloud();

    expect(await runCycles(phone, tablet)).toBe('Up to date');
    await expectMemoryIntact(tablet, card);
  });
});

it('exchanges nothing with a cloud that holds only another archive', async () => {
  cloud.filesByPath.clear();
  const foreignMemory = await addSyncableMemory(tablet);
  await runCycles(tablet);

  expect(await runCycles(phone, tablet, phone)).toBe(UNKNOWN_CLOUD);
  expect(await getMemory(phone, foreignMemory.id)).toBeNull();
  expect(await getMemory(tablet, card.id)).toBeNull();
});

it('replaces a lost snapshot without asking while the cloud holds other records', async () => {
  const [lostPath] = listCloudPaths(cloud, 'records');
  await addSyncableMemory(phone, { senders: ['Ana'] });
  await runCycles(phone);
  cloud.filesByPath.delete(lostPath);

  await runCycles(phone, tablet);

  await expectMemoryIntact(tablet, card);
});

describe('a damaged image in the cloud', () => {
  let imagePath;

  beforeEach(async () => {
    await runCycles(phone);
    [imagePath] = listCloudPaths(cloud, 'images');
  });

  it('leaves a placeholder and names its memory', async () => {
    cloud.filesByPath.get(imagePath).fill(0);

    expect(await runCycles(tablet)).toBe(MISSING_PHOTO);
    expect((await getMemory(tablet, card.id)).images).toMatchObject([{ hasOriginal: false }]);
  });

  it('does not block other images', async () => {
    const otherMemory = await addSyncableMemory(phone);
    await runCycles(phone);
    cloud.filesByPath.delete(imagePath);

    expect(await runCycles(tablet)).toBe(MISSING_PHOTO);
    await expectMemoryIntact(tablet, otherMemory);
  });

  it('is replaced when a device that has it turns sync off and on', async () => {
    cloud.filesByPath.delete(imagePath);
    await phone.settings.saveState({ syncEnabled: false });
    await runCycles(phone);
    await phone.settings.saveState({ syncEnabled: true });

    await runCycles(phone, tablet);

    await expectMemoryIntact(tablet, card);
  });

  it('is replaced when a backup fills its placeholder', async () => {
    const bytes = cloud.filesByPath.get(imagePath);
    cloud.filesByPath.delete(imagePath);
    await runCycles(tablet);
    await tablet.files.writeBytes(getOriginalPath(card.images[0]), bytes);
    await applyRecords(tablet, [], { source: 'backup', presentImageIds: [card.images[0].id] });

    expect(await runCycles(tablet)).toBe('Up to date');
    expect(listCloudPaths(cloud, 'images')).toEqual([imagePath]);
  });

  it.each([
    ['missing', () => cloud.filesByPath.delete(imagePath)],
    ['truncated', () => cloud.filesByPath.set(imagePath, new Uint8Array(1))],
  ])('is replaced by the weekly repair when it is %s', async (_condition, damageImage) => {
    damageImage();
    phone.advanceClock(WEEK_MS);

    expect(await runCycles(phone, tablet)).toBe('Up to date');
    await expectMemoryIntact(tablet, card);
  });
});

it.each([
  ['missing', (path) => phone.files.deleteFile(path)],
  ['truncated', (path) => phone.files.writeBytes(path, new Uint8Array(1))],
])(
  'downloads an original that is %s on this device in the weekly repair',
  async (_name, damageFile) => {
    await damageFile(getOriginalPath(card.images[0]));
    phone.advanceClock(WEEK_MS);

    expect(await runCycles(phone)).toBe('Up to date');
    await expectMemoryIntact(phone, card);
  },
);

it('never deletes an image that it does not know', async () => {
  const unknownPath = listCloudPaths(cloud, 'images')[0].replace(
    card.images[0].id,
    phone.createId(),
  );
  cloud.filesByPath.set(unknownPath, new Uint8Array(1));
  await updateDetails(phone, card.id, { title: 'Edited' });

  await runCycles(phone);

  expect(listCloudPaths(cloud, 'images')).toContain(unknownPath);
});

it('names a memory that cannot be uploaded, and syncs the others', async () => {
  const failingMemory = await addSyncableMemory(phone, { title: 'Ticket' });
  await phone.files.deleteFile(getOriginalPath(failingMemory.images[0]));
  const otherMemory = await addSyncableMemory(phone);

  expect(await runCycles(phone, tablet, phone)).toBe('Unavailable – “Ticket” couldn’t be uploaded');
  expect((await getMemory(phone, failingMemory.id)).syncState).toBe('queued');
  await expectMemoryIntact(tablet, otherMemory);
});

it('reports a full device, and downloads the image once there is free space', async () => {
  jest.spyOn(tablet.files, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));

  expect(await runCycles(tablet)).toBe('Unavailable – this device is full');
  expect(await runCycles(tablet)).toBe('Up to date');
  await expectMemoryIntact(tablet, card);
});
