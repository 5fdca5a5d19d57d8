import { waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import fs from 'node:fs';

import { getBackupStatus, setAutomaticBackup } from '@/features/backup/services/backupStatus';
import { createTask } from '@/features/backup/services/createTask';
import { startAutomaticBackup } from '@/features/backup/services/startAutomaticBackup';
import { listLabels } from '@/features/memories/services/listLabels';
import { renameLabel } from '@/features/memories/services/renameLabel';
import { updateDetails } from '@/features/memories/services/updateDetails';

import { addRenderableMemory } from '../archiveFixtures';
import { restartServices } from '../createTestServices';
import {
  backUpTo,
  createArchive,
  createBackedUpArchive,
  findFiles,
  readIndexPage,
} from './backupFixtures';

const DEBOUNCE_DELAY_MS = 5;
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
  automaticBackup = startAutomaticBackup(services, task, DEBOUNCE_DELAY_MS);
  return task;
}

async function waitForRun(task, runCount = 1) {
  await waitFor(() => expect(task.run).toHaveBeenCalledTimes(runCount), { timeout: 20_000 });
  await task.run.mock.results.at(-1).value;
}

describe('automatic backup', () => {
  it('remembers no directory where access ends with the session', async () => {
    const { services } = await createBackedUpArchive();

    expect((await getBackupStatus(services)).rootUri).toBeNull();
  });

  it('copies a new memory', async () => {
    const { services, directory } = await createRememberedBackup();
    const task = startTask(services);

    await addRenderableMemory(services, { title: 'Drawing' });
    await waitForRun(task);

    expect(findFiles(directory, /drawing/)).toHaveLength(3);
  });

  it('copies pending changes at launch', async () => {
    const { services } = await createRememberedBackup();
    await addRenderableMemory(services, { title: 'Drawing' });
    const restarted = await restartServices(services);

    await waitForRun(startTask(restarted));

    expect(await getBackupStatus(restarted)).toMatchObject({
      completedMemoryCount: 3,
      changedCount: 0,
    });
  });

  it('does not open the directory of an unchanged memory', async () => {
    const { services, robinId } = await createRememberedBackup();
    const listEntries = jest.spyOn(services.externalStorage, 'listEntries');
    await updateDetails(services, robinId, { treasured: true });

    await waitForRun(startTask(services));

    expect(listEntries).toHaveBeenCalledWith(expect.stringContaining('/robin-'));
    expect(listEntries).not.toHaveBeenCalledWith(expect.stringContaining('/ticket-'));
  });

  it('shows a renamed person in index.html', async () => {
    const { services, rootPath } = await createRememberedBackup();
    await renameLabel(services, 'person', (await listLabels(services, 'person'))[0].id, 'Granny');

    await waitForRun(startTask(services));

    expect(readIndexPage(rootPath)).toContain('<dd>Granny</dd>');
  });

  it('retries a disconnected drive only on return to the foreground', async () => {
    const { services, rootPath } = await createRememberedBackup();
    fs.renameSync(rootPath, `${rootPath} disconnected`);
    await addRenderableMemory(services, { title: 'Drawing' });
    const task = startTask(services);
    await waitForRun(task);
    await delay(20 * DEBOUNCE_DELAY_MS);
    expect(task.run).toHaveBeenCalledTimes(1);

    fs.renameSync(`${rootPath} disconnected`, rootPath);
    automaticBackup.handleForeground();
    await waitForRun(task, 2);

    expect(await getBackupStatus(services)).toMatchObject({ changedCount: 0 });
  });

  it('does not restart a backup that the user has cancelled', async () => {
    const { services, directory } = await createArchive();
    services.externalStorage.isAccessPersistent = true;
    const task = startTask(services);

    const backup = task.run((options) => backUpTo(services, directory, options));
    task.cancel();
    await backup;
    await delay(20 * DEBOUNCE_DELAY_MS);

    expect(task.run).toHaveBeenCalledTimes(1);
  });

  it('does not run once switched off', async () => {
    const { services } = await createRememberedBackup();
    await setAutomaticBackup(services, false);
    const task = startTask(services);

    await addRenderableMemory(services, { title: 'Drawing' });
    await delay(20 * DEBOUNCE_DELAY_MS);

    expect(task.run).not.toHaveBeenCalled();
  });
});
