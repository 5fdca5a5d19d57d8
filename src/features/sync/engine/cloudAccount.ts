import { z } from 'zod';

import { webDavAccountSchema } from '../schema';
import { SyncError } from '../SyncError';
import type { CloudAccount, SyncEngineServices, SyncServices, WebDavAccount } from '../types';

const STORAGE_KEY = 'webDavAccount';
const FORMAT_VERSION = 1;

const storedAccountSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  account: webDavAccountSchema.nullable(),
});

export async function readCloudAccount(services: SyncServices): Promise<CloudAccount | null> {
  const json = await services.secureStorage.getItem(STORAGE_KEY);
  const account = json === null ? null : storedAccountSchema.parse(JSON.parse(json)).account;
  return account ?? services.defaultCloudAccount;
}

export function saveWebDavAccount(
  services: SyncServices,
  account: WebDavAccount | null,
): Promise<void> {
  const json = JSON.stringify({ formatVersion: FORMAT_VERSION, account });
  return services.secureStorage.setItem(STORAGE_KEY, json);
}

export async function connectWebDavAccount(
  services: SyncEngineServices,
  enteredAccount: WebDavAccount,
): Promise<WebDavAccount> {
  if (!(await services.network.isOnline())) throw new SyncError('offline', 'isOnline is false');
  const account = await services.verifyWebDavAccount(enteredAccount);
  await saveWebDavAccount(services, account);
  await services.settings.saveState({ syncEnabled: true });
  return account;
}

/** Leaves out the password, so that changing it is not a change of account. */
export function getAccountKey(account: CloudAccount): string {
  return account.provider === 'webdav' ? `${account.userName} ${account.url}` : account.provider;
}
