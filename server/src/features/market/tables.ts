import type { PropertyType } from '@kvadrat/core/catalogue';
import type { LoanRate, MonthStat } from '@kvadrat/core/market';
import type { Generated } from 'kysely';

import { statements } from '#platform';

export interface CityStat extends MonthStat {
  location_id: string;
  type: PropertyType;
}

declare module '#platform' {
  interface Tables {
    city_stats: CityStat & { refresh: number };
    /** Readers see the stats of the newest refresh that is done. */
    market_refreshes: { number: Generated<number>; is_done: boolean; month: string | null };
    loan_rates: Omit<LoanRate, 'id'> & { id: Generated<string>; bank_key: string };
  }
}

export const migrations = [
  statements(
    'create table market_refreshes (number serial primary key, is_done boolean not null, month date)',
    `create table city_stats (
      refresh integer not null,
      location_id uuid not null,
      type text not null,
      month date not null,
      window_months integer not null,
      avg_per_m2 float8 not null,
      count integer not null,
      change_pct float8,
      price_index jsonb,
      is_sample boolean not null,
      primary key (refresh, type, location_id, month)
    )`,
    `create table loan_rates (
      id uuid primary key default gen_random_uuid(),
      bank text not null,
      bank_key text not null unique,
      nominal_pct float8 not null,
      effective_pct float8 not null,
      max_years integer not null,
      updated_at date not null,
      is_sample boolean not null
    )`,
  ),
];
