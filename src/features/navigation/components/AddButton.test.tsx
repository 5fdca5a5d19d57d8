import { screen } from '@testing-library/react-native';

import { renderGallery } from '@test/screens/renderGallery';
import { pressControl } from '@test/screens/screenActions';

it('appears on the first three of the five tabs', async () => {
  await renderGallery([{ senders: ['Ana'] }]);
  const tabsWithButton = [];

  for (const tabName of ['Gallery', 'Timeline', 'People', 'Search', 'Settings']) {
    await pressControl('tab', tabName);
    await screen.findByRole('heading', { name: tabName });
    if (screen.queryByRole('button', { name: 'Add' })) tabsWithButton.push(tabName);
  }

  expect(tabsWithButton).toEqual(['Gallery', 'Timeline', 'People']);
});
