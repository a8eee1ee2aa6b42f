export { GalleryScreen as default } from '@/features/listing-page';
