import { screen, waitFor } from '@testing-library/react-native';

import { addMemory } from '@test/archiveFixtures';
import { createTestServices, restartServices } from '@test/createTestServices';
import { renderApp } from '@test/screens/renderApp';
import { renderGallery } from '@test/screens/renderGallery';
import {
  findAlert,
  listVisibleTexts,
  pressButton,
  pressControl,
} from '@test/screens/screenActions';
import { setWindow } from '@test/screens/setWindow';

const DAY_MS = 24 * 60 * 60 * 1000;

function expectTitles(expectedTitles) {
  return waitFor(() => expect(listVisibleTexts(/^\w+ card$/)).toEqual(expectedTitles));
}

describe('filters', () => {
  beforeEach(() =>
    renderGallery([
      {
        title: 'Robin card',
        occasion: 'Holiday',
        treasured: true,
        createdAt: Date.now() - 31 * DAY_MS,
      },
      {
        title: 'Bear card',
        occasion: 'Birthday',
        tags: ['animals'],
        createdAt: Date.now() - 29 * DAY_MS,
      },
      {
        title: 'Garden card',
        occasion: 'Birthday',
        treasured: true,
        memoryDate: '2024',
        senders: ['Ana'],
      },
    ]),
  );

  it('lists every memory, newest first', async () => {
    await expectTitles(['Garden card', 'Bear card', 'Robin card']);
  });

  it('lists treasured memories under Treasured', async () => {
    await pressControl('tab', 'Treasured');
    await expectTitles(['Garden card', 'Robin card']);
  });

  it('lists the last 30 days under Recently added', async () => {
    await pressControl('tab', 'Recently added');
    await expectTitles(['Garden card', 'Bear card']);
  });

  it.each([
    ['Holiday', ['Robin card']],
    ['# animals', ['Bear card']],
    ['Needs details', ['Bear card', 'Robin card']],
  ])('filters by the chip "%s"', async (chipLabel, expectedTitles) => {
    await pressButton(chipLabel);
    await expectTitles(expectedTitles);
  });

  it('combines a chip with the segment', async () => {
    await pressControl('tab', 'Treasured');
    await pressButton('Birthday');
    await expectTitles(['Garden card']);
  });

  it('clears a chip that is pressed again', async () => {
    await pressButton('Holiday');
    await expectTitles(['Robin card']);
    await pressButton('Holiday');
    await expectTitles(['Garden card', 'Bear card', 'Robin card']);
  });

  it('has no chip for an unused occasion', async () => {
    await screen.findByRole('button', { name: 'Birthday' });
    expect(screen.queryByRole('button', { name: 'Wedding' })).toBeNull();
  });

  it('resets an empty filter with "Show all memories"', async () => {
    await pressControl('tab', 'Treasured');
    await pressButton('# animals');
    await pressButton('Show all memories');
    await expectTitles(['Garden card', 'Bear card', 'Robin card']);
  });
});

describe('states', () => {
  it('shows placeholders, and no empty state, while the archive loads', async () => {
    const services = await createTestServices();
    jest.spyOn(services.database, 'query').mockReturnValue(new Promise(() => {}));
    await renderApp(services);

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText(/No memories yet|Show an example/)).toBeNull();
  });

  it('recovers its memories and chips from a failed read', async () => {
    const services = await createTestServices();
    await addMemory(services, { title: 'Robin card', occasion: 'Holiday' });
    const query = jest.spyOn(services.database, 'query').mockRejectedValue(new Error('I/O error'));
    await renderApp(services);
    await screen.findByText('Your memories didn’t load');

    query.mockRestore();
    await pressButton('Try again');

    await expectTitles(['Robin card']);
    expect(await screen.findByRole('button', { name: 'Holiday' })).toBeOnTheScreen();
  });

  it('does not show the welcome card again after "Add your first memory"', async () => {
    const services = await createTestServices();
    await renderApp(services);
    await pressButton('Add your first memory');
    await screen.findByText('Add a memory');
    screen.unmount();

    await renderApp(await restartServices(services));

    expect(await screen.findByText('No memories yet')).toBeOnTheScreen();
  });

  it('keeps the welcome card when the example cannot be stored', async () => {
    const getExampleImageUri = () => Promise.reject(new Error('ENOSPC'));
    const services = await createTestServices({ getExampleImageUri });
    await renderApp(services);
    await pressButton('Show an example');

    expect((await findAlert(services)).message).toContain('Not enough space on this device');
    expect(
      await screen.findByRole('button', { name: 'Show an example', disabled: false }),
    ).toBeOnTheScreen();
  });
});

it.each([
  ['2 columns on a phone', {}, 169],
  ['1 column at font scale 1.5', { fontScale: 1.5 }, 350],
  ['4 columns on a tablet in portrait', { width: 820, height: 1180 }, 186],
  ['6 columns on a tablet in landscape', { width: 1180, height: 820 }, 180],
])('sizes tiles for %s', async (_layout, window, expectedWidth) => {
  setWindow(window);
  await renderGallery([{ title: 'Robin card' }]);

  expect(screen.getByRole('button', { name: /^Robin card/ })).toHaveStyle({ width: expectedWidth });
});
