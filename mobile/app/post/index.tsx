export { StartScreen as default } from '@/features/posting';
