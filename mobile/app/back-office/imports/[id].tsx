export { ImportScreen as default } from '@/features/back-office';
