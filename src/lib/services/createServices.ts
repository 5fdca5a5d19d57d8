import { openDatabase } from '@/lib/database/openDatabase';
import { loadSettingsStore } from '@/lib/settings/settingsStore';
import { createEmitter } from '@/shared/utils/createEmitter';

import type { Adapters, Services } from './types';

/** Opens and migrates the database, and loads the settings. */
export async function createServices({ sqlConnection, ...adapters }: Adapters): Promise<Services> {
  const [database, settings] = await Promise.all([
    openDatabase(sqlConnection),
    loadSettingsStore(adapters.keyValueStorage),
  ]);
  return { ...adapters, database, settings, archiveChanges: createEmitter() };
}
