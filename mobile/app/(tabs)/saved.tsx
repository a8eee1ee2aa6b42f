export { SavedScreen as default } from '@/features/home';
