import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { addExample } from '@/features/memories/services/addExample';
import { addMemory, failReads } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/screens/renderApp';
import { pressButton, typeText } from '@test/screens/screenActions';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function listRowLabels() {
  return screen.queryAllByLabelText(/, \d+ memor/).map(({ props }) => props.accessibilityLabel);
}

async function filterLongList(filterText) {
  const cousins = range(10).map((index) => `Cousin ${index}`);
  await addMemory(services, { senders: ['Mary-Rose', 'Rose Hill', 'Ambrose', ...cousins] });
  await renderApp(services, '/people');
  await typeText('Find a person', filterText);
}

it('explains how people appear when there are none', async () => {
  await renderApp(services, '/people');

  expect(await screen.findByText('No one here yet')).toBeOnTheScreen();
});

it('lists people alphabetically with their counts', async () => {
  await addMemory(services, { senders: ['Zoë'], recipients: ['Émile'] });
  await addMemory(services, { recipients: ['Zoë'] });

  await renderApp(services, '/people');

  await waitFor(() => expect(listRowLabels()).toEqual(['Émile, 1 memory', 'Zoë, 2 memories']));
});

it('has no filter for a few people', async () => {
  await addMemory(services, { senders: ['Zoë'], recipients: ['Émile'] });
  await renderApp(services, '/people');
  await screen.findByText('Zoë');

  expect(screen.queryByLabelText('Find a person')).toBeNull();
});

it('marks the example’s people', async () => {
  await addExample(services);

  await renderApp(services, '/people');

  expect(await screen.findByLabelText('Clara Moreno, 1 memory · Example')).toBeOnTheScreen();
});

it('filters a long list by name', async () => {
  await filterLongList('rose');

  await waitFor(() =>
    expect(listRowLabels()).toEqual(['Mary-Rose, 1 memory', 'Rose Hill, 1 memory']),
  );
});

it('offers to show everyone when no name matches', async () => {
  await filterLongList('nobody');

  await pressButton('Show everyone');

  expect(await screen.findByText('Ambrose')).toBeOnTheScreen();
});

it('loads after Try again when the first read failed', async () => {
  await addMemory(services, { senders: ['Ana'] });
  const restoreReads = failReads(services, 'people');
  await renderApp(services, '/people');
  await screen.findByText('People didn’t load');
  restoreReads();

  await pressButton('Try again');

  expect(await screen.findByText('Ana')).toBeOnTheScreen();
});
