import { mergeFields } from '@/features/memories/records/mergeRecords';
import type { Services } from '@/lib/services/types';

import { SETTINGS_RECORD_ID } from '../schema';
import type { SettingsRecord } from '../types';

export function getSettingsRecord({ settings }: Services): SettingsRecord {
  const { montageSeconds: value, montageSecondsUpdatedAt: updatedAt } = settings.getState();
  return {
    kind: 'settings',
    id: SETTINGS_RECORD_ID,
    fields: { montageSeconds: { value, updatedAt } },
  };
}

export function applySettingsRecord(services: Services, record: SettingsRecord): Promise<void> {
  const { montageSeconds } = mergeFields(getSettingsRecord(services).fields, record.fields);
  return services.settings.saveState({
    montageSeconds: montageSeconds.value,
    montageSecondsUpdatedAt: montageSeconds.updatedAt,
  });
}
