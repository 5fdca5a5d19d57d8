import { screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '@test/createTestServices';
import { renderDetailsForm } from '@test/screens/renderDetailsForm';
import { pressButton, pressControl } from '@test/screens/screenActions';

async function openDatePicker(memoryDate = null) {
  const services = await createTestServices({
    getCurrentTime: () => new Date(2026, 5, 14).getTime(),
  });
  const { getDetails } = await renderDetailsForm(services, { memoryDate });
  await pressButton(/^Date: |^Choose a date$/);
  return getDetails;
}

describe('date picker', () => {
  it('reaches the year 1962 in three taps', async () => {
    const getDetails = await openDatePicker();

    await pressControl('tab', 'Year');
    await pressControl('radio', '1960s');
    await pressControl('radio', '1962');
    await pressButton('Done');

    await waitFor(() => expect(getDetails().memoryDate).toBe('1962'));
  });

  it('reaches 14 February 1882 in five taps', async () => {
    const getDetails = await openDatePicker();

    await pressButton('2026, change year');
    for (const name of ['1880s', '1882', 'February 1882', '14 February 1882'])
      await pressControl('radio', name);
    await pressButton('Done');

    await waitFor(() => expect(getDetails().memoryDate).toBe('1882-02-14'));
  });

  it('picks a month of the previous year', async () => {
    const getDetails = await openDatePicker('1987-12');

    await pressButton('Previous year');
    await pressControl('radio', 'March 1986');
    await pressButton('Done');

    await waitFor(() => expect(getDetails().memoryDate).toBe('1986-03'));
  });

  it('refuses tomorrow', async () => {
    await openDatePicker();

    await pressControl('radio', '15 June 2026');

    expect(screen.getByRole('alert')).toHaveTextContent("Date can't be in the future");
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('clears the date with “I don’t know”', async () => {
    const getDetails = await openDatePicker('1978');

    await pressButton('I don’t know');

    await waitFor(() => expect(getDetails().memoryDate).toBeNull());
  });
});
