export { BookingScreen as default } from '@/features/stays';
