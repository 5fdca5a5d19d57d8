import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getMemory } from '@/features/memories/services/getMemory';
import { setEditedText } from '@/features/memories/services/setEditedText';
import { addRenderableMemory, listTitles } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';
import { createFakeRecognizer } from '@test/fakeRecognizer';
import { renderApp } from '@test/screens/renderApp';
import { findAlert, pressAlertButton, pressButton } from '@test/screens/screenActions';
import { suspendNextRecognition } from '@test/suspendNextRecognition';

import { recognizePendingImages } from '../services/recognitionQueue';

const TEXT = 'Fair winds';

let services;
let memoryId;

const getTextField = () => screen.getByLabelText('Words on this keepsake');
const openMemory = () => renderApp(services, `/memory/${memoryId}`);

async function typeText(text, buttonName = 'Edit text') {
  await pressButton(buttonName);
  fireEvent.changeText(getTextField(), text);
}

beforeEach(async () => {
  services = await createTestServices({ recognizer: createFakeRecognizer(TEXT) });
  memoryId = await addRenderableMemory(services);
});

describe('RecognizedTextCard', () => {
  it('collapses the text', async () => {
    await openMemory();
    await screen.findByText(TEXT);
    await pressButton('What it says');
    expect(screen.queryByText(TEXT)).toBeNull();
  });

  it('makes typed text searchable when none was found', async () => {
    services.recognizer.result = '';
    await openMemory();
    await screen.findByText('No words found in the photos');

    await typeText('Love from Nan', 'Type it in');
    await pressButton('Save');

    await screen.findByText('Edited by you');
    expect(await listTitles(services, { text: 'nan' })).toEqual(['Card']);
  });

  it('retries a failed recognition', async () => {
    services.recognizer.result = new Error('Recognition failed');
    await openMemory();
    await screen.findByText('The photos couldn’t be read');
    services.recognizer.result = TEXT;

    await pressButton('Retry');

    expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  });

  it('keeps typed text when recognition finishes meanwhile', async () => {
    const suspended = suspendNextRecognition(services);
    await openMemory();
    await screen.findByText('Reading the photos…');
    await typeText('Typed', 'Type it in');

    void suspended.then((finishRecognition) => finishRecognition(TEXT));
    await screen.findByText(TEXT, { includeHiddenElements: true });

    expect(getTextField()).toHaveDisplayValue('Typed');
  });

  it('asks before discarding typed text', async () => {
    await openMemory();
    await typeText('Typed');
    await pressButton('Dismiss');
    await pressAlertButton(services, 'Cancel');
    expect(getTextField()).toHaveDisplayValue('Typed');
  });

  it('keeps typed text when saving fails', async () => {
    await openMemory();
    await typeText('Typed');
    jest
      .spyOn(services.database, 'runTransaction')
      .mockRejectedValue(new Error('database or disk is full'));

    await pressButton('Save');

    expect((await findAlert(services)).message).toBe('Not enough space on this device');
    expect(getTextField()).toHaveDisplayValue('Typed');
  });

  it('refuses oversized text at the field', async () => {
    await openMemory();
    await typeText('a'.repeat(100_001));
    expect(screen.getByText('Keep it to 100,000 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('replaces edited text after a confirmation', async () => {
    await setEditedText(services, memoryId, 'Typed');
    await openMemory();
    await pressButton('Edit text');
    await pressButton('Read the photos again');
    await pressAlertButton(services, 'Replace');
    expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  });
});

describe('RerunRecognitionRow', () => {
  async function startRerun(alertButtonLabel) {
    await renderApp(services, '/settings');
    await pressButton(/Re-run text recognition/);
    await pressAlertButton(services, alertButtonLabel);
  }

  beforeEach(() => recognizePendingImages(services));

  it('shows progress until every image is recognised', async () => {
    const suspended = suspendNextRecognition(services);
    await startRerun('Re-run');
    await screen.findByText('Reading… 1 photo to go');

    (await suspended)(TEXT);

    expect(await screen.findByText('Every photo has been read')).toBeOnTheScreen();
  });

  it.each([
    ['Keep my edits', 'Typed'],
    ['Replace my edits', 'New text'],
  ])('after "%s", the text is "%s"', async (alertButtonLabel, recognizedText) => {
    await setEditedText(services, memoryId, 'Typed');
    const recognizeText = jest
      .spyOn(services.recognizer, 'recognizeText')
      .mockResolvedValue('New text');

    await startRerun(alertButtonLabel);

    await waitFor(() => expect(recognizeText).toHaveBeenCalled());
    await waitFor(async () =>
      expect(await getMemory(services, memoryId)).toMatchObject({
        ocrStatus: 'done',
        recognizedText,
      }),
    );
  });
});
