import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { BackHandler, Platform } from 'react-native';

import { listDrafts } from '@/features/editor/services/draftStore';
import { addMemory, listTitles } from '@test/archiveFixtures';
import { createTestServices, restartServices } from '@test/createTestServices';
import { openBatchCamera, startNextItem, takePhoto } from '@test/screens/captureActions';
import { pressAlertButton, pressButton } from '@test/screens/screenActions';

const SENDERS = ['Ana', 'Ben', 'Cal', 'Dee', 'Eve', 'Rose'];

let services;

beforeEach(async () => {
  services = await createTestServices();
  await addMemory(services, { title: 'Earlier card', senders: SENDERS });
});

async function listBatchTitles() {
  await pressButton(/Review$/);
  await screen.findByText(/Have a look before the paper goes/);
  return (await listTitles(services)).slice(0, -1).reverse();
}

/** Photographs ten cards, front and inside, and counts every tap from Add to the end of Review. */
async function captureTenCards(chooseSender) {
  const press = jest.spyOn(fireEvent, 'press').mockClear();
  await openBatchCamera(services);
  for (const cardIndex of range(10)) {
    await chooseSender(cardIndex);
    await takePhoto();
    await takePhoto();
    await startNextItem();
  }
  const titles = await listBatchTitles();
  await pressButton('Done');
  await pressAlertButton(services, 'Not now');
  // The batch switch and the alert button are not pressed through fireEvent.press.
  return { titles, tapCount: press.mock.calls.length + 2 };
}

it('takes 38 taps for ten cards from one sender', async () => {
  const { titles, tapCount } = await captureTenCards(async (cardIndex) => {
    if (cardIndex > 0) return;
    await pressButton('From Rose');
    await pressButton('Pin From Rose');
  });

  expect(titles).toEqual(Array(10).fill('From Rose'));
  expect(tapCount).toBe(38);
});

it('takes 46 taps for ten cards from six known senders', async () => {
  const { titles, tapCount } = await captureTenCards((cardIndex) =>
    pressButton(`From ${SENDERS[cardIndex % 6]}`),
  );

  expect(titles).toEqual(range(10).map((cardIndex) => `From ${SENDERS[cardIndex % 6]}`));
  expect(tapCount).toBe(46);
});

it('clears an unpinned sender after each item', async () => {
  await openBatchCamera(services);
  await pressButton('From Rose');
  await takePhoto();
  await startNextItem();

  await takePhoto();

  expect(await listBatchTitles()).toEqual(['From Rose', 'Keepsake 3']);
});

it('keeps a sender that was chosen after the last capture when the process ends', async () => {
  await openBatchCamera(services);
  await takePhoto();

  await pressButton('From Rose');
  await screen.findByRole('button', { name: 'Pin From Rose' });

  const [draft] = listDrafts(await restartServices(services));
  expect(draft.content.details.senders).toEqual(['Rose']);
});

it('opens Review on Android Back between items', async () => {
  await openBatchCamera(services);
  await takePhoto();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await startNextItem();
  await screen.findByText('1 saved · Review');
  platform.restore();
  const [, pressBack] = addBackListener.mock.lastCall;

  pressBack();

  expect(await screen.findByText(/Have a look before the paper goes/)).toBeOnTheScreen();
});

describe('after a failed save', () => {
  beforeEach(async () => {
    await openBatchCamera(services);
    await takePhoto();
    jest.spyOn(services.files, 'getFreeByteCount').mockResolvedValue(0);
    await pressButton('Next item');
    await screen.findByText('A keepsake isn’t saved yet');
  });

  it('stops the camera', () => {
    expect(screen.queryByLabelText('Take photo')).toBeNull();
  });

  it('keeps the captures in a draft', async () => {
    const [draft] = listDrafts(await restartServices(services));

    expect(draft.content.images).toHaveLength(1);
  });

  it('saves the item on Try again', async () => {
    services.files.getFreeByteCount.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByText('1 saved · Review')).toBeOnTheScreen();
  });
});
