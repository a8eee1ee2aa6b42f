import { statements } from '#platform';

declare module '#platform' {
  interface Tables {
    media: {
      file: string;
      owner_id: string;
      /** `photo`, which is kept in every size, or a kind that another feature names. */
      kind: string;
      content_type: string;
      blurhash: string;
      /** When it was uploaded, or last let go by a holder. */
      idle_since: string;
    };
    /** `holder` names what uses the file, such as `listing:<id>`. */
    media_uses: { holder: string; file: string; is_public: boolean };
  }
}

export const migrations = [
  statements(
    `create table media (
      file text primary key,
      owner_id uuid not null references users,
      kind text not null,
      content_type text not null,
      blurhash text not null,
      idle_since timestamptz(3) not null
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
