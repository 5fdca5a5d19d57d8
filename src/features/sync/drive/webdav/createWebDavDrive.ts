import { memoize } from 'es-toolkit/function/memoize';

import { getFailureReason, SyncError } from '../../SyncError';
import type { WebDavAccount } from '../../types';
import { assertTextSize, getTemporaryPath, splitPath } from '../cloudFiles';
import type { CloudDrive, CloudFile } from '../types';
import { createWebDavConnection } from './createWebDavConnection';
import { assertSuccess } from './httpErrors';
import { readProperties } from './readProperties';
import { retryOnConflict } from './retryOnConflict';
import type { TransferOptions, WebDavDependencies } from './types';
import { APP_DIRECTORY_NAME } from './webDavAddress';

const TYPICAL_MAX_SNAPSHOT_BYTE_COUNT = 1_000_000;
const MISSING_PARENT_STATUSES = [404, 409];

function readLimitedText(response: Response): Promise<string> {
  assertTextSize(Number(response.headers.get('Content-Length')));
  return response.text();
}

export function createWebDavDrive(
  dependencies: WebDavDependencies,
  account: WebDavAccount,
): CloudDrive {
  const { httpClient, createId } = dependencies;
  const connection = createWebDavConnection(dependencies, account);
  const { sendRequest } = connection;
  const getUrl = (path: string): string => `${account.url}${APP_DIRECTORY_NAME}/${path}`;
  const getDirectoryUrl = (directory: string): string => getUrl(directory && `${directory}/`);

  // Memoized because servers answer concurrent MKCOL requests for one path with 423 or 500.
  const createDirectory = memoize(async (directory: string): Promise<void> => {
    if (directory !== '') await createDirectory(splitPath(directory).directory);
    await sendRequest('MKCOL', getDirectoryUrl(directory), { allowedStatuses: [405] });
  });

  async function putText(path: string, body: string): Promise<void> {
    const options = { body, byteCount: body.length };
    const allowedStatuses = MISSING_PARENT_STATUSES;
    const { status } = await sendRequest('PUT', getUrl(path), { ...options, allowedStatuses });
    if (!MISSING_PARENT_STATUSES.includes(status)) return;
    await createDirectory(splitPath(path).directory);
    await sendRequest('PUT', getUrl(path), options);
  }

  async function deleteFile(path: string): Promise<void> {
    await retryOnConflict(() => sendRequest('DELETE', getUrl(path), { allowedStatuses: [404] }));
  }

  // Most servers keep the partial file of an interrupted PUT.
  async function writeAtomically(
    path: string,
    byteCount: number,
    writeTemporaryFile: (temporaryPath: string) => Promise<void>,
  ): Promise<void> {
    const temporaryPath = getTemporaryPath(path, createId());
    await writeTemporaryFile(temporaryPath);
    const [file] = await readProperties(connection, getUrl(temporaryPath), 0);
    if (file?.byteCount !== byteCount) {
      const message = `byteCount of ${temporaryPath} is ${file?.byteCount}; expected ${byteCount}`;
      throw new SyncError('serverError', message);
    }
    const { status } = await sendRequest('MOVE', getUrl(temporaryPath), {
      headers: { Destination: getUrl(path), Overwrite: 'F' },
      allowedStatuses: [412],
    });
    // 412: another device has written the same immutable file.
    if (status === 412) await deleteFile(temporaryPath);
  }

  async function streamFile(
    path: string,
    byteCount: number,
    transfer: (url: string, options: TransferOptions) => Promise<void>,
  ): Promise<void> {
    const url = getUrl(path);
    try {
      await connection.runTransfer(url, byteCount, (options) => transfer(url, options));
    } catch (cause) {
      if (getFailureReason(cause) !== 'unreachable') throw cause;
      // If the server still answers, only this file has failed and the others can continue.
      await readProperties(connection, account.url, 0);
      throw new SyncError('serverError', `transfer of ${path} was interrupted`, { cause });
    }
  }

  async function listFiles(directory: string): Promise<CloudFile[]> {
    try {
      return await readProperties(connection, getDirectoryUrl(directory), 1);
    } catch (error) {
      if (getFailureReason(error) === 'notFound') return [];
      throw error;
    }
  }

  function writeFile(path: string, text: string): Promise<void> {
    const byteCount = new TextEncoder().encode(text).length;
    return writeAtomically(path, byteCount, (temporaryPath) => putText(temporaryPath, text));
  }

  return {
    isSignedIn: () => Promise.resolve(true),
    listFiles: (directory) => retryOnConflict(() => listFiles(directory)),
    async readFile(path) {
      const options = { byteCount: TYPICAL_MAX_SNAPSHOT_BYTE_COUNT, readBody: readLimitedText };
      return (await sendRequest('GET', getUrl(path), options)).text;
    },
    writeFile: (path, text) => retryOnConflict(() => writeFile(path, text)),
    // Native transfers cannot refuse a redirect, so an empty request to the same URL goes first.
    uploadFile: (path, source, byteCount) =>
      writeAtomically(path, byteCount, async (temporaryPath) => {
        await putText(temporaryPath, '');
        await streamFile(temporaryPath, byteCount, async (url, options) => {
          assertSuccess(await httpClient.uploadFile(url, source, options), `PUT ${url}`);
        });
      }),
    async downloadFile(path, destination, byteCount) {
      await sendRequest('HEAD', getUrl(path));
      await streamFile(path, byteCount, (url, options) =>
        httpClient.downloadFile(url, destination, options),
      );
    },
    deleteFile,
    waitForUpload: () => Promise.resolve(),
  };
}
