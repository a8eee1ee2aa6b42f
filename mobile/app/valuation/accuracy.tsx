export { AccuracyScreen as default } from '@/features/valuation';
