import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { Text } from 'react-native';

import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/screens/renderApp';
import { renderComponent } from '@test/screens/renderComponent';
import { pressButton } from '@test/screens/screenActions';

import { LaunchGate } from '../components/LaunchGate';

const renderGate = (load) =>
  renderComponent(<LaunchGate load={load}>{(text) => <Text>{text}</Text>}</LaunchGate>);

it('names the cause of a failed launch', async () => {
  renderGate(() => Promise.reject(new Error('database or disk is full')));

  expect(await screen.findByText(/Not enough space on this device/)).toBeOnTheScreen();
});

it('launches again on Try again', async () => {
  renderGate(
    jest.fn().mockRejectedValueOnce(new Error('Injected failure')).mockResolvedValue('Launched'),
  );

  await pressButton('Try again');

  expect(await screen.findByText('Launched')).toBeOnTheScreen();
});

it('replaces a screen that throws while rendering', async () => {
  jest.spyOn(console, 'error').mockImplementation(noop);

  await renderApp(await createTestServices(), '/montage?query=invalid');

  expect(await screen.findByText(/Nothing has been deleted/)).toBeOnTheScreen();
});
