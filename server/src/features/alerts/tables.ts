import type { SearchFilters } from '@kvadrat/core/search';
import type { Generated, GeneratedAlways } from 'kysely';

import { statements } from '#platform';

declare module '#platform' {
  interface Tables {
    saved_searches: {
      id: Generated<string>;
      user_id: string;
      name: string;
      filters: SearchFilters;
      notify: boolean;
      /** The commonest filters, with "" for any, which spare most searches a closer look. */
      deal: GeneratedAlways<string>;
      type: GeneratedAlways<string>;
      location_id: GeneratedAlways<string>;
      last_notified_at: string | null;
      created_at: string;
    };
    /** A match stays for a while after it is sent, so that a repeated job does not send it again. */
    search_matches: { search_id: string; listing_id: string; sent_at: string | null };
  }
}

export const migrations = [
  statements(
    `create table saved_searches (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      name text not null,
      filters jsonb not null,
      notify boolean not null,
      deal text generated always as (coalesce(filters ->> 'deal', '')) stored,
      type text generated always as (coalesce(filters ->> 'type', '')) stored,
      location_id text generated always as (lower(coalesce(filters ->> 'location_id', ''))) stored,
      last_notified_at timestamptz(3),
      created_at timestamptz(3) not null
    )`,
    'create index on saved_searches (user_id)',
    'create index on saved_searches (location_id, deal, type) where notify',
    `create table search_matches (
      search_id uuid not null references saved_searches on delete cascade,
      listing_id uuid not null,
      sent_at timestamptz(3),
      primary key (search_id, listing_id)
    )`,
    'create index on search_matches (search_id) where sent_at is null',
  ),
];
