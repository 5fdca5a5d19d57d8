import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@test/screens/renderComponent';

import { useToast } from '../hooks/useToast';
import { Button } from './Button';
import { ToastProvider } from './ToastProvider';

function ToastButton({ action }) {
  const { showToast } = useToast();
  return <Button label="Save" onPress={() => showToast('Saved', action)} />;
}

function renderToast(action?) {
  renderComponent(
    <ToastProvider>
      <ToastButton action={action} />
    </ToastProvider>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

jest.useFakeTimers();

it('hides a message after its timeout', () => {
  renderToast();
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(5_000));
  expect(screen.queryByText('Saved')).toBeNull();
});

it('runs the action and hides the toast', () => {
  const onPress = jest.fn();
  renderToast({ label: 'Undo', onPress });
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Saved')).toBeNull();
});
