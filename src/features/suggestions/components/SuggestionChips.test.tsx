import { screen } from '@testing-library/react-native';

import { EMPTY_DETAILS } from '@/features/memories/schema';
import { createLabel } from '@/features/memories/services/createLabel';
import { setEditedText } from '@/features/memories/services/setEditedText';
import { addRenderableMemory, readDetails } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';
import { createFakeRecognizer } from '@test/fakeRecognizer';
import { renderApp } from '@test/screens/renderApp';
import { pressButton } from '@test/screens/screenActions';

const TEXT = 'Happy Birthday\n14th June 2024\nLove,\nRose';
const INITIAL_DETAILS = { ...EMPTY_DETAILS, title: 'Keepsake 12' };

let services;
let memoryId;

beforeEach(async () => {
  services = await createTestServices({ recognizer: createFakeRecognizer(TEXT) });
  await createLabel(services, 'person', 'Rose');
  memoryId = await addRenderableMemory(services, INITIAL_DETAILS);
});

it.each([
  ['Use as title', '“Happy Birthday”', { title: 'Happy Birthday' }],
  ['Add occasion', 'Birthday', { occasion: 'Birthday' }],
  ['Add date', '14 Jun 2024', { memoryDate: '2024-06-14' }],
  ['Add person', 'From Rose', { senders: ['Rose'] }],
])(
  'applies only the tapped "%s" chip, and undoes it on a second tap',
  async (action, label, changes) => {
    await renderApp(services, `/memory/${memoryId}`);

    await pressButton(`${action}: ${label}`);
    await screen.findByRole('button', { name: `Remove ${label}` });
    expect(await readDetails(services, memoryId)).toEqual({ ...INITIAL_DETAILS, ...changes });

    await pressButton(`Remove ${label}`);
    await screen.findByRole('button', { name: `${action}: ${label}` });
    expect(await readDetails(services, memoryId)).toEqual(INITIAL_DETAILS);
  },
);

it('reads edited text instead of the recognised text', async () => {
  await setEditedText(services, memoryId, 'Christmas 1987');
  await renderApp(services, `/memory/${memoryId}`);

  expect(await screen.findByRole('button', { name: 'Add date: 1987' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Birthday/ })).toBeNull();
});
