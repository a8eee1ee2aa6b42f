export { BackOfficeScreen as default } from '@/features/back-office';
