import { act, screen } from '@testing-library/react-native';

import { deleteMemories } from '@/features/memories/services/deleteMemories';
import {
  addMemory,
  exchangeRecords,
  listTitles,
  readDetails,
  setImages,
  storeStubImage,
  storeStubImages,
} from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/screens/renderApp';
import { pressAlertButton, pressButton } from '@test/screens/screenActions';
import { setWindow } from '@test/screens/setWindow';

const details = {
  title: 'Robin card',
  occasion: 'Holiday',
  memoryDate: '1987-12',
  senders: ['Edith'],
  recipients: ['Clara'],
  tags: ['birds'],
  notes: 'It stood on the mantelpiece.',
};

async function renderMemory() {
  const services = await createTestServices();
  const images = [await storeStubImage(services), await storeStubImage(services, 'inside')];
  const memoryId = await addMemory(services, details, images);
  await renderApp(services, `/memory/${memoryId}`);
  await screen.findByText(details.notes);
  return { services, memoryId };
}

it('shows every detail', async () => {
  await renderMemory();
  for (const text of ['Robin card', 'Holiday · Dec 1987', 'Edith', 'Clara', '# birds']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('saves the treasured marker', async () => {
  const { services, memoryId } = await renderMemory();
  await pressButton('Mark as treasured');

  await screen.findByRole('button', { name: 'Remove from treasured' });
  expect(await readDetails(services, memoryId)).toEqual({ ...details, treasured: true });
});

it('opens the viewer at the selected image', async () => {
  await renderMemory();
  await pressButton(/^Inside/);
  await pressButton(/^Enlarge Inside/);

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});

it.each([
  ['a person', 'Edith', 'Edith'],
  ['a tag', '# birds', '# birds'],
  ['the occasion', 'Holiday · Dec 1987', 'Holiday'],
])('opens the memories of %s, from where Back returns', async (_kind, buttonName, heading) => {
  await renderMemory();
  await pressButton(buttonName);
  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Robin card/ })).toBeOnTheScreen();

  await pressButton('Back');
  expect(await screen.findByText(details.notes)).toBeOnTheScreen();
});

it.each([
  [1, 'row'],
  [1.5, 'column'],
])('at font scale %s lays out a label and its value as a %s', async (fontScale, flexDirection) => {
  setWindow({ fontScale });
  await renderMemory();
  expect(screen.getAllByTestId('field-row')[0]).toHaveStyle({ flexDirection });
});

describe('deletion', () => {
  it('deletes the memory and closes after confirmation', async () => {
    const { services } = await renderMemory();
    await pressButton('Delete memory');
    await pressAlertButton(services, 'Delete');

    expect(await screen.findByRole('tab', { name: 'Gallery' })).toBeOnTheScreen();
    expect(await listTitles(services)).toEqual([]);
  });

  it('keeps the memory when the confirmation is cancelled', async () => {
    const { services } = await renderMemory();
    await pressButton('Delete memory');
    await pressAlertButton(services, 'Cancel');

    expect(await listTitles(services)).toEqual(['Robin card']);
  });

  it('explains that the open memory was deleted elsewhere', async () => {
    const { services, memoryId } = await renderMemory();
    await act(() => deleteMemories(services, [memoryId]));

    expect(await screen.findByText('This memory has gone')).toBeOnTheScreen();
  });
});

describe('after two devices changed the images', () => {
  async function renderMergedMemory(imageCount, changeImages) {
    const devices = [await createTestServices(), await createTestServices()];
    const images = await storeStubImages(devices[0], imageCount);
    const memoryId = await addMemory(devices[0], details, images);
    await exchangeRecords(...devices);
    for (const [deviceIndex, device] of devices.entries()) {
      await setImages(device, memoryId, await changeImages({ images, device, deviceIndex }));
    }
    await exchangeRecords(...devices);
    await renderApp(devices[0], `/memory/${memoryId}`);
  }

  it('explains a memory with no images', async () => {
    await renderMergedMemory(2, ({ images, deviceIndex }) => [images[deviceIndex]]);
    expect(await screen.findByText('This memory has no photos')).toBeOnTheScreen();
  });

  it('says how many images exceed the limit', async () => {
    await renderMergedMemory(19, async ({ images, device }) => [
      ...images,
      await storeStubImage(device),
    ]);
    expect(await screen.findByText(/all 21 were kept\. Remove 1 /)).toBeOnTheScreen();
  });
});
