export { NewImportScreen as default } from '@/features/back-office';
