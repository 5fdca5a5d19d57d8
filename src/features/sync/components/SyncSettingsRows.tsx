import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSaveSettings, useSetting } from '@/lib/settings/useSetting';
import { AppText } from '@/shared/components/AppText';
import { Divider } from '@/shared/components/Divider';
import { ListRow } from '@/shared/components/ListRow';
import { TextButton } from '@/shared/components/TextButton';
import { Toggle } from '@/shared/components/Toggle';
import { syncStrings } from '@/shared/strings/sync';
import { spacing } from '@/shared/theme/tokens';

import { useSyncState } from '../hooks/useSyncState';
import { useSyncEngine } from '../SyncContext';
import type { CloudAccount, SyncStatus } from '../types';
import { describeStatus } from '../utils/describeStatus';
import { SyncActivity } from './SyncActivity';

function canSyncNow(status: SyncStatus): boolean {
  if (status.state !== 'unavailable') return status.state === 'upToDate';
  return status.reason !== 'offline' && status.reason !== 'noAccount';
}

function getAccountName(account: CloudAccount | null): string {
  if (account === null) return syncStrings.notConnected;
  return account.provider === 'webdav' ? new URL(account.url).hostname : syncStrings.iCloud;
}

/** The "Cloud sync" toggle with its status, and the "Cloud account" row. */
export function SyncSettingsRows(): ReactNode {
  const router = useRouter();
  const engine = useSyncEngine();
  const status = useSyncState('status');
  const account = useSyncState('account');
  const isEnabled = useSetting('syncEnabled');
  const saveSettings = useSaveSettings();

  return (
    <>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="bodyMedium">{syncStrings.cloudSync}</AppText>
          <View style={styles.statusLine}>
            <AppText variant="caption" color="textSecondary">
              {describeStatus(status).summary}
            </AppText>
            {canSyncNow(status) && (
              <AppText aria-hidden variant="caption" color="textSecondary">
                ·
              </AppText>
            )}
            {canSyncNow(status) && (
              <TextButton
                size="small"
                label={syncStrings.syncNow}
                onPress={() => void engine.syncNow()}
                style={styles.action}
              />
            )}
          </View>
          <SyncActivity />
        </View>
        <Toggle
          label={syncStrings.cloudSync}
          value={isEnabled}
          onValueChange={(syncEnabled) => saveSettings({ syncEnabled })}
        />
      </View>
      <Divider />
      <ListRow
        title={syncStrings.cloudAccount}
        value={account === undefined ? undefined : getAccountName(account)}
        hasChevron
        onPress={() => router.push('/settings/cloud')}
      />
    </>
  );
}

/** How far the button's 44-point target extends above and below its 18-point line. */
const ACTION_OVERHANG = 13;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 9 },
  texts: { flex: 1 },
  statusLine: {
    zIndex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginVertical: -ACTION_OVERHANG,
    paddingVertical: ACTION_OVERHANG,
  },
  action: { marginVertical: -ACTION_OVERHANG, paddingVertical: ACTION_OVERHANG },
});
