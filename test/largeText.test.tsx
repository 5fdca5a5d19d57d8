import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { KeepsakeImage } from '@/features/images';
import { MAX_BAR_FONT_SCALE } from '@/shared/theme/tokens';
import { createFakeCloud } from '@dev/fakeSyncStore';

import { addMemory } from './archiveFixtures';
import { createTestServices } from './createTestServices';
import { createDraft } from './draftFixtures';
import { openCamera } from './screens/captureActions';
import { renderApp } from './screens/renderApp';
import { renderDetailsForm } from './screens/renderDetailsForm';
import { pressButton } from './screens/screenActions';
import { setWindow } from './screens/setWindow';
import { createFakeCloudDevice } from './sync/devices';

const getFlexDirection = ({ props }) => StyleSheet.flatten(props.style).flexDirection ?? 'column';
const listIllustrations = () =>
  screen.queryAllByTestId('fanned-cards', { includeHiddenElements: true });

async function renderArchive(url) {
  const services = await createTestServices();
  await addMemory(services, { title: 'Robin card', memoryDate: '1987-12', senders: ['Edith'] });
  await renderApp(services, url);
}

describe.each([
  { fontScale: 1, flexDirection: 'row', tileWidth: 110, verb: 'shows', expectedCount: 1 },
  { fontScale: 2, flexDirection: 'column', tileWidth: 350, verb: 'hides', expectedCount: 0 },
])('at font scale $fontScale', ({ fontScale, flexDirection, tileWidth, verb, expectedCount }) => {
  beforeEach(() => setWindow({ fontScale }));

  it(`makes a Timeline tile ${tileWidth} points wide`, async () => {
    await renderArchive('/timeline');

    const tile = await screen.findByRole('button', { name: /^Robin card/ });
    expect(tile).toHaveStyle({ width: tileWidth });
  });

  it(`${verb} the montage label in a Timeline year heading`, async () => {
    await renderArchive('/timeline');
    await screen.findByText('Robin card');

    expect(screen.queryAllByText('Play montage')).toHaveLength(expectedCount);
  });

  it(`${verb} the cover beside a name in People`, async () => {
    await renderArchive('/people');

    const row = await screen.findByRole('button', { name: /^Edith/ });
    expect(within(row).UNSAFE_queryAllByType(KeepsakeImage)).toHaveLength(expectedCount);
  });

  it(`lays out a search result as a ${flexDirection}`, async () => {
    await renderArchive('/search');
    fireEvent.changeText(await screen.findByLabelText('Search memories'), 'edith');

    const result = await screen.findByRole('button', { name: /Robin card/ });
    expect(getFlexDirection(result)).toBe(flexDirection);
  });

  it(`lays out a field of the Details form as a ${flexDirection}`, async () => {
    await renderDetailsForm(await createTestServices());

    const [field] = await screen.findAllByTestId('field-row');
    expect(getFlexDirection(field)).toBe(flexDirection);
  });

  it(`lays out an adjustment of Edit Images as a ${flexDirection}`, async () => {
    const services = await createTestServices();
    await renderApp(services, `/draft/${await createDraft(services, 1)}/images`);
    await pressButton('Adjust');

    const [row] = await screen.findAllByTestId('adjustment-row');
    expect(getFlexDirection(row)).toBe(flexDirection);
  });

  it(`${verb} the illustration above the backup button`, async () => {
    await renderArchive('/settings/backup');
    await screen.findByRole('button', { name: 'Back up now' });

    expect(listIllustrations()).toHaveLength(expectedCount);
  });

  it(`${verb} the illustration above the sync button`, async () => {
    await renderApp(await createFakeCloudDevice(createFakeCloud('online')), '/settings/cloud');
    await screen.findByText('Up to date');

    expect(listIllustrations()).toHaveLength(expectedCount);
  });
});

describe('controls that cannot scroll', () => {
  beforeEach(() => setWindow({ width: 320, height: 568, fontScale: 2 }));

  it.each(['Start with the front', 'Skip', 'Done'])(
    'limits the font scale of "%s" in the camera',
    async (text) => {
      await openCamera(await createTestServices());

      expect(await screen.findByText(text)).toHaveProp('maxFontSizeMultiplier', MAX_BAR_FONT_SCALE);
    },
  );

  it('limits the font scale of the date picker footer', async () => {
    await renderDetailsForm(await createTestServices());
    await pressButton('Choose a date');

    const label = await screen.findByText('I don’t know');
    expect(label).toHaveProp('maxFontSizeMultiplier', MAX_BAR_FONT_SCALE);
  });

  it('gives a navigation bar title the width between the controls', async () => {
    await renderDetailsForm(await createTestServices());

    expect(await screen.findByRole('heading', { name: 'Details' })).toHaveStyle({ flex: 1 });
  });
});
