export { BackupNotice } from './components/BackupNotice';
export { BackupProvider } from './components/BackupProvider';
export { BackupSettingsRow } from './components/BackupSettingsRow';
export { BackupScreen } from './screens/BackupScreen';
export { RestoreScreen } from './screens/RestoreScreen';
