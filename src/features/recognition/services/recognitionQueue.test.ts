import { waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { rotateClockwise } from '@/features/images/utils/imageEdits';
import { getRenderedPath } from '@/features/images/utils/imagePaths';
import { applyRecords } from '@/features/memories/records/applyRecords';
import { markOriginalsPresent } from '@/features/memories/records/originals';
import { deleteMemories } from '@/features/memories/services/deleteMemories';
import { getMemory } from '@/features/memories/services/getMemory';
import { setEditedText } from '@/features/memories/services/setEditedText';
import {
  addRenderableMemory,
  listTitles,
  readContent,
  setImages,
  takeQueuedRecords,
} from '@test/archiveFixtures';
import { createTestServices, restartServices } from '@test/createTestServices';
import { createFakeRecognizer } from '@test/fakeRecognizer';
import { suspendNextRecognition } from '@test/suspendNextRecognition';

import { recognizePendingImages, startRecognitionQueue } from './recognitionQueue';
import { requeueAllImages } from './requeueImages';

const TEXT = 'Happy retirement';

let services;
let recognizeText;

/** Runs the queue, and `change` while its first image is being recognised. */
async function recognizeDuring(change) {
  const suspended = suspendNextRecognition(services);
  const run = recognizePendingImages(services);
  const finishRecognition = await suspended;
  await change();
  finishRecognition('Outdated');
  await run;
}

async function crashDuringRecognition() {
  const suspended = suspendNextRecognition(services);
  void recognizePendingImages(services);
  await suspended;
  services = await restartServices(services, { recognizer: createFakeRecognizer(TEXT) });
}

beforeEach(async () => {
  services = await createTestServices({ recognizer: createFakeRecognizer(TEXT) });
  recognizeText = jest.spyOn(services.recognizer, 'recognizeText');
});

it('recognises the rendered copies and joins their text in role order', async () => {
  const id = await addRenderableMemory(services, {}, ['back', 'extra', 'front', 'inside']);
  const { images } = await getMemory(services, id);
  recognizeText.mockImplementation(
    async (uri) => images.find((image) => uri.endsWith(getRenderedPath(image))).role,
  );

  await recognizePendingImages(services);

  const { recognizedText } = await getMemory(services, id);
  expect(recognizedText.split(/\s+/)).toEqual(['front', 'inside', 'back', 'extra']);
});

it('keeps the text of the other images searchable when one fails', async () => {
  const id = await addRenderableMemory(services, {}, ['front', 'back']);
  recognizeText.mockRejectedValueOnce(new Error('Recognition failed'));

  await recognizePendingImages(services);

  expect(await getMemory(services, id)).toMatchObject({
    ocrStatus: 'failed',
    recognizedText: TEXT,
  });
  expect(await listTitles(services, { text: 'card retire' })).toEqual(['Card']);
});

it('resumes after the process ends once', async () => {
  const id = await addRenderableMemory(services);
  await crashDuringRecognition();

  await recognizePendingImages(services);

  expect(await getMemory(services, id)).toMatchObject({ ocrStatus: 'done', recognizedText: TEXT });
});

it('fails an image that ends the process twice, and continues with the next', async () => {
  const olderId = await addRenderableMemory(services);
  const newerId = await addRenderableMemory(services);
  await crashDuringRecognition();
  await crashDuringRecognition();

  await recognizePendingImages(services);

  expect((await getMemory(services, newerId)).ocrStatus).toBe('failed');
  expect((await getMemory(services, olderId)).ocrStatus).toBe('done');
});

it('keeps text that was edited during recognition', async () => {
  const id = await addRenderableMemory(services);
  await recognizeDuring(() => setEditedText(services, id, 'Typed'));
  expect((await getMemory(services, id)).recognizedText).toBe('Typed');
});

it('drops the result for a memory that was deleted during recognition', async () => {
  const id = await addRenderableMemory(services);
  await recognizeDuring(() => deleteMemories(services, [id]));
  expect(await getMemory(services, id)).toBeNull();
});

it('recognises an image again when its edits changed during recognition', async () => {
  const id = await addRenderableMemory(services);
  const [image] = (await readContent(services, id)).images;
  await recognizeDuring(() =>
    setImages(services, id, [{ ...image, edits: rotateClockwise(image.edits) }]),
  );
  expect((await getMemory(services, id)).recognizedText).toBe(TEXT);
});

it('waits for an original that has not arrived', async () => {
  const otherDevice = await createTestServices({ files: services.files });
  const id = await addRenderableMemory(otherDevice);
  await applyRecords(services, await takeQueuedRecords(otherDevice), { source: 'cloud' });

  await recognizePendingImages(services);
  const { ocrStatus, images } = await getMemory(services, id);
  expect(ocrStatus).toBe('pending');

  await markOriginalsPresent(services, [images[0].id]);
  await recognizePendingImages(services);
  expect((await getMemory(services, id)).recognizedText).toBe(TEXT);
});

it('emits one change event for 20 seconds of a re-run', async () => {
  await addRenderableMemory(services, {}, Array(10).fill('extra'));
  await recognizePendingImages(services);
  await requeueAllImages(services);
  recognizeText.mockClear();
  const onChange = jest.fn();
  services.archiveChanges.subscribe(onChange);

  await recognizePendingImages({
    ...services,
    getCurrentTime: () => recognizeText.mock.calls.length * 2000,
  });

  expect(recognizeText).toHaveBeenCalledTimes(10);
  expect(onChange).toHaveBeenCalledTimes(1);
});

it('reports changed text at once during a re-run, so that sync pushes it', async () => {
  await addRenderableMemory(services, {}, ['front', 'back']);
  await recognizePendingImages(services);
  await requeueAllImages(services);
  recognizeText.mockClear().mockResolvedValue('Other text');
  const callCountsAtChange = [];
  services.archiveChanges.subscribe(() => callCountsAtChange.push(recognizeText.mock.calls.length));

  await recognizePendingImages({
    ...services,
    getCurrentTime: () => recognizeText.mock.calls.length * 2000,
  });

  expect(callCountsAtChange).toEqual([1, 2]);
});

it('leaves an image pending when the disk is too full to render it', async () => {
  const id = await addRenderableMemory(services);
  services.files.getFreeByteCount = async () => 0;

  await expect(recognizePendingImages(services)).rejects.toThrow('ENOSPC');

  expect((await getMemory(services, id)).ocrStatus).toBe('pending');
});

describe('a started queue', () => {
  let onError;
  let stopQueue;

  beforeEach(async () => {
    onError = jest.fn();
    stopQueue = startRecognitionQueue(services, onError);
    await delay(0);
  });

  afterEach(() => stopQueue());

  it('starts the next image only when the current one has finished', async () => {
    const suspended = suspendNextRecognition(services);
    await addRenderableMemory(services);
    const finishRecognition = await suspended;
    const id = await addRenderableMemory(services);
    await delay(100);
    expect(recognizeText).toHaveBeenCalledTimes(1);

    finishRecognition('');

    await waitFor(async () => expect((await getMemory(services, id)).ocrStatus).toBe('done'));
  });

  it('runs one query for a change that queues no image', async () => {
    const query = jest.spyOn(services.database, 'query');
    services.archiveChanges.emit();
    await delay(0);
    expect(query).toHaveBeenCalledTimes(1);
  });

  it('reports a database error, and resumes at the next change', async () => {
    const error = new Error('database or disk is full');
    jest.spyOn(services.database, 'query').mockRejectedValueOnce(error);
    services.archiveChanges.emit();
    await waitFor(() => expect(onError).toHaveBeenCalledWith(error));

    const id = await addRenderableMemory(services);

    await waitFor(async () => expect((await getMemory(services, id)).ocrStatus).toBe('done'));
  });
});
