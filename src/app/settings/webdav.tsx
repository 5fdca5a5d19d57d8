export { ChangeConnectionScreen as default } from '@/features/sync';
