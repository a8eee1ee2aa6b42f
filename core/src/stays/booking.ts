import { z } from 'zod';

import { id, moment } from '../api';
import { point, type Point } from '../geo';
import { stayDates } from './nights';
import { quote } from './quote';

export const HOURS_TO_ANSWER = 24;

export const bookingStatus = z.enum(['pending', 'confirmed', 'declined', 'cancelled', 'expired']);
export type BookingStatus = z.infer<typeof bookingStatus>;

export const booking = stayDates.extend({
  id,
  listing_id: id,
  /** What the place was called when it was requested. */
  title: z.string(),
  guest_id: id,
  guest_name: z.string(),
  host_id: id,
  host_name: z.string(),
  guests: z.number(),
  quote,
  total_bam: z.number(),
  status: bookingStatus,
  /** The host's exact pin, while the stay is confirmed. */
  destination: point.nullable(),
  created_at: moment,
  /** When it expires if it is still pending. */
  expires_at: moment,
});
export type Booking = z.infer<typeof booking>;

/** Opens the Google Maps app where there is one, and otherwise its site. */
export function directionsUrl({ lat, lng }: Point): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}
