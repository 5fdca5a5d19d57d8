export * from './components';
export { useLabel, useLabels } from './hooks/useLabels';
export { useMemories } from './hooks/useMemories';
export { useMemory } from './hooks/useMemory';
export { useMemoryCount } from './hooks/useMemoryCount';
export { LabelActionSheets } from './labelActions/LabelActionSheets';
export { useLabelActions } from './labelActions/useLabelActions';
