import { screen } from '@testing-library/react-native';

import { listMemoryIds } from '@/features/memories/services/listMemoryIds';

import { readContent } from '../archiveFixtures';
import { createTestServices } from '../createTestServices';
import { openCamera, takePhoto } from '../screens/captureActions';
import { pressButton, typeText } from '../screens/screenActions';

it('saves front, back and two extras in order when the inside is skipped', async () => {
  const services = await createTestServices();
  await openCamera(services);

  await takePhoto();
  await pressButton('Skip');
  await takePhoto();
  await takePhoto();
  await takePhoto();
  await pressButton('Done');
  await pressButton('Next');
  await typeText('Title', 'Garden card');
  await pressButton('Save memory');
  await screen.findByText('Delete memory');

  const [memoryId] = await listMemoryIds(services, {});
  const { images } = await readContent(services, memoryId);
  expect(images.map(({ role }) => role)).toEqual(['front', 'back', 'extra', 'extra']);
});
