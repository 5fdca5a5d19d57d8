import { fireEvent, screen } from '@testing-library/react-native';

import { listMemoryIds } from '@/features/memories/services/listMemoryIds';
import { readContent } from '@test/archiveFixtures';
import { openCamera, takePhoto } from '@test/captureActions';
import { createTestServices } from '@test/createTestServices';
import { pressButton } from '@test/renderApp';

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
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Garden card');
  await pressButton('Save memory');
  await screen.findByText('Delete memory');

  const [memoryId] = await listMemoryIds(services, {});
  const { images } = await readContent(services, memoryId);
  expect(images.map(({ role }) => role)).toEqual(['front', 'back', 'extra', 'extra']);
});
