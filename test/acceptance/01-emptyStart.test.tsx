import { screen } from '@testing-library/react-native';

import { createTestServices } from '../createTestServices';
import { renderApp } from '../screens/renderApp';
import { pressControl } from '../screens/screenActions';

describe('a fresh install', () => {
  beforeEach(async () => renderApp(await createTestServices()));

  it('shows the welcome card in place of the gallery', async () => {
    expect(await screen.findByRole('button', { name: 'Add your first memory' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show an example' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'All' })).toBeNull();
  });

  it('has an empty Timeline', async () => {
    await pressControl('tab', 'Timeline');
    expect(await screen.findByText('Your years will gather here')).toBeOnTheScreen();
  });

  it('has an empty People list', async () => {
    await pressControl('tab', 'People');
    expect(await screen.findByText('No one here yet')).toBeOnTheScreen();
  });
});
