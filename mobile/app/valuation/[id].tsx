export { RecordScreen as default } from '@/features/valuation';
