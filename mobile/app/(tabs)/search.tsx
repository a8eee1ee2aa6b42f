export { SearchTab as default } from '@/features/home';
