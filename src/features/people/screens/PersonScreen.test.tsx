import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { addMemory, getLabelId, listLabelCounts, listTitles } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/screens/renderApp';
import {
  findAlert,
  listVisibleTexts,
  pressAlertButton,
  pressButton,
  pressControl,
  typeText,
} from '@test/screens/screenActions';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await addMemory(services, { title: 'Robin', senders: ['Annie'] });
  await addMemory(services, { title: 'Bear', recipients: ['Annie'] });
  await addMemory(services, { title: 'Swans', senders: ['Ana'] });
});

async function renderAnnie() {
  await renderApp(services, `/people/${await getLabelId(services, 'person', 'Annie')}`);
}

async function chooseAction(label) {
  await renderAnnie();
  await pressButton('More');
  await pressButton(label);
}

async function submitName(name) {
  await chooseAction('Rename');
  await typeText('Name', name);
  await pressButton('Save');
}

function waitForSections(expectedTexts) {
  return waitFor(() =>
    expect(listVisibleTexts(/^(From|To|Robin|Bear|Swans)$/)).toEqual(expectedTexts),
  );
}

it('splits the memories into From and To', async () => {
  await renderAnnie();

  await waitForSections(['From', 'Robin', 'To', 'Bear']);
});

it('puts To behind a tab when From is long', async () => {
  for (const index of range(12))
    await addMemory(services, { title: `Card ${index}`, senders: ['Annie'] });
  await renderAnnie();

  await pressControl('tab', 'To');

  expect(await screen.findByText('Bear')).toBeOnTheScreen();
});

it('renames the person', async () => {
  await submitName('Aunt Annie');

  expect(await screen.findByRole('heading', { name: 'Aunt Annie' })).toBeOnTheScreen();
});

it('shows the error of a long name at the field, and keeps the text', async () => {
  await submitName('x'.repeat(81));

  expect(await screen.findByText('A name can have up to 80 characters')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('x'.repeat(81))).toBeOnTheScreen();
});

it('offers a merge, with both names and counts, when the new name exists', async () => {
  await submitName('ana');

  expect((await findAlert(services)).message).toContain('Annie (2 memories) and Ana (1 memory)');
});

it('shows the target with the memories of both after a merge', async () => {
  await chooseAction('Merge into another person');
  await pressButton(/^Ana/);

  await pressAlertButton(services, 'Merge');

  expect(await screen.findByRole('heading', { name: 'Ana' })).toBeOnTheScreen();
  await waitForSections(['From', 'Swans', 'Robin', 'To', 'Bear']);
});

it('keeps both people when the merge is cancelled', async () => {
  await submitName('Ana');

  await pressAlertButton(services, 'Cancel');

  expect(await listLabelCounts(services, 'person')).toEqual([
    ['Ana', 1],
    ['Annie', 2],
  ]);
});

it('deletes the person, keeps their memories and returns to People', async () => {
  await chooseAction('Delete');

  await pressAlertButton(services, 'Delete');

  expect(await screen.findByRole('heading', { name: 'People' })).toBeOnTheScreen();
  expect(await listLabelCounts(services, 'person')).toEqual([['Ana', 1]]);
  expect(await listTitles(services)).toHaveLength(3);
});

it('explains a link to a person who no longer exists', async () => {
  await renderApp(services, `/people/${services.createId()}`);

  expect(await screen.findByText('This name was deleted')).toBeOnTheScreen();
});
