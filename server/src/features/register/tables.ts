import type { ImportReport } from '@kvadrat/core/register';
import type { Generated } from 'kysely';

import { statements } from '#platform';

import type { Sale } from '../../estimator';

declare module '#platform' {
  interface Tables {
    registry_sales: Omit<Sale, 'id'> & {
      id: Generated<string>;
      location_id: string;
      source_ref: string;
    };
    registry_imports: { id: Generated<string>; report: ImportReport };
  }
}

export const migrations = [
  statements(
    `create table registry_sales (
      id uuid primary key default gen_random_uuid(),
      source_ref text not null unique,
      location_id uuid not null references locations,
      type text not null,
      lat float8 not null,
      lng float8 not null,
      area_m2 numeric not null,
      price_bam integer not null,
      sale_date date not null,
      facts jsonb not null,
      is_approximate boolean not null,
      is_sample boolean not null
    )`,
    'create table registry_imports (id uuid primary key default gen_random_uuid(), report jsonb not null)',
  ),
];
