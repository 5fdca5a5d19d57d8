export { SplitView } from './components/SplitView';
export { useSplitView } from './hooks/useSplitView';
export { MemoryDetailScreen } from './screens/MemoryDetailScreen';
