// The fixture is what version 1 left on a device. Never regenerate it: add a migration instead.
import { cpSync, readFileSync } from 'node:fs';

import { getBackupStatus } from '@/features/backup/services/backupStatus';
import { listDrafts } from '@/features/editor/services/draftStore';
import { recoverDrafts } from '@/features/editor/services/recoverDrafts';
import { saveDraft } from '@/features/editor/services/saveDraft';
import { getMemory } from '@/features/memories/services/getMemory';
import { listMemoryIds } from '@/features/memories/services/listMemoryIds';

import { listTitles } from './archiveFixtures';
import { createInMemoryStorage } from './createInMemoryStorage';
import { createTestServices } from './createTestServices';
import { createTemporaryDirectory } from './node/createTemporaryDirectory';
import { listIntactImageIds } from './sync/archiveActions';

const FIXTURE_DIRECTORY = 'test/fixtures/version1/device';

let services, ticketId, robinId;

function listSchemaObjects({ database }) {
  return database.query(
    `SELECT object.type, object.name, info.name AS columnName, info.type AS columnType, info."notnull"
     FROM sqlite_schema object LEFT JOIN pragma_table_xinfo(object.name) info
     ORDER BY object.name, info.name`,
  );
}

beforeEach(async () => {
  const rootDirectory = createTemporaryDirectory();
  cpSync(FIXTURE_DIRECTORY, rootDirectory, { recursive: true });
  const keyValueStorage = createInMemoryStorage();
  for (const key of ['drafts', 'settings']) {
    await keyValueStorage.setItem(key, readFileSync(`${FIXTURE_DIRECTORY}/${key}.json`, 'utf8'));
  }
  services = await createTestServices({ keyValueStorage }, rootDirectory);
  await recoverDrafts(services);
  [ticketId, robinId] = await listMemoryIds(services, {});
});

it('has the tables, columns, indexes and triggers of a fresh install', async () => {
  const expectedObjects = await listSchemaObjects(await createTestServices());

  expect(await listSchemaObjects(services)).toEqual(expectedObjects);
});

it('keeps every detail of a memory', async () => {
  expect(await getMemory(services, robinId)).toMatchObject({
    title: 'Robin from Zoë',
    memoryDate: '1987-12',
    occasion: { name: 'Holiday' },
    senders: [{ name: 'Zoë' }],
    recipients: [{ name: 'Ana' }],
    tags: [{ name: 'snow' }],
    notes: 'Stood on the mantelpiece',
    treasured: true,
    images: [{ role: 'front', edits: { rotation: 90, crop: { w: 0.8 } } }, { role: 'back' }],
  });
});

it('keeps the originals through launch recovery', async () => {
  expect(await listIntactImageIds(services, robinId)).toHaveLength(2);
});

it.each([
  ['recognised', 'christmas', 'Robin from Zoë'],
  ['edited', 'oban', 'Ferry ticket'],
])('finds a memory by its %s text', async (_kind, text, expectedTitle) => {
  expect(await listTitles(services, { text })).toEqual([expectedTitle]);
});

it('keeps an unpushed change queued', async () => {
  expect((await getMemory(services, robinId)).syncState).toBe('synced');
  expect((await getMemory(services, ticketId)).syncState).toBe('queued');
});

it('knows what the last backup holds', async () => {
  expect(await getBackupStatus(services)).toMatchObject({ changedCount: 1, notBackedUpCount: 0 });
});

it('saves the stored drafts of a new memory and of an edit', async () => {
  for (const { id } of listDrafts(services)) await saveDraft(services, id);

  expect((await listTitles(services)).sort()).toEqual([
    'Crayon drawing',
    'Ferry to Mull',
    'Robin from Zoë',
  ]);
});

it('keeps the settings', () => {
  expect(services.settings.getState()).toMatchObject({
    montageSeconds: 6,
    exampleOffered: true,
    appearance: 'dark',
    recentSearches: [{ query: 'robin' }],
  });
});
