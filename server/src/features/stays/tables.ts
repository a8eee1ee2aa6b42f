import type { Booking, PriceListFields } from '@kvadrat/core/stays';
import type { Generated } from 'kysely';

import { statements } from '#platform';

/** A price list without its base rate, which is stored once: as the listing's price. */
export type Terms = Omit<PriceListFields, 'base_night'>;

export type BookingRow = Omit<Booking, 'guest_name' | 'host_name' | 'destination'>;

declare module '#platform' {
  interface Tables {
    price_lists: { listing_id: string; terms: Terms };
    bookings: Omit<BookingRow, 'id'> & { id: Generated<string> };
  }
}

export const migrations = [
  statements(
    'create extension if not exists btree_gist',
    `create table price_lists (
      listing_id uuid primary key references listings,
      terms jsonb not null
    )`,
    `create table bookings (
      id uuid primary key default gen_random_uuid(),
      listing_id uuid not null references listings,
      title text not null,
      guest_id uuid not null references users,
      host_id uuid not null references users,
      check_in date not null,
      check_out date not null check (check_out > check_in),
      guests integer not null check (guests > 0),
      quote jsonb not null,
      total_bam bigint not null,
      status text not null
        check (status in ('pending', 'confirmed', 'declined', 'cancelled', 'expired')),
      created_at timestamptz(3) not null,
      expires_at timestamptz(3) not null,
      constraint one_stay_at_a_time
        exclude using gist (listing_id with =, daterange(check_in, check_out) with &&)
        where (status = 'confirmed')
    )`,
    'create index on bookings (listing_id, status, check_out)',
    'create index on bookings (guest_id, created_at desc, id desc)',
    'create index on bookings (host_id, created_at desc, id desc)',
    `create index on bookings (expires_at) where status = 'pending'`,
  ),
];
