export { BatchDetailsBar } from './components/BatchDetailsBar';
export { SaveFailure } from './components/SaveFailure';
export { useBatchDetails, type BatchDetails } from './hooks/useBatchDetails';
export { useBatchSaves } from './hooks/useBatchSaves';
export { BatchImportScreen } from './screens/BatchImportScreen';
export { ReviewScreen } from './screens/ReviewScreen';
export type { BatchSaves } from './services/createSaveQueue';
