import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addMemory, readDetails, storeStubImages } from '@test/archiveFixtures';
import { createTestServices, restartServices } from '@test/createTestServices';
import { renderApp } from '@test/screens/renderApp';
import { pressAlertButton, pressButton, typeText } from '@test/screens/screenActions';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

it('keeps the montage speed after a restart', async () => {
  await renderApp(services, '/settings');
  await pressButton(/^Montage speed/);

  await pressButton('Slower');

  await screen.findByText('Each photo stays for 5 seconds.');
  expect((await restartServices(services)).settings.getState().montageSeconds).toBe(5);
});

it('applies the chosen appearance to native controls', async () => {
  services.setNativeAppearance = jest.fn();
  await renderApp(services, '/settings');
  await pressButton(/^Appearance/);

  fireEvent.press(await screen.findByText('Dark'));

  await waitFor(() => expect(services.setNativeAppearance).toHaveBeenLastCalledWith('dark'));
});

it('counts the stored memories and photos', async () => {
  await addMemory(services, {}, await storeStubImages(services, 3));

  await renderApp(services, '/settings');

  expect(await screen.findByText('1 memory, 3 photos')).toBeOnTheScreen();
});

it('offers the example after the welcome card has gone', async () => {
  await services.settings.saveState({ exampleOffered: true });
  await renderApp(services, '/settings');

  await pressButton(/^Show an example/);

  expect(await screen.findByText('Garden card for my 40th')).toBeOnTheScreen();
});

it('creates an occasion', async () => {
  await renderApp(services, '/settings/occasions');
  await pressButton('New occasion');

  await typeText('Name', 'Baptism');
  await pressButton('Add');

  expect(await screen.findByText('Baptism')).toBeOnTheScreen();
});

it('renames a tag on its memories', async () => {
  const memoryId = await addMemory(services, { tags: ['flowers'] });
  await renderApp(services, '/settings/tags');
  await pressButton(/^flowers/);
  await pressButton('Rename');

  fireEvent.changeText(await screen.findByDisplayValue('flowers'), 'garden');
  await pressButton('Save');

  await waitFor(async () =>
    expect((await readDetails(services, memoryId)).tags).toEqual(['garden']),
  );
});

it('keeps the memories of a deleted occasion', async () => {
  const memoryId = await addMemory(services, { occasion: 'Birthday' });
  await renderApp(services, '/settings/occasions');
  await pressButton(/^Birthday/);

  await pressButton('Delete');
  await pressAlertButton(services, 'Delete');

  await waitFor(async () => expect((await readDetails(services, memoryId)).occasion).toBeNull());
});
