export { RatesScreen as default } from '@/features/market';
