import { waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import fs from 'node:fs';
import { join } from 'node:path';

import { getBackupStatus, setAutomaticBackup } from '@/features/backup/services/backupStatus';
import { createTask } from '@/features/backup/services/createTask';
import { startAutomaticBackup } from '@/features/backup/services/startAutomaticBackup';
import { listLabels } from '@/features/memories/services/listLabels';
import { renameLabel } from '@/features/memories/services/renameLabel';
import { updateDetails } from '@/features/memories/services/updateDetails';

import { restartServices } from '../createTestServices';
import {
  addMemory,
  backUpTo,
  createArchive,
  createBackedUpArchive,
  findFiles,
} from './backupFixtures';

const QUIET_PERIOD_MS = 5;
let automaticBackup;

afterEach(() => automaticBackup?.stop());

async function createRememberedBackup() {
  const archive = await createArchive();
  archive.services.externalStorage.isAccessPersistent = true;
  await backUpTo(archive.services, archive.directory);
  return archive;
}

function startTask(services) {
  const task = createTask(services);
  jest.spyOn(task, 'run');
  automaticBackup = startAutomaticBackup(services, task, QUIET_PERIOD_MS);
  return task;
}

function waitForStatus(task, expectedStatus) {
  return waitFor(() => expect(task.state.getState().status).toBe(expectedStatus), {
    timeout: 20_000,
  });
}

describe('automatic backup', () => {
  it('remembers no directory where access ends with the session', async () => {
    const { services } = await createBackedUpArchive();

    expect((await getBackupStatus(services)).rootUri).toBeNull();
  });

  it('copies a new memory', async () => {
    const { services, directory } = await createRememberedBackup();
    const task = startTask(services);

    await addMemory(services, 'Drawing');
    await waitForStatus(task, 'finished');

    expect(findFiles(directory, /drawing/)).toHaveLength(3);
  });

  it('catches up at launch', async () => {
    const { services } = await createRememberedBackup();
    await addMemory(services, 'Drawing');
    const restarted = await restartServices(services);

    await waitForStatus(startTask(restarted), 'finished');

    expect(await getBackupStatus(restarted)).toMatchObject({
      completedMemoryCount: 3,
      changedCount: 0,
    });
  });

  it('does not open the directory of an unchanged memory', async () => {
    const { services, robinId } = await createRememberedBackup();
    const listEntries = jest.spyOn(services.externalStorage, 'listEntries');
    await updateDetails(services, robinId, { treasured: true });

    await waitForStatus(startTask(services), 'finished');

    expect(listEntries).toHaveBeenCalledWith(expect.stringContaining('/robin-'));
    expect(listEntries).not.toHaveBeenCalledWith(expect.stringContaining('/ticket-'));
  });

  it('shows a renamed person in index.html', async () => {
    const { services, rootPath } = await createRememberedBackup();
    await renameLabel(services, 'person', (await listLabels(services, 'person'))[0].id, 'Granny');

    await waitForStatus(startTask(services), 'finished');

    expect(fs.readFileSync(join(rootPath, 'index.html'), 'utf8')).toContain('<dd>Granny</dd>');
  });

  it('retries a disconnected drive only on return to the foreground', async () => {
    const { services, rootPath } = await createRememberedBackup();
    fs.renameSync(rootPath, `${rootPath} disconnected`);
    await addMemory(services, 'Drawing');
    const task = startTask(services);
    await waitForStatus(task, 'failed');
    await delay(20 * QUIET_PERIOD_MS);

    fs.renameSync(`${rootPath} disconnected`, rootPath);
    automaticBackup.handleForeground();
    await waitForStatus(task, 'finished');

    expect(task.run).toHaveBeenCalledTimes(2);
  });

  it('does not run once switched off', async () => {
    const { services } = await createRememberedBackup();
    await setAutomaticBackup(services, false);
    const task = startTask(services);

    await addMemory(services, 'Drawing');
    await delay(20 * QUIET_PERIOD_MS);

    expect(task.run).not.toHaveBeenCalled();
  });
});
