import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addPhotos, saveDraft, startDraft, startEditDraft } from '@/features/editor';
import { waitForCornerDetection } from '@/features/editor/services/cornerDetection';
import { addExample } from '@/features/memories/services/addExample';
import { getMemory } from '@/features/memories/services/getMemory';
import { createTestServices, listStoredFiles } from '@test/createTestServices';
import { createDraftWithImages, getDraftImages } from '@test/draftFixtures';
import { createPickedPhoto } from '@test/fakePhotoLibrary';
import { getSampleUri } from '@test/getSampleUri';
import { renderApp } from '@test/screens/renderApp';
import {
  findAlert,
  performAccessibilityAction,
  pressAlertButton,
  pressButton,
} from '@test/screens/screenActions';

const CORNERS = [
  { x: 0.2, y: 0.1 },
  { x: 0.8, y: 0.2 },
  { x: 0.9, y: 0.9 },
  { x: 0.1, y: 0.8 },
];

let services;
let draftId;

beforeEach(async () => {
  services = await createTestServices();
});

async function openDraft(id) {
  draftId = id;
  await renderApp(services, `/draft/${id}/images`);
}

async function openImages(...editsList) {
  await openDraft(await createDraftWithImages(services, editsList));
}

const getImages = () => getDraftImages(services, draftId);

describe('crop', () => {
  it('moves a corner with an accessibility action', async () => {
    await openImages({ corners: CORNERS });

    await performAccessibilityAction('Top left corner', 'moveRight');

    expect(getImages()[0].edits.corners).toEqual(CORNERS.with(0, { x: 0.25, y: 0.1 }));
  });

  it('replaces corners with their bounding box in Free', async () => {
    await openImages({ corners: CORNERS });

    await pressButton('Free');

    expect(getImages()[0].edits).toMatchObject({
      corners: null,
      crop: { x: 0.1, y: 0.1, w: 0.8, h: 0.8 },
    });
  });

  it('restores the corners on returning from Free to Edges', async () => {
    await openImages({ corners: CORNERS });

    await pressButton('Free');
    await pressButton('Edges');

    expect(getImages()[0].edits).toMatchObject({ corners: CORNERS, crop: null });
  });

  it('finds the paper again when Edges follows Reset crop', async () => {
    const id = await startDraft(services);
    await addPhotos(services, id, [
      createPickedPhoto(getSampleUri('photos/birthday-garden-front.jpg')),
    ]);
    await waitForCornerDetection(services, id);
    await openDraft(id);
    await pressButton('Reset crop');
    await screen.findByRole('img', { name: 'Whole image' });

    await pressButton('Edges');

    expect(await screen.findByRole('img', { name: 'Cropped image' })).toBeOnTheScreen();
  });

  it('crops a landscape image to a portrait ratio', async () => {
    await openImages({});

    await pressButton('Ratio');
    fireEvent.press(screen.getByRole('tab', { name: 'Portrait' }));
    fireEvent.press(screen.getByRole('radio', { name: '4:3' }));

    expect(getImages()[0].edits.crop).toEqual({ x: 0.3125, y: 0, w: 150 / 400, h: 1 });
  });
});

describe('adjust', () => {
  it('stops a slider at 100', async () => {
    await openImages({ warmth: 95 });

    await pressButton('Adjust');
    await performAccessibilityAction('Warmth', 'increment');

    expect(screen.getByText('+100')).toBeOnTheScreen();
  });

  it('returns one value to 0 when it is tapped', async () => {
    await openImages({ brightness: 30, warmth: 20 });

    await pressButton('Adjust');
    await pressButton('Reset brightness');

    expect(getImages()[0].edits).toMatchObject({ brightness: 0, warmth: 20 });
  });
});

describe('images', () => {
  it('rotates only the selected image', async () => {
    await openImages({}, {});

    await pressButton('Extra, image 2 of 2');
    await pressButton('Rotate');

    expect(getImages().map(({ edits }) => edits.rotation)).toEqual([0, 90]);
  });

  it('changes the role of the selected image', async () => {
    await openImages({});

    await pressButton('Side');
    fireEvent.press(screen.getByRole('radio', { name: 'Inside' }));

    expect(screen.getByRole('button', { name: 'Inside, image 1 of 1' })).toBeSelected();
  });

  it('reorders with an accessibility action', async () => {
    await openImages({}, {});

    await performAccessibilityAction('Front, image 1 of 2', 'moveLater');

    expect(getImages().map(({ role }) => role)).toEqual(['extra', 'front']);
  });

  it('states the limit instead of adding a 21st image', async () => {
    await openImages(...Array(20).fill({}));

    await pressButton('Add images');

    expect((await findAlert(services)).message).toBe('A memory can hold up to 20 images.');
  });

  it('offers no Add button for the example', async () => {
    await openDraft(await startEditDraft(services, await addExample(services)));

    await screen.findByRole('img', { name: 'Whole image' });
    expect(screen.queryByRole('button', { name: 'Add images' })).toBeNull();
  });

  it('loads the preview on Try again after a failure', async () => {
    const id = await createDraftWithImages(services, [{}]);
    const getFreeByteCount = jest.spyOn(services.files, 'getFreeByteCount').mockResolvedValue(0);
    await openDraft(id);
    await screen.findByText('Not enough space on this device');

    getFreeByteCount.mockRestore();
    await pressButton('Try again');

    expect(await screen.findByRole('img', { name: 'Whole image' })).toBeOnTheScreen();
  });
});

describe('delete', () => {
  it('removes the image and selects its neighbour', async () => {
    await openImages({}, {});

    await pressButton('Delete');
    await pressAlertButton(services, 'Delete');

    expect(await screen.findByRole('button', { name: 'Extra, image 1 of 1' })).toBeSelected();
  });

  it('keeps the last image when deleting the memory is cancelled', async () => {
    await openImages({});

    await pressButton('Delete');
    expect((await findAlert(services)).title).toBe('Delete the whole memory?');
    await pressAlertButton(services, 'Cancel');

    expect(getImages()).toHaveLength(1);
  });

  it('deletes a saved memory and its files with its last image', async () => {
    const memoryId = await saveDraft(services, await createDraftWithImages(services, [{}]));
    await openDraft(await startEditDraft(services, memoryId));
    await screen.findByRole('img', { name: 'Whole image' });

    await pressButton('Delete');
    await pressAlertButton(services, 'Delete memory');

    await waitFor(() => expect(screen.queryByText('Edit images')).not.toBeOnTheScreen());
    expect(await getMemory(services, memoryId)).toBeNull();
    expect(listStoredFiles(services)).toEqual([]);
  });
});
