import { difference, isEqual, range, uniqWith } from 'es-toolkit';

import { NO_EDITS } from '@/features/images/utils/imageEdits';
import { getOriginalPath } from '@/features/images/utils/imagePaths';
import { getMemory } from '@/features/memories/services/getMemory';
import { getMemoryContent } from '@/features/memories/utils/getMemoryContent';
import { createTestServices, listStoredFiles } from '@test/createTestServices';
import {
  addTestPhotos,
  createDraft,
  createSavedMemory,
  getDraftImages,
  listImagePaths,
  relaunchApp,
} from '@test/editor/draftFixtures';
import { injectFaults } from '@test/editor/injectFaults';

import { discardDraft } from './discardDraft';
import { findDraft } from './draftStore';
import { removeDraftImage, updateDraftDetails, updateDraftImage } from './editDraft';
import { saveDraft } from './saveDraft';
import { startEditDraft } from './startDraft';

const FAULTS = [
  ['one call fails', (callIndex, faultIndex) => callIndex === faultIndex],
  ['the process ends', (callIndex, faultIndex) => callIndex >= faultIndex],
];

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

/** Runs `operation` once for each of its storage calls, failing there, and relaunches the app. */
async function listOutcomes(source, draftId, operation, shouldFail) {
  const faultlessRun = await injectFaults(source, () => false);
  await operation(faultlessRun.faultyServices, draftId);

  const outcomes = [];
  for (const faultIndex of range(faultlessRun.getCallCount())) {
    const run = await injectFaults(source, (callIndex) => shouldFail(callIndex, faultIndex));
    const [{ status }] = await Promise.allSettled([operation(run.faultyServices, draftId)]);
    outcomes.push({ status, state: await readState(await relaunchApp(run.services), draftId) });
  }
  return outcomes;
}

beforeAll(() => {
  // A clean-up that fails after the commit logs a warning.
  jest.spyOn(console, 'warn').mockImplementation();
});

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

  it.each(FAULTS)(
    'is wholly saved or wholly kept when %s at any step of Save',
    async (_fault, shouldFail) => {
      const savedState = { ...initialState, saved: initialState.draft, draft: null };

      const outcomes = await listOutcomes(services, draftId, saveDraft, shouldFail);

      expect(uniqWith(outcomes, isEqual)).toEqual([
        { status: 'rejected', state: initialState },
        { status: 'fulfilled', state: savedState },
      ]);
    },
  );

  it.each(FAULTS)(
    'is wholly kept or wholly gone when %s at any step of Discard',
    async (_fault, shouldFail) => {
      const outcomes = await listOutcomes(services, draftId, discardDraft, shouldFail);

      const states = outcomes.map(({ state }) => state);
      expect(uniqWith(states, isEqual)).toEqual([initialState, { ...initialState, draft: null }]);
    },
  );
});
