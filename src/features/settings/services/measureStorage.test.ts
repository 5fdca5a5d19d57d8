import { sum } from 'es-toolkit';

import { createTestServices, listStoredFiles } from '@test/createTestServices';
import { createSavedMemory } from '@test/draftFixtures';

import { measureStorage } from './measureStorage';

it('accounts for every stored image file', async () => {
  const services = await createTestServices();
  await createSavedMemory(services, 2);
  const byteCounts = await Promise.all(listStoredFiles(services).map(services.files.getByteCount));

  const { total, database } = await measureStorage(services);

  expect(total - database).toBe(sum(byteCounts));
});
