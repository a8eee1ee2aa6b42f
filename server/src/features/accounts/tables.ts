import type { User } from '@kvadrat/core/accounts';
import type { Generated } from 'kysely';

import { statements } from '#platform';

declare module '#platform' {
  interface Tables {
    users: { [Column in Exclude<keyof User, 'email'>]: Generated<User[Column]> } & {
      email: string;
    };
    sessions: { token_hash: string; user_id: string; created_at: Generated<string> };
    sign_in_attempts: {
      email: string;
      code_signature: string | null;
      code_expires_at: string | null;
      codes_sent_at: Generated<number[]>;
      wrong_tries: Generated<number>;
      locked_until: string | null;
      touched_at: string;
    };
  }
}

export const migrations = [
  statements(
    `create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      display_name text not null default '',
      role text not null default 'member' check (role in ('member', 'investor_pending', 'investor')),
      is_operator boolean not null default false,
      language text not null default 'bs',
      credit_balance integer not null default 0 check (credit_balance >= 0),
      menu_usage jsonb not null default '{}',
      created_at timestamptz(3) not null default now()
    )`,
    `create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz(3) not null default now()
    )`,
    'create index on sessions (user_id)',
    `create table sign_in_attempts (
      email text primary key,
      code_signature text,
      code_expires_at timestamptz(3),
      codes_sent_at jsonb not null default '[]',
      wrong_tries integer not null default 0,
      locked_until timestamptz(3),
      touched_at timestamptz(3) not null
    )`,
  ),
];
