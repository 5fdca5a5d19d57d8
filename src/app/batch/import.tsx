export { BatchImportScreen as default } from '@/features/batch';
