import { act, screen, waitFor } from 'expo-router/testing-library';

import { deleteMemories } from '@/features/memories/services/deleteMemories';
import { createTestServices, listStoredFiles, restartServices } from '@test/createTestServices';
import { createDraft, createSavedMemory } from '@test/draftFixtures';
import { renderApp } from '@test/screens/renderApp';
import { pressAlertButton, pressButton } from '@test/screens/screenActions';

import { listDrafts } from '../services/draftStore';
import { updateDraftDetails } from '../services/editDraft';
import { startEditDraft } from '../services/startDraft';

const CONTINUE_LABEL = /Continue your draft/;

let services;

beforeEach(async () => {
  services = await createTestServices();
  await services.settings.saveState({ exampleOffered: true });
});

describe('DraftNotice', () => {
  it('continues a described draft at the Details form after a restart', async () => {
    await createDraft(services);
    await renderApp(await restartServices(services));

    await pressButton(CONTINUE_LABEL);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Garden card');
  });

  it('continues a draft without details at Edit Images', async () => {
    const draftId = await createDraft(services, 1, {});
    await renderApp(services);

    await pressButton(CONTINUE_LABEL);

    await waitFor(() => expect(screen).toHavePathname(`/draft/${draftId}/images`));
  });

  it('shows older drafts on request', async () => {
    await createDraft(services, 1, { title: 'Older' });
    await createDraft(services, 1, { title: 'Newer' });
    await renderApp(services);
    expect(screen.queryByText(/Older/)).toBeNull();

    await pressButton('Show 1 more draft');

    expect(await screen.findByText(/Older/)).toBeOnTheScreen();
  });

  it('drops a kept edit when its memory is deleted', async () => {
    const memoryId = await startEditDraft(services, await createSavedMemory(services));
    await updateDraftDetails(services, memoryId, { title: 'Sweet peas' });
    await renderApp(services);
    await screen.findByText('Continue your changes');

    await act(() => deleteMemories(services, [memoryId]));

    await waitFor(() => expect(listDrafts(services)).toEqual([]));
  });

  it('discards a draft and its files after confirmation', async () => {
    await createDraft(services);
    await renderApp(services);

    await pressButton('Discard draft');
    await pressAlertButton(services, 'Discard');

    await waitFor(() => expect(listStoredFiles(services)).toEqual([]));
    expect(screen.queryByText(CONTINUE_LABEL)).toBeNull();
  });
});
