export { CloudAccountScreen as default } from '@/features/sync';
