import { screen } from '@testing-library/react-native';

import { addMemory, getLabelId, storeStubImages } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/screens/renderApp';
import { pressButton } from '@test/screens/screenActions';

let services;
let memoryId;

beforeEach(async () => {
  services = await createTestServices();
  const details = { title: 'Robin', senders: ['Ana'], tags: ['snow'] };
  memoryId = await addMemory(services, details, await storeStubImages(services, 2));
  await addMemory(services, { title: 'Ticket' });
});

it.each([
  ['a memory', async () => `/memory/${memoryId}`],
  ['a person', async () => `/people/${await getLabelId(services, 'person', 'Ana')}`],
  ['a tag', async () => `/collection/tag/${await getLabelId(services, 'tag', 'snow')}`],
])('plays only the images of %s', async (_name, getUrl) => {
  await renderApp(services, await getUrl());

  await pressButton('Play montage');

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  expect(screen).toHavePathname('/montage');
});
