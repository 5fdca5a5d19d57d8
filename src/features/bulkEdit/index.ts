export { BulkEditBar } from './components/BulkEditBar';
