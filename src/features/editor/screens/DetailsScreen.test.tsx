import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { router } from 'expo-router';

import { getMemory } from '@/features/memories/services/getMemory';
import { listMemoryIds } from '@/features/memories/services/listMemoryIds';
import { createTestServices } from '@test/createTestServices';
import { createSavedMemory } from '@test/draftFixtures';
import { renderDetailsForm } from '@test/screens/renderDetailsForm';
import { pressButton, setSwitch, typeText } from '@test/screens/screenActions';
import { setWindow } from '@test/screens/setWindow';

let services;

async function saveMemory(draftId) {
  await pressButton('Save memory');
  await waitFor(() => expect(screen).toHavePathname(`/memory/${draftId}`));
}

beforeEach(async () => {
  services = await createTestServices({ getCurrentTime: () => new Date(2026, 5, 14).getTime() });
});

describe('Details form', () => {
  it('saves the title, notes and treasured marker', async () => {
    const { draftId } = await renderDetailsForm(services, {});

    await typeText('Title', ' Sweet peas ');
    await typeText('Notes', 'From Mum’s garden');
    await setSwitch('Treasured', true);
    await saveMemory(draftId);

    expect(await getMemory(services, draftId)).toMatchObject({
      title: 'Sweet peas',
      notes: 'From Mum’s garden',
      treasured: true,
    });
  });

  it('removes the Add flow from the back stack after Save', async () => {
    await saveMemory((await renderDetailsForm(services)).draftId);

    await act(async () => router.back());

    expect(screen).toHavePathname('/');
  });

  it('opens the saved memory beside Gallery on a tablet', async () => {
    setWindow({ width: 1180, height: 820 });
    await renderDetailsForm(services);

    await pressButton('Save memory');

    expect(await screen.findByRole('heading', { name: 'Garden card' })).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
  });

  it('saves one memory when Save is tapped twice', async () => {
    const { draftId } = await renderDetailsForm(services);
    const saveButton = screen.getByRole('button', { name: 'Save memory' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await waitFor(() => expect(screen).toHavePathname(`/memory/${draftId}`));
    expect(await listMemoryIds(services, {})).toEqual([draftId]);
  });

  it('shows no error for an empty title before Save', async () => {
    await renderDetailsForm(services, {});

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['Give this memory a title', 'Title', '   '],
    ['A title can have up to 120 characters', 'Title', 'x'.repeat(121)],
    ['Notes can have up to 5,000 characters', 'Notes', 'x'.repeat(5001)],
  ])('shows "%s" and keeps the whole text', async (expectedMessage, label, text) => {
    await renderDetailsForm(services);

    await typeText(label, text);
    await pressButton('Save memory');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
    expect(await listMemoryIds(services, {})).toEqual([]);
  });

  it('keeps the form when the disk is full, and saves once there is space', async () => {
    const { draftId } = await renderDetailsForm(services);
    const freeSpace = jest.spyOn(services.files, 'getFreeByteCount').mockResolvedValue(0);

    await pressButton('Save memory');
    expect(await screen.findByText('Not enough space on this device')).toBeOnTheScreen();
    freeSpace.mockRestore();
    await saveMemory(draftId);

    expect(await getMemory(services, draftId)).toMatchObject({ title: 'Garden card' });
  });

  it('warns when a typed change cannot be stored in the draft', async () => {
    await renderDetailsForm(services);
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await typeText('Title', 'Sweet peas');

    expect(await screen.findByRole('alert')).toHaveTextContent(/will be lost if the app closes/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sweet peas');
  });

  it('adds a recent sender in one tap', async () => {
    await createSavedMemory(services, 1, { title: 'Robin', senders: ['Rose'] });
    const { getDetails } = await renderDetailsForm(services);

    await pressButton('Add sender: Rose');

    await waitFor(() => expect(getDetails().senders).toEqual(['Rose']));
  });

  it('sets today’s date in one tap', async () => {
    await renderDetailsForm(services);

    await pressButton('Today');

    expect(await screen.findByRole('button', { name: 'Date: 14 June 2026' })).toBeOnTheScreen();
  });
});
