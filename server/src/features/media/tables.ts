import type { Generated } from 'kysely';

import { statements } from '#platform';

declare module '#platform' {
  interface Tables {
    media: { file: string; owner_id: string; created_at: Generated<string> };
    /** `holder` names what uses the file, such as `listing:<id>`. */
    media_uses: { holder: string; file: string; is_public: boolean };
  }
}

export const migrations = [
  statements(
    `create table media (
      file text primary key,
      owner_id uuid not null references users,
      created_at timestamptz(3) not null default now()
    )`,
    `create table media_uses (
      holder text not null,
      file text not null references media,
      is_public boolean not null,
      primary key (holder, file)
    )`,
    'create index on media_uses (file, is_public)',
  ),
];
