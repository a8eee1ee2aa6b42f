export { ListingValuationScreen as default } from '@/features/valuation';
