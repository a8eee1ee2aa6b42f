import type { Localized } from '@kvadrat/core/local';
import type { Generated } from 'kysely';

import { statements } from '#platform';

export interface Notice {
  kind: string;
  title: Localized;
  body: Localized;
  /** The page of the app that it opens, such as `/listing/<id>`. */
  link: string;
  listing_ids?: string[];
  /** A newer notice on the same subject, such as one conversation, replaces an unseen one. */
  subject?: string;
}

declare module '#platform' {
  interface Tables {
    notifications: Required<Omit<Notice, 'subject'>> & {
      id: Generated<string>;
      user_id: string;
      subject: string | null;
      is_seen: Generated<boolean>;
      /** When it goes by mail if it is still unseen; null once that is settled. */
      mail_at: string | null;
      created_at: string;
    };
    mail_opt_outs: { user_id: string };
    push_tokens: { session_id: string; token: string };
  }
}

export const migrations = [
  statements(
    `create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      kind text not null,
      title jsonb not null,
      body jsonb not null,
      link text not null,
      listing_ids uuid[] not null,
      subject text,
      is_seen boolean not null default false,
      mail_at timestamptz(3),
      created_at timestamptz(3) not null
    )`,
    'create index on notifications (user_id, created_at desc, id desc)',
    'create unique index on notifications (user_id, subject) where not is_seen',
    'create index on notifications (mail_at) where mail_at is not null',
    'create table mail_opt_outs (user_id uuid primary key references users on delete cascade)',
    'create table push_tokens (session_id text primary key references sessions on delete cascade, token text not null)',
  ),
];
