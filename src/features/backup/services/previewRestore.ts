import type { ExternalEntry } from '../externalStorage';
import type { RestoreSummary, ServicesWithBackup, TaskOptions } from '../types';
import { throwIfCancelled } from '../utils/cancellation';
import { planRestore, summarizePlan } from './restore/planRestore';
import { readBackup, type BackupContents } from './restore/readBackup';

export interface RestorePreview {
  contents: BackupContents;
  summary: RestoreSummary;
}

interface PreviewOptions extends TaskOptions {
  /** Fetches the cloud's changes, so that what was deleted on another device is known as deleted. */
  pullChanges?: () => Promise<unknown>;
}

/** Reads a backup and compares it with the archive, without restoring anything. */
export async function previewRestore(
  services: ServicesWithBackup,
  directory: ExternalEntry,
  options: PreviewOptions = {},
): Promise<RestorePreview> {
  const contents = await readBackup(services.externalStorage, directory, options);
  await options.pullChanges?.();
  throwIfCancelled(options.signal);
  return { contents, summary: summarizePlan(await planRestore(services, contents)) };
}
