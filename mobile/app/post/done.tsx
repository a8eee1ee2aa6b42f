export { PublishedScreen as default } from '@/features/posting';
