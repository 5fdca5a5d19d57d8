import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getMemory } from '@/features/memories/services/getMemory';
import { listLabels } from '@/features/memories/services/listLabels';
import { listMemoryIds } from '@/features/memories/services/listMemoryIds';
import { createTestServices } from '@test/createTestServices';
import { createSavedMemory } from '@test/draftFixtures';
import { renderApp } from '@test/screens/renderApp';
import {
  findAlert,
  pressAlertButton,
  pressButton,
  pressControl,
  typeText,
} from '@test/screens/screenActions';

let services;

async function selectAllMemories(detailsList) {
  services = await createTestServices();
  for (const details of detailsList)
    await createSavedMemory(services, 1, { title: 'Card', ...details });
  await renderApp(services);
  await pressButton('Select');
  await pressButton('Select all');
  await screen.findByText(`${detailsList.length} selected`);
}

// Selection mode has a Done button too, behind the sheet.
function pressPickerDone() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Done' }).at(-1));
}

async function readValues(getValue) {
  const memoryIds = await listMemoryIds(services, {});
  const memories = await Promise.all(memoryIds.map((id) => getMemory(services, id)));
  return memories.reverse().map(getValue);
}

describe('BulkEditBar', () => {
  it('sets a sender on 40 selected memories in at most 4 taps', async () => {
    await selectAllMemories([{ senders: ['Rose'] }, ...Array(39).fill({})]);
    const press = jest.spyOn(fireEvent, 'press');

    await pressButton('People');
    await pressButton('Who is it from?');
    await pressControl('checkbox', 'Rose');
    pressPickerDone();

    await screen.findByText('Rose added to 40 memories');
    expect(press).toHaveBeenCalledTimes(4);
    expect(await listLabels(services, 'person')).toMatchObject([{ name: 'Rose', memoryCount: 40 }]);
  });

  it('adds a tag beside the existing ones', async () => {
    await selectAllMemories([{ tags: ['flowers'] }, {}]);

    await pressButton('Tags');
    await typeText('Find or add a tag', 'shoebox');
    pressPickerDone();

    await screen.findByText('# shoebox added to 2 memories');
    expect(await readValues(({ tags }) => tags.map(({ name }) => name))).toEqual([
      ['flowers', 'shoebox'],
      ['shoebox'],
    ]);
  });

  it('sets the occasion', async () => {
    await selectAllMemories([{ occasion: 'Travel' }, {}]);

    await pressButton('Occasion');
    await pressControl('radio', 'Birthday');

    await screen.findByText('2 memories set to Birthday');
    expect(await readValues(({ occasion }) => occasion.name)).toEqual(['Birthday', 'Birthday']);
  });

  it('keeps each occasion when the picker closes with none chosen', async () => {
    await selectAllMemories([{ occasion: 'Travel' }]);

    await pressButton('Occasion');
    pressPickerDone();

    await screen.findByRole('button', { name: 'Occasion', disabled: false });
    expect(await readValues(({ occasion }) => occasion?.name)).toEqual(['Travel']);
  });

  it('restores each memory’s own date on Undo', async () => {
    await selectAllMemories([{ memoryDate: '1978' }, {}]);
    await pressButton('Date');
    await pressButton('Today');

    await pressButton('Undo');

    await screen.findByText('Change undone');
    expect(await readValues(({ memoryDate }) => memoryDate)).toEqual(['1978', null]);
  });

  it('marks the selection as treasured', async () => {
    await selectAllMemories([{}, {}]);

    await pressButton('More');
    await pressButton('Mark as treasured');

    await screen.findByText('2 memories treasured');
    expect(await readValues(({ treasured }) => treasured)).toEqual([true, true]);
  });
});

describe('bulk delete', () => {
  beforeEach(async () => {
    await selectAllMemories([{}, {}, {}]);
    await pressButton('More');
    await pressButton('Delete');
  });

  it('confirms with the count, the consequence and the missing backup', async () => {
    expect(await findAlert(services)).toMatchObject({
      title: 'Delete 3 memories?',
      message: 'This is for good, on every device. None of them has a backup.',
    });
  });

  it('deletes nothing on Cancel', async () => {
    await pressAlertButton(services, 'Cancel');

    await screen.findByRole('button', { name: 'More', disabled: false });
    expect(await listMemoryIds(services, {})).toHaveLength(3);
  });

  it('deletes the selection and ends selection mode', async () => {
    await pressAlertButton(services, 'Delete');

    await screen.findByText('3 memories deleted');
    await waitFor(() => expect(screen.queryByText(/selected/)).toBeNull());
    expect(await listMemoryIds(services, {})).toEqual([]);
  });
});
