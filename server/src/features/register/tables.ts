import type { Localized } from '@kvadrat/core/local';
import type {
  Exclusion,
  ExclusionReason,
  ImportCounts,
  ImportSummary,
} from '@kvadrat/core/register';
import type { Generated } from 'kysely';

import { statements } from '#platform';

import type { Sale } from '../../estimator';

export interface LocatedSale extends Sale {
  location_id: string;
}

/** One version of a sale. Versions are only added; their imports decide which is current. */
export interface SaleRow extends LocatedSale {
  source_ref: string | null;
  /** A digest of the office and reference, or of the content where there is no reference. */
  identity: string;
  /** Tells apart the rows that share a reference. */
  part: number;
  content: string;
  exclusion: ExclusionReason | null;
  is_overruled: boolean;
}

export interface ExclusionRow extends Exclusion {
  sale_id: string | null;
}

type Stored = SaleRow & { position: Generated<number>; import_number: number };

declare module '#platform' {
  interface Tables {
    registry_imports: {
      id: Generated<string>;
      number: Generated<number>;
      file_name: string;
      status: ImportSummary['status'];
      /** Setting this shows all of its sales at once. */
      is_applied: Generated<boolean>;
      progress: Generated<number>;
      counts: ImportCounts | null;
      error: Localized | null;
      alive_at: Generated<string>;
      created_at: Generated<string>;
    };
    registry_sales: Stored;
    current_sales: Stored;
    usable_sales: Stored;
    registry_exclusions: ExclusionRow & { import_number: number; position: Generated<number> };
    registry_columns: { header: string; field: string | null };
    registry_places: { name: string; location_id: string };
  }
}

// "is true" and "offset 0" keep both tests as cheap filters, whatever the planner knows of the tables.
const APPLIED =
  '(import_number = any (array(select number from registry_imports where is_applied))) is true';

export const migrations = [
  statements(
    `create table registry_imports (
      id uuid not null unique default gen_random_uuid(),
      number serial primary key,
      file_name text not null,
      status text not null check (status in ('running', 'done', 'failed')),
      is_applied boolean not null default false,
      progress float8 not null default 0,
      counts jsonb,
      error jsonb,
      alive_at timestamptz not null default now(),
      created_at timestamptz not null default now()
    )`,
    `create table registry_sales (
      id uuid primary key,
      position serial unique,
      import_number integer not null,
      identity text collate "C" not null,
      part integer not null,
      content text not null,
      source_ref text,
      location_id uuid not null references locations,
      type text not null,
      lat float8 not null,
      lng float8 not null,
      area_m2 float8 not null,
      price_bam integer not null,
      sale_date date not null,
      facts jsonb not null,
      exclusion text,
      is_overruled boolean not null,
      is_approximate boolean not null,
      is_sample boolean not null
    )`,
    'create unique index on registry_sales (identity, part, import_number)',
    `create view current_sales as select * from registry_sales sale where ${APPLIED} and not exists (
      select from registry_sales
      where identity = sale.identity and part = sale.part and import_number > sale.import_number and ${APPLIED}
      offset 0
    )`,
    'create view usable_sales as select * from current_sales where exclusion is null or is_overruled',
    `create table registry_exclusions (
      import_number integer not null references registry_imports,
      position serial,
      "row" integer not null,
      source_ref text,
      reason text not null,
      header text,
      sale_id uuid,
      primary key (import_number, position)
    )`,
    'create table registry_columns (header text primary key, field text)',
    'create table registry_places (name text primary key, location_id uuid not null references locations on delete cascade)',
  ),
];
