import { notificationSent } from '@kvadrat/core/notifications';
import { getBooking, getStayCalendar, listBookings } from '@kvadrat/core/stays';

import { refresh } from '@/api';
import { useSocketEvent } from '@/socket';

export function refreshStays(): Promise<void> {
  return refresh(getBooking, getStayCalendar, listBookings);
}

/** Keeps an open screen current when the other side changes a booking. */
export function useLiveBookings(): void {
  useSocketEvent(notificationSent, ({ kind }) => {
    if (kind.startsWith('booking_')) void refreshStays();
  });
}
