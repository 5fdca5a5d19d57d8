import { getFailureReason, SyncError, type FailureReason } from '../../SyncError';
import type { WebDavAccount } from '../../types';
import { createWebDavConnection } from './createWebDavConnection';
import { createWebDavDrive } from './createWebDavDrive';
import { readProperties } from './readProperties';
import type { WebDavDependencies } from './types';
import { listCandidateUrls } from './webDavAddress';

const TEST_FILE_PATH = 'connection-test';

/** How a web server answers PROPFIND at a path that is not WebDAV. */
const WRONG_PATH_REASONS: FailureReason[] = [
  'notWebDav',
  'notFound',
  'forbidden',
  'serverError',
  'redirected',
];

async function findCollectionUrl(
  dependencies: WebDavDependencies,
  account: WebDavAccount,
): Promise<string> {
  const connection = createWebDavConnection(dependencies, account);
  const errors: unknown[] = [];
  for (const url of listCandidateUrls(account.url, account.userName)) {
    try {
      await readProperties(connection, url, 0);
      return url;
    } catch (error) {
      if (!WRONG_PATH_REASONS.includes(getFailureReason(error))) throw error;
      errors.push(error);
    }
  }
  const [cause] = errors;
  if (getFailureReason(cause) === 'redirected') throw cause;
  throw new SyncError('notWebDav', `${account.url} is not a WebDAV collection`, { cause });
}

/** Finds the account's WebDAV collection and checks that a file can be written there. */
export async function verifyWebDavAccount(
  dependencies: WebDavDependencies,
  enteredAccount: WebDavAccount,
): Promise<WebDavAccount> {
  const account = { ...enteredAccount, url: await findCollectionUrl(dependencies, enteredAccount) };
  const drive = createWebDavDrive(dependencies, account);
  try {
    await drive.writeFile(TEST_FILE_PATH, TEST_FILE_PATH);
    await drive.deleteFile(TEST_FILE_PATH);
  } catch (cause) {
    const reason = getFailureReason(cause);
    // A read-only collection, such as the root of a Synology, answers a write with 404 or 405.
    if (reason === 'notWebDav' || reason === 'notFound') {
      throw new SyncError('forbidden', `${account.url} is not writable`, { cause });
    }
    // A full account can still be pulled from.
    if (reason !== 'quotaFull') throw cause;
  }
  return account;
}
