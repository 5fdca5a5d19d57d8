import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createTestServices } from '@test/createTestServices';
import { createDraft, createPhotoUris, createUnreadableUri } from '@test/draftFixtures';
import { createFakeLimitedLibrary } from '@test/fakePhotoLibrary';
import { renderApp } from '@test/screens/renderApp';
import { findAlert, pressButton, pressControl } from '@test/screens/screenActions';
import { setAppState } from '@test/screens/setAppState';

import { listDrafts } from '../services/draftStore';

let services;

async function openLibrary(url = '/add') {
  await renderApp(services, url);
  await pressButton('Photo library');
}

async function findImportedImages() {
  await screen.findByRole('heading', { name: 'Edit images' });
  await act(() => Promise.all(services.drafts.pendingDetections.values()));
  return listDrafts(services).flatMap((draft) => draft.content.images);
}

beforeEach(async () => {
  services = await createTestServices({ openSystemSettings: jest.fn() });
  services.photoLibrary.pickedUris = await createPhotoUris(2);
});

describe('library import', () => {
  it('opens Edit Images with the picked photos', async () => {
    await openLibrary();

    expect(await findImportedImages()).toMatchObject([{ role: 'front' }, { role: 'extra' }]);
  });

  it('starts one draft when Photo library is tapped twice', async () => {
    await renderApp(services, '/add');
    const libraryButton = screen.getByRole('button', { name: 'Photo library' });

    fireEvent.press(libraryButton);
    fireEvent.press(libraryButton);

    expect(await findImportedImages()).toHaveLength(2);
    expect(listDrafts(services)).toHaveLength(1);
  });

  it('returns to Gallery without a draft when the picker is cancelled', async () => {
    services.photoLibrary.pickedUris = [];

    await openLibrary();

    await waitFor(() => expect(screen).toHavePathname('/'));
    await waitFor(() => expect(listDrafts(services)).toEqual([]));
  });

  it('limits the picker to the images that a draft can still take', async () => {
    const pickPhotos = jest.spyOn(services.photoLibrary, 'pickPhotos');

    await openLibrary(`/add?draftId=${await createDraft(services, 3)}`);

    expect(await findImportedImages()).toHaveLength(5);
    expect(pickPhotos.mock.calls).toEqual([[17]]);
  });

  it('names an unreadable file and offers the picker again', async () => {
    services.photoLibrary.pickedUris = [createUnreadableUri('letter.jpg')];

    await openLibrary();

    expect((await findAlert(services)).message).toContain('“letter.jpg”');
    expect(await screen.findByRole('button', { name: 'Choose photos' })).toBeEnabled();
  });
});

describe('with photo access denied', () => {
  beforeEach(async () => {
    services.photoLibrary.accessResult = { access: 'denied' };
    await openLibrary();
    await screen.findByText('Photo access is turned off');
  });

  it('opens the system settings', async () => {
    await pressButton('Open settings');

    await waitFor(() => expect(services.openSystemSettings).toHaveBeenCalled());
  });

  it('still offers the camera', async () => {
    const [{ id }] = listDrafts(services);

    await pressButton('Camera');

    await waitFor(() => expect(screen).toHavePathname(`/draft/${id}/capture`));
  });

  it('opens the picker when the user returns with access allowed', async () => {
    services.photoLibrary.accessResult = { access: 'all' };

    await setAppState('active');

    expect(await findImportedImages()).toHaveLength(2);
  });
});

describe('with limited photo access', () => {
  let uris;
  let library;

  beforeEach(async () => {
    uris = await createPhotoUris(3);
    library = createFakeLimitedLibrary(uris.slice(0, 2), uris.slice(2));
    services.photoLibrary.accessResult = { access: 'limited', library };
  });

  it('shows only the shared photos until Select more adds others', async () => {
    await openLibrary();
    expect(await screen.findAllByRole('checkbox')).toHaveLength(2);

    await pressButton('Select more');

    await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(3));
  });

  it('imports the photos in the order of selection', async () => {
    const loadPhoto = jest.spyOn(library, 'loadPhoto');
    await openLibrary();

    await pressControl('checkbox', 'Photo 2');
    await pressControl('checkbox', 'Photo 1');
    await pressButton('Add 2 photos');

    expect(await findImportedImages()).toHaveLength(2);
    expect(loadPhoto.mock.calls.flat()).toEqual([uris[1], uris[0]]);
  });

  it('refuses a selection beyond the image limit', async () => {
    await openLibrary(`/add?draftId=${await createDraft(services, 19)}`);

    await pressControl('checkbox', 'Photo 1');
    await pressControl('checkbox', 'Photo 2');

    expect(screen.getByText('You can choose up to 1 photo.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Photo 2' })).not.toBeChecked();
  });
});
