import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { addMemory, failReads } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/screens/renderApp';
import { pressButton } from '@test/screens/screenActions';
import { setWindow } from '@test/screens/setWindow';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function renderTimeline() {
  await addMemory(services, { title: 'Bear', memoryDate: '2019-03-09', notes: 'Named Gerald' });
  await addMemory(services, { title: 'Ticket', memoryDate: '1978-10-14' });
  await addMemory(services, { title: 'Recipe', memoryDate: '1978' });
  await renderApp(services, '/timeline');
}

it('shows placeholders, and not the empty state, while loading', async () => {
  jest.spyOn(services.database, 'query').mockReturnValue(new Promise(() => {}));

  await renderApp(services, '/timeline');

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('Your years will gather here')).toBeNull();
});

it('shows the empty state and Add when the archive is empty', async () => {
  await renderApp(services, '/timeline');

  expect(await screen.findByText('Your years will gather here')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
});

it('loads after Try again when the first read failed', async () => {
  const restoreReads = failReads(services, 'timelineSections');
  await renderTimeline();
  await screen.findByText('The timeline didn’t load');
  restoreReads();

  await pressButton('Try again');

  expect(await screen.findByText('Bear')).toBeOnTheScreen();
});

it('names the section of year-only memories', async () => {
  await renderTimeline();

  expect(await screen.findByRole('heading', { name: 'Sometime in 1978' })).toBeOnTheScreen();
});

it('offers each year with its count under Jump to year', async () => {
  await renderTimeline();

  await pressButton('Jump to year');

  expect(await screen.findByRole('button', { name: '1978, 2 memories' })).toBeOnTheScreen();
});

it.each([
  ['1978', '1978'],
  ['October 1978', '1978-10'],
  ['Sometime in 1978', '1978-00'],
])('plays the montage of %s', async (title, period) => {
  await renderTimeline();

  fireEvent.press(await screen.findByHintText(title));

  const query = JSON.stringify({ period, order: 'timeline' });
  await waitFor(() => expect(routerScreen).toHaveSearchParams({ title, query }));
});

it('opens a memory beside the list on a tablet', async () => {
  setWindow({ width: 1180, height: 820 });
  await renderTimeline();

  await pressButton(/^Bear/);

  expect(await screen.findByText('Named Gerald')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Bear/, selected: true })).toBeOnTheScreen();
});
