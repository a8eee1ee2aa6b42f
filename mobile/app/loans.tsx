export { LoansScreen as default } from '@/features/market';
