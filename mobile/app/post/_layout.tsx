export { PostingLayout as default } from '@/features/posting';
