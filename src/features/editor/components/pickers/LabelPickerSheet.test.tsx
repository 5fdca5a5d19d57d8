import { screen, waitFor } from '@testing-library/react-native';

import { addExample } from '@/features/memories/services/addExample';
import { createTestServices } from '@test/createTestServices';
import { createSavedMemory } from '@test/draftFixtures';
import { renderDetailsForm } from '@test/screens/renderDetailsForm';
import { pressButton, pressControl, typeText } from '@test/screens/screenActions';

let services;

async function openPicker(buttonLabel, filterText) {
  const { getDetails } = await renderDetailsForm(services);
  await pressButton(buttonLabel);
  await typeText(/^Find or add/, filterText);
  return getDetails;
}

beforeEach(async () => {
  services = await createTestServices();
  await createSavedMemory(services, 1, {
    title: 'Robin',
    senders: ['Ambrose', 'Émile', 'Mary-Rose', 'Rose Hill'],
  });
});

describe('people picker', () => {
  it('adds a typed but unconfirmed name on Done', async () => {
    const getDetails = await openPicker('Add sender', ' Ana ');

    await pressButton('Done');

    await waitFor(() => expect(getDetails().senders).toEqual(['Ana']));
  });

  it('adds several new names in one visit', async () => {
    const getDetails = await openPicker('Add recipient', 'Ana');

    await pressButton('Add “Ana” as a new person');
    await typeText('Find or add a person', 'Ben');
    await pressButton('Done');

    await waitFor(() => expect(getDetails().recipients).toEqual(['Ana', 'Ben']));
  });

  it('filters by the start of each word', async () => {
    await openPicker('Add sender', 'rose');

    const options = await screen.findAllByRole('checkbox');

    expect(options).toHaveLength(2);
    expect(options[0]).toHaveAccessibleName('Mary-Rose');
    expect(options[1]).toHaveAccessibleName('Rose Hill');
  });

  it('does not add the filter text after it has found a person', async () => {
    const getDetails = await openPicker('Add sender', 'amb');

    await pressControl('checkbox', 'Ambrose');
    await pressButton('Done');

    await waitFor(() => expect(getDetails().senders).toEqual(['Ambrose']));
  });

  it('uses the existing person for another spelling of the same name', async () => {
    const getDetails = await openPicker('Add sender', 'E\u0301MILE ');
    await screen.findByRole('checkbox', { name: 'Émile' });

    await pressButton('Done');

    await waitFor(() => expect(getDetails().senders).toEqual(['Émile']));
  });

  it('does not offer the example’s people', async () => {
    await addExample(services);

    await openPicker('Add sender', 'Margaret');

    expect(await screen.findByText('Add “Margaret” as a new person')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});

describe('tag picker', () => {
  it('drops a typed hash sign', async () => {
    const getDetails = await openPicker('Add tag', '#flowers');

    await pressButton('Done');

    await waitFor(() => expect(getDetails().tags).toEqual(['flowers']));
  });

  it('refuses a tag of 41 characters at the field', async () => {
    await openPicker('Add tag', 'x'.repeat(41));

    expect(screen.getByRole('alert')).toHaveTextContent('A tag can have up to 40 characters');
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });
});

describe('occasion picker', () => {
  it('closes with the tapped occasion', async () => {
    await openPicker('Occasion: Choose', 'birth');

    await pressControl('radio', 'Birthday');

    expect(screen.getByRole('button', { name: 'Occasion: Birthday' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('creates an occasion', async () => {
    const getDetails = await openPicker('Occasion: Choose', 'Retirement');

    await pressButton('Add “Retirement” as a new occasion');

    await waitFor(() => expect(getDetails().occasion).toBe('Retirement'));
  });
});
