import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { useServices } from '@/lib/services/ServicesContext';
import { useSaveSettings } from '@/lib/settings/useSetting';
import type { LabeledAction } from '@/shared/components/LabeledAction';
import { commonStrings } from '@/shared/strings/common';
import { syncStrings } from '@/shared/strings/sync';

import { confirmUnknownCloud } from '../engine/confirmUnknownCloud';
import { useSyncEngine } from '../SyncContext';
import type { SyncStatus } from '../types';
import { getStatusReason } from '../utils/getStatusReason';

/** Returns the next step for `status`. */
export function useStatusAction(status: SyncStatus): LabeledAction {
  const router = useRouter();
  const { alerts, openSystemSettings } = useServices();
  const engine = useSyncEngine();
  const saveSettings = useSaveSettings();
  const consent = useMutation({ mutationFn: () => confirmUnknownCloud(alerts, engine) });
  const systemSettings = useMutation({ mutationFn: () => openSystemSettings() });

  switch (getStatusReason(status) ?? status.state) {
    case 'off':
      return { label: syncStrings.turnOn, onPress: () => saveSettings({ syncEnabled: true }) };
    case 'noAccount':
      return { label: commonStrings.openSettings, onPress: () => systemSettings.mutate() };
    case 'unknownCloud':
      return { label: syncStrings.unknownCloud.confirm, onPress: () => consent.mutate() };
    case 'wrongPassword':
    case 'redirected':
      return {
        label: syncStrings.account.reconnect,
        onPress: () => router.push('/settings/webdav'),
      };
    case 'offline':
      return { label: commonStrings.retry, onPress: () => void engine.syncNow() };
    default:
      return { label: syncStrings.syncNow, onPress: () => void engine.syncNow() };
  }
}
