import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { listMemoryIds } from '@/features/memories/services/listMemoryIds';
import { updateMemories } from '@/features/memories/services/updateMemories';
import { renderGallery } from '@test/screens/renderGallery';
import { pressButton, pressControl } from '@test/screens/screenActions';

describe('after a long press on a tile', () => {
  beforeEach(async () => {
    await renderGallery([{ title: 'Robin' }, { title: 'Bear', treasured: true }]);
    fireEvent(screen.getByRole('button', { name: /^Robin/ }), 'longPress');
    await screen.findByText('1 selected');
  });

  it('checks only that memory', () => {
    expect(screen.getByRole('checkbox', { name: /^Robin/ })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: /^Bear/ })).not.toBeChecked();
  });

  it('adds a pressed tile to the selection', () => {
    fireEvent.press(screen.getByRole('checkbox', { name: /^Bear/ }));
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it('replaces the tab bar with the bulk actions until Done', async () => {
    expect(screen.getByRole('button', { name: 'Tags' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Timeline' })).toBeNull();

    await pressButton('Done');

    expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeOnTheScreen();
  });

  it('clears the selection when the filter changes', async () => {
    await pressControl('tab', 'Treasured');
    expect(await screen.findByText('0 selected')).toBeOnTheScreen();
  });

  it('keeps the selection when the current segment is pressed again', async () => {
    await pressControl('tab', 'All');
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  it('offers Select none once everything is selected', async () => {
    await pressButton('Select all');
    await pressButton('Select none');
    expect(await screen.findByText('0 selected')).toBeOnTheScreen();
  });
});

it('selects every match of the filter, including pages that have not loaded', async () => {
  await renderGallery(range(160).map((index) => ({ treasured: index < 150 })));
  await pressControl('tab', 'Treasured');
  await pressButton('Select');
  await pressButton('Select all');

  expect(await screen.findByText('150 selected')).toBeOnTheScreen();
});

it('deselects a memory that a change removes from the filter', async () => {
  const services = await renderGallery([{ senders: ['Ana'] }, { senders: [] }]);
  await pressButton('Needs details');
  await pressButton('Select');
  await pressButton('Select all');
  await screen.findByText('2 selected');

  await updateMemories(services, await listMemoryIds(services, {}), { memoryDate: '1987' });

  expect(await screen.findByText('1 selected')).toBeOnTheScreen();
});
