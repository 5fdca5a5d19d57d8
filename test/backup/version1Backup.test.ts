import { getMemory } from '@/features/memories/services/getMemory';
import { listMemoryIds } from '@/features/memories/services/listMemoryIds';

import { createTestServices } from '../createTestServices';
import { listImageCounts, restoreFrom } from './backupFixtures';

// Stands for the backups that people have made. Never regenerate it.
const BACKUP_PATH = 'test/fixtures/version1/backup';

describe('the committed version 1 backup', () => {
  it('restores the latest version of its memory', async () => {
    const services = await createTestServices();

    const report = await restoreFrom(services, BACKUP_PATH);

    expect(report).toEqual({ addedMemoryCount: 1, updatedMemoryCount: 0, problems: [] });
    expect(await getMemory(services, (await listMemoryIds(services, {}))[0])).toMatchObject({
      title: 'Grüße / Oma? 🎂',
      memoryDate: '1987-12',
      occasion: { name: 'Holiday' },
      senders: [{ name: 'Edith' }],
      recipients: [{ name: 'Zoë' }],
      tags: [{ name: 'birds' }],
      notes: 'Stood on the mantelpiece.',
      recognizedText: 'Warmest wishes',
      treasured: true,
      images: [{ role: 'front', hasOriginal: true, edits: { rotation: 90, warmth: 20 } }],
    });
  });

  it('brings back its deleted memory and image', async () => {
    const services = await createTestServices();

    await restoreFrom(services, BACKUP_PATH, { includeDeleted: true });

    expect(await listImageCounts(services)).toEqual([
      ['Ferry ticket', 1],
      ['Grüße / Oma? 🎂', 2],
    ]);
  });

  it('derives the id that earlier restores gave its deleted memory', async () => {
    const services = await createTestServices();

    await restoreFrom(services, BACKUP_PATH, { includeDeleted: true });

    expect(await getMemory(services, '9694a0d4-48e2-5ea4-95a6-e080d3bd2731')).toMatchObject({
      title: 'Ferry ticket',
    });
  });
});
