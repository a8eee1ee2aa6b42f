export { MapScreen as default } from '@/features/listing-page';
