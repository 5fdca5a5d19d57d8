import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listLabelCounts, listTitles } from '../archiveFixtures';
import { createTestServices, listStoredFiles } from '../createTestServices';
import { renderApp } from '../screens/renderApp';
import { pressButton } from '../screens/screenActions';

describe('the example memory', () => {
  let services;

  beforeEach(async () => {
    services = await createTestServices();
    await renderApp(services);
  });

  it('appears as one badged memory', async () => {
    await pressButton('Show an example');

    expect(await screen.findByText('Example')).toBeOnTheScreen();
    expect(await listTitles(services)).toEqual(['Garden card for my 40th']);
  });

  it('is added once when the button is pressed twice', async () => {
    const button = await screen.findByRole('button', { name: 'Show an example' });
    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Example');
    expect(await listTitles(services)).toHaveLength(1);
  });

  it('leaves an empty archive when it is removed', async () => {
    await pressButton('Show an example');
    await pressButton('Remove example');

    expect(await screen.findByText('No memories yet')).toBeOnTheScreen();
    expect(await listTitles(services)).toEqual([]);
    expect(await listLabelCounts(services, 'person')).toEqual([]);
    expect(await listLabelCounts(services, 'tag')).toEqual([]);
    await waitFor(() => expect(listStoredFiles(services)).toEqual([]));
  });

  it('can be removed from its own screen', async () => {
    await pressButton('Show an example');
    await pressButton(/^Garden card/);
    await screen.findByRole('button', { name: 'Edit' });
    await pressButton('Remove example');

    expect(await screen.findByText('No memories yet')).toBeOnTheScreen();
  });
});
