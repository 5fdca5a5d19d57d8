import { createFakeICloudContainer } from '@test/sync/createFakeICloudContainer';

import { createDriveSyncStore } from '../store/createDriveSyncStore';
import { createICloudDrive } from './createICloudDrive';

const PATH = 'records/snapshot.json';
let container, drive;

/** Returns the value or the error that `promise` settles with once every poll has run. */
async function runUntilSettled(promise) {
  const outcome = promise.catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(async () => {
  jest.useFakeTimers();
  container = createFakeICloudContainer();
  drive = createICloudDrive(container);
  await drive.writeFile(PATH, 'content');
});
afterEach(() => jest.useRealTimers());

describe('a file that is not downloaded', () => {
  beforeEach(() => void container.evictFile(PATH));

  it('is listed under its own name', async () => {
    expect(await drive.listFiles('records')).toEqual([{ name: 'snapshot.json', byteCount: null }]);
  });

  it('is downloaded when it is read', async () => {
    expect(await runUntilSettled(drive.readFile(PATH))).toBe('content');
  });

  it('is not reported as missing when its download times out', async () => {
    container.fileState = { isDownloaded: false };

    expect(await runUntilSettled(drive.readFile(PATH))).toMatchObject({ reason: 'serverError' });
  });

  it('counts as uploaded', async () => {
    container.fileState = { isUploaded: false };

    await expect(drive.waitForUpload(PATH)).resolves.toBeUndefined();
  });

  it('can be deleted', async () => {
    await drive.deleteFile(PATH);

    expect(await drive.listFiles('records')).toEqual([]);
  });
});

describe('waitForUpload', () => {
  it('resolves only once the file is uploaded', async () => {
    container.fileState = { isUploaded: false };
    const onUploaded = jest.fn();
    void drive.waitForUpload(PATH).then(onUploaded);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(onUploaded).not.toHaveBeenCalled();

    container.fileState = {};
    await jest.advanceTimersByTimeAsync(1000);

    expect(onUploaded).toHaveBeenCalled();
  });

  it.each([
    ['The file couldn’t be uploaded because it would exceed your quota.', 'quotaFull'],
    ['There isn’t enough space in your iCloud account.', 'quotaFull'],
    ['Couldn’t access your iCloud account.', 'systemError'],
    [null, 'serverError'],
  ])('rejects for the upload error %j with %s', async (errorText, reason) => {
    container.fileState = { isUploaded: false, errorText };

    expect(await runUntilSettled(drive.waitForUpload(PATH))).toMatchObject({ reason });
  });

  it('rejects for a file that does not exist', async () => {
    await expect(drive.waitForUpload('records/other')).rejects.toMatchObject({
      reason: 'notFound',
    });
  });
});

it('reports no cloud account while iCloud is signed out', async () => {
  container.isAvailable = async () => false;

  const status = await createDriveSyncStore(drive, jest.fn()).getStatus();

  expect(status).toEqual({ state: 'unavailable', reason: 'noAccount' });
});
