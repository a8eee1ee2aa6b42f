import { z } from 'zod';

import { defineRoute, id, idParams, pageOf, pageQuery, queryNumber } from '../api';
import { booking, bookingStatus } from './booking';
import { stayDates } from './nights';
import { priceList, priceListFields, stayCalendar } from './price-list';
import { quote } from './quote';

const guests = z.number().int().min(1);

export const savePriceList = defineRoute({
  method: 'PUT',
  path: '/listings/:id/price-list',
  summary: "Replace a short stay's price list; its base rate is the listing's price",
  access: 'member',
  params: idParams,
  body: priceListFields,
  response: priceList,
});

export const getStayCalendar = defineRoute({
  method: 'GET',
  path: '/listings/:id/calendar',
  summary: "A short stay's price list, confirmed dates and guest limit",
  access: 'guest',
  params: idParams,
  response: stayCalendar,
});

export const getQuote = defineRoute({
  method: 'GET',
  path: '/listings/:id/quote',
  summary: 'The itemised price of a stay, or the reason that it cannot be requested',
  access: 'guest',
  params: idParams,
  query: stayDates.extend({ guests: queryNumber(guests).default(1) }),
  response: quote,
});

export const requestBooking = defineRoute({
  method: 'POST',
  path: '/bookings',
  summary: 'Request a stay; with `expected_total_bam`, only at that price',
  access: 'member',
  creates: true,
  body: stayDates.extend({ listing_id: id, guests, expected_total_bam: z.number().optional() }),
  response: booking,
});

export const listBookings = defineRoute({
  method: 'GET',
  path: '/bookings',
  summary: "The member's bookings as a guest or as a host, newest first",
  access: 'member',
  query: pageQuery.extend({
    role: z.enum(['guest', 'host']).default('guest'),
    listing_id: id.optional(),
    status: bookingStatus.optional(),
  }),
  response: pageOf(booking),
});

const ONE_BOOKING = { access: 'member', params: idParams, response: booking } as const;

export const getBooking = defineRoute({
  ...ONE_BOOKING,
  method: 'GET',
  path: '/bookings/:id',
  summary: 'A booking, for its guest or its host',
});

export const confirmBooking = defineRoute({
  ...ONE_BOOKING,
  method: 'POST',
  path: '/bookings/:id/confirm',
  summary: 'As the host, accept a request, which declines those that overlap it',
});

export const declineBooking = defineRoute({
  ...ONE_BOOKING,
  method: 'POST',
  path: '/bookings/:id/decline',
  summary: 'As the host, decline a request',
});

export const cancelBooking = defineRoute({
  ...ONE_BOOKING,
  method: 'POST',
  path: '/bookings/:id/cancel',
  summary: 'As either side, cancel a request or a stay that has not ended',
});
