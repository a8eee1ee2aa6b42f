export { BookingsScreen as default } from '@/features/stays';
