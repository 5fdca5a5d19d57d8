import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { syncStrings } from '@/shared/strings/sync';
import { TEST_PASSWORD } from '@dev/createFakeSyncServices';
import { createFakeCloud } from '@dev/fakeSyncStore';
import { renderApp } from '@test/screens/renderApp';
import { pressAlertButton, pressButton, setSwitch, typeText } from '@test/screens/screenActions';
import { addSyncableMemory } from '@test/sync/archiveActions';
import { listCloudPaths } from '@test/sync/cloudContents';
import { createFakeCloudDevice, runCycles } from '@test/sync/devices';

import { readCloudAccount } from '../engine/cloudAccount';

async function openCloudAccount(behavior) {
  const device = await createFakeCloudDevice(createFakeCloud(behavior));
  await renderApp(device, '/settings');
  await pressButton(/Cloud account/);
  return device;
}

async function submitForm(password = TEST_PASSWORD) {
  await typeText('Address', ' cloud.example.com/ ');
  await typeText('User name', 'clara');
  await typeText('App password', password);
  await pressButton('Connect');
}

it('connects an account, keeps it in secure storage and syncs', async () => {
  const device = await openCloudAccount('signedOut');

  await submitForm();

  expect(await screen.findByText('Connected as clara')).toBeOnTheScreen();
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(await readCloudAccount(device)).toMatchObject({ url: 'https://cloud.example.com/' });
});

it('names a wrong password, keeps what was typed and stores nothing', async () => {
  const device = await openCloudAccount('signedOut');

  await submitForm('wrong');

  expect(await screen.findByText(syncStrings.failures.wrongPassword.advice)).toBeOnTheScreen();
  expect(screen.getByLabelText('User name')).toHaveDisplayValue('clara');
  expect(await readCloudAccount(device)).toBeNull();
});

it('asks before discarding typed details', async () => {
  const device = await openCloudAccount('signedOut');
  await typeText('Address', 'cloud.example.com');

  act(() => router.back());
  await pressAlertButton(device, 'Cancel');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('cloud.example.com');
});

it('removes the password on Disconnect', async () => {
  const device = await openCloudAccount('signedOut');
  await submitForm();

  await pressButton('Disconnect');
  await pressAlertButton(device, 'Disconnect');

  expect(await screen.findByLabelText('App password')).toHaveDisplayValue('');
  expect(await readCloudAccount(device)).toBeNull();
});

it('switches from iCloud to WebDAV and returns to the account', async () => {
  const device = await openCloudAccount('online');
  await pressButton(/Use your own cloud instead/);

  await submitForm();

  expect(await screen.findByText('Connected as clara')).toBeOnTheScreen();
  expect(device.alerts.openAlerts).toEqual([]);
});

it('turns sync off from Settings', async () => {
  await renderApp(await createFakeCloudDevice(createFakeCloud('online')), '/settings');
  await screen.findByText(/^Last synced today/);

  await setSwitch('Cloud sync', false);

  expect(await screen.findByText('Off')).toBeOnTheScreen();
});

it('asks before refilling an emptied cloud', async () => {
  const cloud = createFakeCloud('online');
  const device = await createFakeCloudDevice(cloud);
  await addSyncableMemory(device);
  await runCycles(device);
  cloud.filesByPath.clear();
  await renderApp(device, '/settings');

  await pressAlertButton(device, 'Sync with this cloud');

  await waitFor(() => expect(listCloudPaths(cloud, 'images')).toHaveLength(1));
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});
