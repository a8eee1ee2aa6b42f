import type { Deal } from '@kvadrat/core/catalogue';
import type { DraftFields, Listing, ListingReport } from '@kvadrat/core/listings';
import type { Generated, Selectable } from 'kysely';

import { statements } from '#platform';

interface PrivateColumns {
  /** The seller's pin. `lat` and `lng` are the public point: this one, or the next. */
  pin_lat: number;
  pin_lng: number;
  area_lat: number;
  area_lng: number;
  price_unusual: boolean;
  search_text: string;
  reminded_at: string | null;
  /** A deleted listing stays behind, archived and emptied, for whatever still refers to it. */
  deleted_at: string | null;
}

type Defaulted = 'id' | 'is_sample' | 'version';

/** `photos` holds file names here; replies turn them into addresses. */
type ListingsTable = Omit<Listing, Defaulted | 'place'> & {
  [Column in Defaulted]: Generated<Listing[Column]>;
} & PrivateColumns;
export type ListingRow = Selectable<ListingsTable>;

declare module '#platform' {
  interface Tables {
    listings: ListingsTable;
    listing_drafts: {
      owner_id: string;
      id: string;
      /** Null once the draft is published or discarded, so that a late save cannot bring it back. */
      fields: DraftFields | null;
      edited_at: string;
    };
    price_changes: {
      id: Generated<string>;
      position: Generated<number>;
      listing_id: string;
      deal: Deal;
      price_bam: number;
      changed_at: string;
    };
    listing_views: { listing_id: string; views: number };
    /** Who has been counted today, by a signature that changes daily. */
    listing_visitors: { signature: string; day: string };
    favourites: { user_id: string; listing_id: string; created_at: string };
    listing_reports: ListingReport & {
      listing_id: string;
      reporter_id: string;
      created_at: string;
    };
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
      exact_location boolean not null,
      pin_lat float8 not null,
      pin_lng float8 not null,
      area_lat float8 not null,
      area_lng float8 not null,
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
      previous_price_bam integer,
      price_unusual boolean not null,
      status text not null check (status in ('active', 'sold', 'archived')),
      sold_price_bam integer check (sold_price_bam > 0),
      sold_at timestamptz(3),
      photos text[] not null,
      photo_rooms jsonb not null,
      photo_blurhashes text[] not null,
      is_sample boolean not null default false,
      version integer not null default 1,
      created_at timestamptz(3) not null,
      updated_at timestamptz(3) not null,
      confirmed_at timestamptz(3) not null,
      reminded_at timestamptz(3),
      deleted_at timestamptz(3)
    )`,
    `create index on listings (created_at desc, id desc) where status = 'active'`,
    'create index on listings (owner_id, status, created_at desc, id desc)',
    'create index on listings (owner_id, pin_lat)',
    `create table listing_drafts (
      owner_id uuid not null references users,
      id uuid not null,
      fields jsonb,
      edited_at timestamptz(3) not null,
      primary key (owner_id, id)
    )`,
    `create table price_changes (
      id uuid primary key default gen_random_uuid(),
      position bigint generated always as identity,
      listing_id uuid not null references listings,
      deal text not null,
      price_bam integer not null,
      changed_at timestamptz(3) not null
    )`,
    'create index on price_changes (listing_id, position)',
    `create table listing_views (
      listing_id uuid primary key references listings,
      views integer not null
    )`,
    'create table listing_visitors (signature text primary key, day date not null)',
    `create table favourites (
      user_id uuid not null references users,
      listing_id uuid not null references listings,
      created_at timestamptz(3) not null,
      primary key (user_id, listing_id)
    )`,
    'create index on favourites (listing_id)',
    `create table listing_reports (
      listing_id uuid not null references listings,
      reporter_id uuid not null references users,
      reason text not null,
      note text not null,
      created_at timestamptz(3) not null,
      primary key (listing_id, reporter_id)
    )`,
  ),
];
