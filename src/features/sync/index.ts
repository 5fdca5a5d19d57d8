export { SyncProvider } from './components/SyncProvider';
export { SyncSettingsRows } from './components/SyncSettingsRows';
export { ChangeConnectionScreen } from './screens/ChangeConnectionScreen';
export { CloudAccountScreen } from './screens/CloudAccountScreen';
export { useSyncEngine } from './SyncContext';
