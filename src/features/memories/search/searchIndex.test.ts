import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { addMemory, listTitles, readRecord } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';

import { applyRecords } from '../records/applyRecords';
import { deleteMemories } from '../services/deleteMemories';
import { updateDetails } from '../services/updateDetails';

// FTS5 stores a term without the prefix that it shares with the previous term.
const SECRET_SUFFIX = 'zzconfidential';
const SECRET_WORD = `qqq${SECRET_SUFFIX}`;

let services;

async function isSecretStored() {
  await services.database.query('PRAGMA wal_checkpoint(TRUNCATE)');
  return readFileSync(join(services.rootDirectory, 'archive.db')).includes(SECRET_SUFFIX);
}

beforeEach(async () => {
  services = await createTestServices();
  await addMemory(services, { title: 'Kept' });
});

it.each([1, 40])(
  'leaves no term of %i deleted memories in the database file',
  async (memoryCount) => {
    const ids = await Promise.all(
      Array.from({ length: memoryCount }, () => addMemory(services, { notes: SECRET_WORD })),
    );
    expect(await isSecretStored()).toBe(true);

    await deleteMemories(services, ids);

    expect(await isSecretStored()).toBe(false);
    expect(await listTitles(services, { text: 'kept' })).toEqual(['Kept']);
  },
);

it('breaks a tie by the createdAt of a merged record', async () => {
  const record = await readRecord(services, await addMemory(services, { title: 'Kept longer' }));
  await applyRecords(services, [{ ...record, createdAt: 1 }], { source: 'cloud' });
  expect(await listTitles(services, { text: 'kept' })).toEqual(['Kept', 'Kept longer']);
});

it('leaves no term of replaced notes in the database file', async () => {
  const id = await addMemory(services, { notes: SECRET_WORD });
  await updateDetails(services, id, { notes: 'public' });
  expect(await isSecretStored()).toBe(false);
});
