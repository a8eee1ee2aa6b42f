export { BookingScreen } from './components/bookings/BookingScreen';
export { BookingsScreen } from './components/bookings/BookingsScreen';
export { GuestCalendar } from './components/guest/GuestCalendar';
export { HostCalendarLink } from './components/host/HostCalendarLink';
export { HostCalendarScreen } from './components/host/HostCalendarScreen';
