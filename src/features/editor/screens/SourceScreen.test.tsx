import { screen, waitFor } from 'expo-router/testing-library';

import { createTestServices } from '@test/createTestServices';
import { createDraft } from '@test/draftFixtures';
import { renderApp } from '@test/screens/renderApp';
import { pressButton, setSwitch } from '@test/screens/screenActions';

describe('source sheet', () => {
  it.each([
    ['Camera', /^\/draft\/.+\/capture\?batch=1$/],
    ['Photo library', /^\/batch\/import$/],
  ])('opens %s in batch mode when Several keepsakes is on', async (label, expectedUrl) => {
    const services = await createTestServices();
    // The picker stays open, because cancelling it would close the screen.
    services.photoLibrary.pickPhotos = () => new Promise(() => {});
    await renderApp(services, '/add');

    await setSwitch('Several keepsakes in one go', true);
    await pressButton(label);

    await waitFor(() => expect(screen.getPathnameWithParams()).toMatch(expectedUrl));
  });

  it('states how many more photos an existing draft can take', async () => {
    const services = await createTestServices();

    await renderApp(services, `/add?draftId=${await createDraft(services, 3)}`);

    expect(screen.getByText('Choose up to 17 photos')).toBeOnTheScreen();
  });
});
