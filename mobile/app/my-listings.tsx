export { MyListingsScreen as default } from '@/features/listing-page';
