import type { Valuation } from '@kvadrat/core/valuation';
import type { Generated, Selectable } from 'kysely';

import { statements } from '#platform';

/** After a change of the `register`, no older version may answer; after a `routine` refit it may, briefly. */
export type RefitCause = 'register' | 'routine';

interface ValuationsTable {
  id: Generated<string>;
  user_id: string | null;
  /** Inputs, comparables and model version included, so that it shows again as it was. */
  result: Valuation;
  result_hash: string;
  is_shared: boolean;
  created_at: string;
}
export type ValuationRow = Selectable<ValuationsTable>;

declare module '#platform' {
  interface Tables {
    /** `model` is JSON, kept as text because only a worker parses it. */
    valuation_models: {
      version: number;
      format: number;
      cause: RefitCause;
      model: string;
      fitted_at: string;
    };
    valuations: ValuationsTable;
  }
}

export const migrations = [
  statements(
    'create sequence valuation_model_versions as integer',
    `create table valuation_models (
      version integer primary key,
      format integer not null,
      cause text not null check (cause in ('register', 'routine')),
      model text not null,
      fitted_at timestamptz(3) not null
    )`,
    `create table valuations (
      id uuid primary key default gen_random_uuid(),
      user_id uuid references users on delete cascade,
      result jsonb not null,
      result_hash text not null,
      is_shared boolean not null,
      created_at timestamptz(3) not null,
      unique (user_id, result_hash)
    )`,
    'create index on valuations (user_id, created_at desc, id desc)',
  ),
];
