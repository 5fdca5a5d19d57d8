import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { deleteLabel } from '@/features/memories/services/deleteLabel';
import { mergeLabels } from '@/features/memories/services/mergeLabels';
import { recognizePendingImages } from '@/features/recognition/services/recognitionQueue';
import { addRenderableMemory, getLabelId } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/screens/renderApp';
import { pressButton } from '@test/screens/screenActions';

let services;

const getSearchField = () => screen.getByLabelText('Search memories');
const typeQuery = (text) => fireEvent.changeText(getSearchField(), text);
const listRecentQueries = () =>
  services.settings.getState().recentSearches.map(({ query }) => query);

async function selectFilter(chipName, optionName) {
  await pressButton(chipName);
  fireEvent.press(await screen.findByRole('checkbox', { name: new RegExp(optionName) }));
  await pressButton('Done');
}

beforeEach(async () => {
  services = await createTestServices();
  await addRenderableMemory(services, {
    title: 'Robin in snow',
    senders: ['Rose'],
    occasion: 'Holiday',
    memoryDate: '1987',
  });
  await addRenderableMemory(services, {
    title: 'Ferry ticket',
    senders: ['Ben'],
    tags: ['boats'],
    memoryDate: '1994-08',
  });
  await addRenderableMemory(services, {
    title: 'Rocket drawing',
    treasured: true,
    memoryDate: '2020',
  });
  await recognizePendingImages(services);
  await renderApp(services, '/search');
  await screen.findByText('Find it by any word');
});

it.each([
  ['Occasion', 'Holiday', 'Robin in snow'],
  ['Person', 'Ben', 'Ferry ticket'],
  ['Tag', 'boats', 'Ferry ticket'],
])('filters by %s without a query', async (chipName, optionName, expectedTitle) => {
  await selectFilter(chipName, optionName);
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '1 memory' })).toBeOnTheScreen();
});

it('filters by the range between two tapped years', async () => {
  for (const name of ['Years', '1994', '1987', 'Done']) await pressButton(name);
  expect(await screen.findByText('2 memories')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove 1987–1994' })).toBeOnTheScreen();
});

it('keeps the query when Clear filters removes a filter', async () => {
  await pressButton('Treasured');
  typeQuery('ferry');
  await pressButton('Clear filters');
  expect(await screen.findByText('Ferry ticket')).toBeOnTheScreen();
});

it('clears the query when Clear filters has no filter to remove', async () => {
  typeQuery('xylophone');
  await pressButton('Clear filters');
  expect(getSearchField()).toHaveDisplayValue('');
});

it('lists partial matches under Nothing matched', async () => {
  typeQuery('the card from Rose with the robin');
  expect(await screen.findByText('Nothing matched')).toBeOnTheScreen();
  expect(screen.getByText('Close matches')).toBeOnTheScreen();
  expect(screen.getByText('Robin in snow')).toBeOnTheScreen();
});

it('follows a merge of the filtered person', async () => {
  await selectFilter('Person', 'Rose');
  const [roseId, benId] = await Promise.all(
    ['Rose', 'Ben'].map((name) => getLabelId(services, 'person', name)),
  );
  await act(() => mergeLabels(services, 'person', roseId, benId));
  expect(await screen.findByText('2 memories')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove Ben' })).toBeOnTheScreen();
});

it('drops the filter of a deleted tag', async () => {
  await selectFilter('Tag', 'boats');
  await act(async () => deleteLabel(services, 'tag', await getLabelId(services, 'tag', 'boats')));
  expect(await screen.findByRole('button', { name: 'Tag' })).toBeOnTheScreen();
});

it('records a query when it is submitted, not while it is typed', async () => {
  typeQuery('rob');
  typeQuery('robin');
  fireEvent(getSearchField(), 'submitEditing');
  await screen.findByText('Robin in snow');
  expect(listRecentQueries()).toEqual(['robin']);
});

it('records a query when a result is opened', async () => {
  typeQuery('ferry');
  await pressButton(/Ferry ticket/);
  await screen.findByText('What it says');
  expect(listRecentQueries()).toEqual(['ferry']);
});

describe('with a recent search', () => {
  beforeEach(() =>
    act(() =>
      services.settings.saveState({ recentSearches: [{ query: 'rocket', searchedAt: 1 }] }),
    ),
  );

  it('repeats it in one tap', async () => {
    await pressButton('rocket');
    expect(await screen.findByText('Rocket drawing')).toBeOnTheScreen();
  });

  it('still shows it for punctuation alone', () => {
    typeQuery('"*(');
    expect(screen.getByRole('button', { name: 'rocket' })).toBeOnTheScreen();
  });

  it('clears the history', async () => {
    await pressButton('Clear recent searches');
    await waitFor(() => expect(listRecentQueries()).toEqual([]));
  });
});

it('keeps the later results when an earlier query finishes last', async () => {
  const { query } = services.database;
  let finishSlowQuery;
  const slowQuery = new Promise((resolve) => (finishSlowQuery = resolve));
  jest.spyOn(services.database, 'query').mockImplementation(async (statement, parameters) => {
    if (String(parameters).includes('ferry')) await slowQuery;
    return query(statement, parameters);
  });
  typeQuery('ferry');
  await screen.findByLabelText('Loading');
  typeQuery('rocket');
  await screen.findByText('Rocket drawing');

  finishSlowQuery();
  await act(() => delay(50));

  expect(screen.getByText('Rocket drawing')).toBeOnTheScreen();
  expect(screen.queryByText('Ferry ticket')).toBeNull();
});

it('keeps the query after a failed search, and retries it', async () => {
  const query = jest
    .spyOn(services.database, 'query')
    .mockRejectedValue(new Error('disk I/O error'));
  typeQuery('ferry');
  await screen.findByText('Search didn’t finish');
  query.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByText('Ferry ticket')).toBeOnTheScreen();
});

it('plays the results as a montage', async () => {
  typeQuery('ro');
  await pressButton('Play montage');
  expect(await screen.findByText(/1 of 2/)).toBeOnTheScreen();
});
