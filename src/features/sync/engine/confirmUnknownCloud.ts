import { confirmAction, type Alerts } from '@/lib/services/alerts';
import { syncStrings } from '@/shared/strings/sync';

import type { SyncEngine } from './types';

/** Asks whether to sync with a cloud that holds none of this archive's records. */
export async function confirmUnknownCloud(alerts: Alerts, engine: SyncEngine): Promise<void> {
  const { title, consequence, confirm } = syncStrings.unknownCloud;
  const message = `${syncStrings.failures.unknownCloud.advice} ${consequence}`;
  if (await confirmAction(alerts, { title, message, confirmLabel: confirm })) {
    await engine.acceptUnknownCloud();
  }
}
