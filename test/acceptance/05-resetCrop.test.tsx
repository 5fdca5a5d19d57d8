import { screen } from '@testing-library/react-native';

import { createTestServices } from '../createTestServices';
import { createDraftWithImages, getDraftImages } from '../draftFixtures';
import { renderApp } from '../screens/renderApp';
import { pressButton } from '../screens/screenActions';

it('shows the whole image at 0° with its adjustments unchanged after Reset crop', async () => {
  const services = await createTestServices();
  const adjustments = { brightness: 28, contrast: 5, warmth: -34 };
  const crop = { x: 0, y: 0.5, w: 0.5, h: 0.5 };
  const draftId = await createDraftWithImages(services, [{ crop, rotation: 90, ...adjustments }]);
  await renderApp(services, `/draft/${draftId}/images`);
  await screen.findByRole('img', { name: 'Cropped image, rotated 90°' });

  await pressButton('Reset crop');
  await pressButton('Adjust');

  expect(screen.getByRole('img', { name: 'Whole image' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Brightness')).toHaveAccessibilityValue({ now: 28 });
  expect(screen.getByLabelText('Contrast')).toHaveAccessibilityValue({ now: 5 });
  expect(screen.getByLabelText('Warmth')).toHaveAccessibilityValue({ now: -34 });
  const [{ edits }] = getDraftImages(services, draftId);
  expect(edits).toEqual({ crop: null, corners: null, rotation: 0, ...adjustments });
});
