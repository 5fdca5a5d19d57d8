import { isEqual, uniqWith } from 'es-toolkit';

import { getOriginalPath } from '@/features/images/utils/imagePaths';
import {
  addMemory,
  getLabelId,
  listLabelCounts,
  listTitles,
  readContent,
  readRecord,
  setImages,
  storeStubImages,
  takeQueuedRecords,
} from '@test/archiveFixtures';
import { createTestServices, listStoredFiles, restartServices } from '@test/createTestServices';
import { FAULT_MODES, listFaultOutcomes, silenceWarnings } from '@test/injectFaults';

import { countMemories } from '../services/countMemories';
import { deleteLabel } from '../services/deleteLabel';
import { deleteMemories } from '../services/deleteMemories';
import { mergeLabels } from '../services/mergeLabels';
import { updateDetails } from '../services/updateDetails';
import { applyRecords } from './applyRecords';
import { listQueuedRecords } from './syncQueue';

let source, robinId, ticketImages, initialState;

const listPaths = (...images) => images.map(getOriginalPath).sort();

async function readState(services) {
  return {
    titles: await listTitles(services),
    titlesMatchingAnnie: await listTitles(services, { text: 'annie' }),
    people: await listLabelCounts(services, 'person'),
    imageCount: (await countMemories(services, {})).imageCount,
    storedPaths: listStoredFiles(services),
    queuedCount: (await listQueuedRecords(services)).length,
  };
}

/** Expects every run to reject with nothing changed, or to resolve with all of `expectedChanges`. */
async function expectAtomicWrite(faultMode, operation, expectedChanges) {
  const outcomes = await listFaultOutcomes(source, faultMode, operation, readState);

  expect(uniqWith(outcomes, isEqual)).toEqual([
    { status: 'rejected', state: initialState },
    { status: 'fulfilled', state: { ...initialState, ...expectedChanges } },
  ]);
}

silenceWarnings();

beforeAll(async () => {
  source = await createTestServices();
  const robinImages = await storeStubImages(source, 2);
  ticketImages = await storeStubImages(source, 1);
  await addMemory(source, { title: 'Ticket', senders: ['Ana'] }, ticketImages);
  robinId = await addMemory(source, { title: 'Robin', senders: ['Annie'] }, robinImages);
  await takeQueuedRecords(source);
  initialState = await readState(source);
});

describe.each(FAULT_MODES)('when %s at any step', (_name, faultMode) => {
  const deleteRobin = (services) => deleteMemories(services, [robinId]);
  const changesWithoutRobin = {
    titles: ['Ticket'],
    titlesMatchingAnnie: [],
    people: Object.entries({ Ana: 1, Annie: 0 }),
    imageCount: 1,
    queuedCount: 1,
  };

  it('deletes a memory with its files, or keeps both, while sync is off', async () => {
    await source.settings.saveState({ syncEnabled: false });

    await expectAtomicWrite(faultMode, deleteRobin, {
      ...changesWithoutRobin,
      storedPaths: listPaths(...ticketImages),
    });
  });

  it('retains the files of a deletion that sync has not confirmed', async () => {
    await source.settings.saveState({ syncEnabled: true });

    await expectAtomicWrite(faultMode, deleteRobin, changesWithoutRobin);
  });

  it('deletes a person wholly or not at all', async () => {
    const annieId = await getLabelId(source, 'person', 'Annie');

    await expectAtomicWrite(faultMode, (services) => deleteLabel(services, 'person', annieId), {
      titlesMatchingAnnie: [],
      people: [['Ana', 1]],
      queuedCount: 1,
    });
  });

  it('merges two people wholly or not at all', async () => {
    const annieId = await getLabelId(source, 'person', 'Annie');
    const anaId = await getLabelId(source, 'person', 'Ana');

    await expectAtomicWrite(
      faultMode,
      (services) => mergeLabels(services, 'person', annieId, anaId),
      { titlesMatchingAnnie: [], people: [['Ana', 2]], queuedCount: 1 },
    );
  });

  it('merges a pulled record wholly or not at all', async () => {
    const otherDevice = await restartServices(source);
    const [keptImage] = (await readContent(otherDevice, robinId)).images;
    await setImages(otherDevice, robinId, [keptImage]);
    await updateDetails(otherDevice, robinId, { title: 'Robin in snow' });
    const record = await readRecord(otherDevice, robinId);

    await expectAtomicWrite(
      faultMode,
      (services) => applyRecords(services, [record], { source: 'cloud' }),
      {
        titles: ['Robin in snow', 'Ticket'],
        titlesMatchingAnnie: ['Robin in snow'],
        imageCount: 2,
        storedPaths: listPaths(keptImage, ...ticketImages),
      },
    );
  });
});
