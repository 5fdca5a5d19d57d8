export { AboutScreen } from './screens/AboutScreen';
export { LabelsScreen } from './screens/LabelsScreen';
export { SettingsScreen } from './screens/SettingsScreen';
export { StorageScreen } from './screens/StorageScreen';
