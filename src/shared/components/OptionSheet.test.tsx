import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@test/screens/renderComponent';

import { OptionSheet } from './OptionSheet';

function renderSheet() {
  const onPress = jest.fn();
  const props = { title: 'Ana', options: [{ label: 'Rename', onPress }], onClose: jest.fn() };
  renderComponent(<OptionSheet {...props} visible />);
  const setVisible = (visible) => screen.rerender(<OptionSheet {...props} visible={visible} />);
  return { onPress, onClose: props.onClose, setVisible };
}

it('runs the pressed option only after the sheet has closed', () => {
  const { onPress, setVisible } = renderSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Rename' }));
  expect(onPress).not.toHaveBeenCalled();

  setVisible(false);
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('does not repeat an option when the sheet closes a second time', () => {
  const { onPress, setVisible } = renderSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Rename' }));
  [false, true, false].forEach(setVisible);

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('asks to close when the backdrop is pressed', () => {
  const { onClose } = renderSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});
