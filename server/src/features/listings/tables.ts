import type { Listing } from '@kvadrat/core/listings';
import type { Generated, Selectable } from 'kysely';

import { statements } from '#platform';

type Defaulted = 'id' | 'sold_price_bam' | 'is_sample' | 'version';

/** `photos` holds file names here; replies turn them into addresses. */
type ListingsTable = Omit<Listing, Defaulted | 'place'> & {
  [Column in Defaulted]: Generated<Listing[Column]>;
} & { search_text: string };
export type ListingRow = Selectable<ListingsTable>;

declare module '#platform' {
  interface Tables {
    listings: ListingsTable;
  }
}

export const migrations = [
  statements(
    `create table listings (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references users,
      deal text not null,
      type text not null,
      location_id uuid not null references locations,
      lat float8 not null,
      lng float8 not null,
      area_m2 numeric not null,
      rooms numeric,
      floor integer,
      heating text,
      parking boolean,
      balcony boolean,
      lift boolean,
      attrs jsonb not null,
      title text not null,
      description text not null,
      search_text text not null,
      price_bam integer not null check (price_bam > 0),
      status text not null check (status in ('draft', 'active', 'sold', 'archived')),
      sold_price_bam integer check (sold_price_bam > 0),
      photos text[] not null,
      is_sample boolean not null default false,
      version integer not null default 1,
      created_at timestamptz(3) not null,
      updated_at timestamptz(3) not null
    )`,
    `create index on listings (created_at desc, id desc) where status = 'active'`,
    'create index on listings (owner_id)',
  ),
];
