export { HostCalendarScreen as default } from '@/features/stays';
