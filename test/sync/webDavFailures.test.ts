import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { deleteMemories } from '@/features/memories/services/deleteMemories';
import { getMemory } from '@/features/memories/services/getMemory';
import { updateDetails } from '@/features/memories/services/updateDetails';

import { addSyncableMemory, getSortedIds, listIntactImageIds } from './archiveActions';
import { createWebDavDevice, runCycles } from './devices';
import { listServerFiles, startWebDavServer } from './startWebDavServer';

let server, otherServer, phone, card;

/** Has the server keep part of each file sent to `directory`, and drop the connection. */
function interruptUploads(directory) {
  server.interceptRequest = ({ method, url, headers, socket }) => {
    if (method !== 'PUT' || !url.includes(directory) || headers['content-length'] === '0')
      return false;
    writeFileSync(join(server.appDirectory, '..', url), 'partial');
    return socket.destroy();
  };
}

beforeEach(async () => {
  [server, otherServer] = [await startWebDavServer(), await startWebDavServer()];
  phone = await createWebDavDevice(server.account);
  card = await addSyncableMemory(phone, { title: 'Robin' });
});
afterEach(() => Promise.all([server.stop(), otherServer.stop()]));

it('reports a wrong password, and syncs once it is corrected', async () => {
  const tablet = await createWebDavDevice({ ...server.account, password: 'revoked' });
  const { id } = await addSyncableMemory(tablet);
  expect(await runCycles(tablet)).toBe('Unavailable – password not accepted');
  expect((await getMemory(tablet, id)).syncState).toBe('queued');

  await tablet.engine.connectAccount(server.account);

  expect(await runCycles(tablet)).toBe('Up to date');
  expect((await getMemory(tablet, id)).syncState).toBe('synced');
});

describe('an interrupted image upload', () => {
  beforeEach(async () => {
    interruptUploads('/images/');
    await runCycles(phone);
    server.interceptRequest = undefined;
  });

  it('publishes neither the partial image nor its record', async () => {
    expect(listServerFiles(server)).toEqual([expect.stringMatching(/^images\/.*\.tmp$/)]);
    expect((await getMemory(phone, card.id)).syncState).toBe('queued');
  });

  it('is completed by a later cycle, which removes the partial file', async () => {
    const tablet = await createWebDavDevice(server.account);
    phone.advanceClock(60_000);

    expect(await runCycles(phone, tablet)).toBe('Up to date');
    expect(await listIntactImageIds(tablet, card.id)).toEqual(getSortedIds(card.images));
    expect(listServerFiles(server).join()).not.toContain('.tmp');
  });

  it('is removed when its memory is deleted', async () => {
    await deleteMemories(phone, [card.id]);

    expect(await runCycles(phone)).toBe('Up to date');
    expect(listServerFiles(server)).toEqual([expect.stringMatching(/^records\/.*\.json$/)]);
  });
});

describe('an interrupted snapshot upload', () => {
  beforeEach(async () => {
    await runCycles(phone);
    await updateDetails(phone, card.id, { title: 'Edited' });
    interruptUploads('/records/');
    await runCycles(phone);
    server.interceptRequest = undefined;
  });

  it('leaves the previous snapshot readable', async () => {
    const tablet = await createWebDavDevice(server.account);

    expect(await runCycles(tablet)).toBe('Up to date');
    expect((await getMemory(tablet, card.id)).title).toBe('Robin');
  });

  it('is repeated by the next cycle, which removes the partial file', async () => {
    expect(await runCycles(phone)).toBe('Up to date');
    expect(listServerFiles(server).join()).not.toContain('.tmp');
  });
});

it('keeps a memory queued when it changes during its push', async () => {
  server.interceptRequest = ({ method }) => {
    if (method === 'MOVE') void updateDetails(phone, card.id, { title: 'Edited meanwhile' });
  };

  expect(await runCycles(phone)).toBe('Syncing');
  expect((await getMemory(phone, card.id)).syncState).toBe('queued');
});

it('uploads the whole archive to a new account after consent', async () => {
  await runCycles(phone);
  await phone.engine.connectAccount(otherServer.account);
  await runCycles(phone);
  expect(listServerFiles(otherServer)).toEqual([]);

  await phone.engine.acceptUnknownCloud();
  const tablet = await createWebDavDevice(otherServer.account);
  await runCycles(phone, tablet);

  expect(await listIntactImageIds(tablet, card.id)).toEqual(getSortedIds(card.images));
});

it('makes one request in an idle cycle', async () => {
  await runCycles(phone, phone);
  server.requests.length = 0;

  await runCycles(phone);

  expect(server.requests).toEqual(['PROPFIND /KeepsakeArchive/records/']);
});
