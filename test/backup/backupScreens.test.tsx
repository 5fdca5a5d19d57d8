import { screen } from '@testing-library/react-native';
import fs from 'node:fs';
import { join } from 'node:path';

import { deleteMemories } from '@/features/memories/services/deleteMemories';
import { createFakeCloud } from '@dev/fakeSyncStore';

import { toDirectoryEntry } from '../createTestBackupServices';
import { renderApp } from '../screens/renderApp';
import { pressButton, setSwitch } from '../screens/screenActions';
import { createFakeCloudDevice, runCycles } from '../sync/devices';
import { createArchive, createBackedUpArchive } from './backupFixtures';

function stubDirectoryPicker(services, directory) {
  services.externalStorage.pickDirectory = async () => toDirectoryEntry(directory);
}

describe('the Backup screen', () => {
  it('backs up to the picked directory and shows the result', async () => {
    const { services, directory } = await createArchive();
    stubDirectoryPicker(services, directory);
    await renderApp(services, '/settings/backup');
    await screen.findByText('2 memories are only on this device');

    await pressButton('Back up now');

    expect(await screen.findByText('2 memories, every photo checked')).toBeVisible();
    expect(screen.getByText('Backup complete')).toBeVisible();
  });

  it('names the memories that an incomplete backup lacks', async () => {
    const { services, directory } = await createArchive();
    fs.rmSync(join(services.rootDirectory, 'documents/originals'), { recursive: true });
    stubDirectoryPicker(services, directory);
    await renderApp(services, '/settings/backup');

    await pressButton('Back up now');

    expect(await screen.findByText('This backup is incomplete')).toBeVisible();
    expect(screen.getByText('Robin')).toBeVisible();
  });
});

describe('the Restore screen', () => {
  it('brings back a deleted memory once asked to', async () => {
    const { services, directory, robinId } = await createBackedUpArchive();
    await deleteMemories(services, [robinId]);
    stubDirectoryPicker(services, directory);
    await renderApp(services, '/settings/restore');

    await pressButton('Choose the folder');
    await setSwitch('Bring back what was deleted', true);
    await pressButton('Restore now');

    expect(await screen.findByText('1 memory added.')).toBeVisible();
  });

  it('pulls first, so it knows what another device has deleted', async () => {
    const { services, freshServices, directory, robinId } = await createBackedUpArchive();
    const cloud = createFakeCloud('online');
    const otherDevice = await createFakeCloudDevice(cloud, services);
    freshServices.externalStorage.pickDirectory = async () => {
      await deleteMemories(services, [robinId]);
      await runCycles(otherDevice);
      return toDirectoryEntry(directory);
    };
    await renderApp(await createFakeCloudDevice(cloud, freshServices), '/settings/restore');

    await pressButton('Choose the folder');

    expect(
      await screen.findByRole('switch', { name: 'Bring back what was deleted' }),
    ).toBeVisible();
  });
});
