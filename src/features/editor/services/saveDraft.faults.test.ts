import { difference, isEqual, uniqWith } from 'es-toolkit';

import { NO_EDITS } from '@/features/images/utils/imageEdits';
import { getOriginalPath } from '@/features/images/utils/imagePaths';
import { getMemory } from '@/features/memories/services/getMemory';
import { getMemoryContent } from '@/features/memories/utils/getMemoryContent';
import { createTestServices, listStoredFiles } from '@test/createTestServices';
import { addTestPhotos, createDraft, createSavedMemory, getDraftImages } from '@test/draftFixtures';
import { listImagePaths } from '@test/imageFixtures';
import { FAULT_MODES, listFaultOutcomes, silenceWarnings } from '@test/injectFaults';

import { discardDraft } from './discardDraft';
import { findDraft } from './draftStore';
import { removeDraftImage, updateDraftDetails, updateDraftImage } from './editDraft';
import { saveDraft } from './saveDraft';
import { startEditDraft } from './startDraft';

function createNewDraft(services) {
  return createDraft(services, 2, { title: 'Garden card', senders: ['Ana'] });
}

async function createEditDraft(services) {
  const draftId = await startEditDraft(services, await createSavedMemory(services, 2));
  const [rotatedImage, removedImage] = getDraftImages(services, draftId);
  await updateDraftImage(services, draftId, rotatedImage.id, {
    edits: { ...NO_EDITS, rotation: 90 },
  });
  await removeDraftImage(services, draftId, removedImage.id);
  await addTestPhotos(services, draftId, 1);
  await updateDraftDetails(services, draftId, { title: 'Sweet peas', tags: ['flowers'] });
  return draftId;
}

async function readState(services, draftId) {
  const memory = await getMemory(services, draftId);
  const saved = memory && getMemoryContent(memory);
  const draft = findDraft(services, draftId)?.content ?? null;
  const savedPaths = listImagePaths(saved?.images ?? []);
  const draftImages = draft?.images ?? [];
  const storedPaths = listStoredFiles(services);
  return {
    saved,
    draft,
    missingPaths: difference([...savedPaths, ...draftImages.map(getOriginalPath)], storedPaths),
    orphanedPaths: difference(storedPaths, [...savedPaths, ...listImagePaths(draftImages)]),
  };
}

function listOutcomes(source, draftId, operation, faultMode) {
  return listFaultOutcomes(
    source,
    faultMode,
    (services) => operation(services, draftId),
    (services) => readState(services, draftId),
  );
}

silenceWarnings();

describe.each([
  ['a new memory', createNewDraft],
  ['an edit', createEditDraft],
])('the draft of %s', (_name, createTestDraft) => {
  let services;
  let draftId;
  let initialState;

  beforeAll(async () => {
    services = await createTestServices();
    draftId = await createTestDraft(services);
    initialState = { ...(await readState(services, draftId)), missingPaths: [], orphanedPaths: [] };
  });

  it.each(FAULT_MODES)(
    'is wholly saved or wholly kept when %s at any step of Save',
    async (_fault, faultMode) => {
      const savedState = { ...initialState, saved: initialState.draft, draft: null };

      const outcomes = await listOutcomes(services, draftId, saveDraft, faultMode);

      expect(uniqWith(outcomes, isEqual)).toEqual([
        { status: 'rejected', state: initialState },
        { status: 'fulfilled', state: savedState },
      ]);
    },
  );

  it.each(FAULT_MODES)(
    'is wholly kept or wholly gone when %s at any step of Discard',
    async (_fault, faultMode) => {
      const outcomes = await listOutcomes(services, draftId, discardDraft, faultMode);

      const states = outcomes.map(({ state }) => state);
      expect(uniqWith(states, isEqual)).toEqual([initialState, { ...initialState, draft: null }]);
    },
  );
});
