export { MyValuationsScreen as default } from '@/features/valuation';
