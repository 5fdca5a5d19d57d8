import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { deleteMemories } from '@/features/memories/services/deleteMemories';
import { getMemory } from '@/features/memories/services/getMemory';
import { createTestServices } from '@test/createTestServices';
import { addTestPhotos, createSavedMemory } from '@test/draftFixtures';
import { renderApp } from '@test/screens/renderApp';
import { findAlert, pressAlertButton, pressButton, typeText } from '@test/screens/screenActions';

import { listDrafts } from '../services/draftStore';

let services;
let memoryId;

function waitForMemoryDetail() {
  return waitFor(() => expect(screen).toHavePathname(`/memory/${memoryId}`));
}

beforeEach(async () => {
  services = await createTestServices();
  memoryId = await createSavedMemory(services);
  await renderApp(services, `/memory/${memoryId}`);
  await pressButton('Edit');
  await screen.findByRole('heading', { name: 'Edit memory' });
});

describe('editing a saved memory', () => {
  it('returns to the memory, which shows the saved change', async () => {
    await typeText('Title', 'Sweet peas');

    await pressButton('Save changes');

    expect(await screen.findByRole('heading', { name: 'Sweet peas' })).toBeOnTheScreen();
  });

  it('reaches Edit Images from the cover', async () => {
    await pressButton('Edit images');

    await waitFor(() => expect(screen).toHavePathname(`/draft/${memoryId}/images`));
  });

  it('leaves without a prompt or a draft when nothing changed', async () => {
    await pressButton('Back');

    await waitForMemoryDetail();
    await waitFor(() => expect(listDrafts(services)).toEqual([]));
  });

  it('prompts on the system back action too, and can stay', async () => {
    await typeText('Title', 'Sweet peas');

    await act(async () => router.back());
    await pressAlertButton(services, 'Carry on editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sweet peas');
  });

  it('leaves the memory untouched after Discard', async () => {
    await typeText('Title', 'Sweet peas');

    await pressButton('Back');
    await pressAlertButton(services, 'Discard');

    await waitForMemoryDetail();
    expect(await getMemory(services, memoryId)).toMatchObject({ title: 'Garden card' });
    expect(listDrafts(services)).toEqual([]);
  });

  it('resumes kept changes at the next Edit', async () => {
    await typeText('Title', 'Sweet peas');
    await pressButton('Back');
    await pressAlertButton(services, 'Keep draft');

    await pressButton('Edit');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Sweet peas');
  });

  it('says so when the memory was deleted meanwhile', async () => {
    await typeText('Title', 'Sweet peas');
    await act(() => deleteMemories(services, [memoryId]));

    await pressButton('Save changes');

    expect((await findAlert(services)).message).toContain('has been deleted');
  });

  it('opens the new photos as their own memory when it was deleted meanwhile', async () => {
    await act(() => addTestPhotos(services, memoryId, 1));
    await act(() => deleteMemories(services, [memoryId]));

    await pressButton('Save changes');

    expect(await screen.findByText(/saved as a new one/)).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: 'Garden card' })).toBeOnTheScreen();
  });
});
