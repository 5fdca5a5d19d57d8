import { screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../createTestServices';
import { renderDetailsForm } from '../screens/renderDetailsForm';
import { listVisibleTexts, pressButton, pressControl, typeText } from '../screens/screenActions';

async function addPeople(buttonLabel, names) {
  await pressButton(buttonLabel);
  for (const name of names) {
    await typeText('Find or add a person', name);
    await pressButton(`Add “${name}” as a new person`);
  }
  await pressButton('Done');
}

it('lists two senders and a recipient in People, and shows the card under Ana’s From', async () => {
  await renderDetailsForm(await createTestServices(), { title: 'Garden card' });
  await addPeople('Add sender', ['Ana', 'Ben']);
  await addPeople('Add recipient', ['Cal']);
  await pressButton('Save memory');
  await screen.findByRole('button', { name: 'Edit' });
  await pressButton(/^Back/);

  await pressControl('tab', 'People');
  await waitFor(() => expect(listVisibleTexts(/^(Ana|Ben|Cal)$/)).toEqual(['Ana', 'Ben', 'Cal']));

  await pressButton('Ana, 1 memory');
  await waitFor(() =>
    expect(listVisibleTexts(/^(From|To|Garden card)$/)).toEqual(['From', 'Garden card']),
  );
});
