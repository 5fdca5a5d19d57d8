import { range } from 'es-toolkit';

import { addMemory, storeStubImages } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';

import { listPeople } from './listPeople';

it('gives a person the covers of their three newest memories, each once', async () => {
  const services = await createTestServices();
  const images = await storeStubImages(services, 4);
  for (const image of images)
    await addMemory(services, { senders: ['Ana'], recipients: ['Ana'] }, [image]);

  const { items } = await listPeople(services, '', null);

  expect(items).toMatchObject([
    { name: 'Ana', memoryCount: 4, covers: [images[3], images[2], images[1]] },
  ]);
});

it('continues the alphabetical order on the next page', async () => {
  const services = await createTestServices();
  const expectedNames = range(40).map((index) => `Cousin ${index}`);
  await addMemory(services, { senders: expectedNames.toReversed() });

  const firstPage = await listPeople(services, '', null);
  const secondPage = await listPeople(services, '', firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items].map(({ name }) => name)).toEqual(expectedNames);
  expect(secondPage.nextCursor).toBeNull();
});
