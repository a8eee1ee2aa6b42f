export { ImportsScreen as default } from '@/features/back-office';
