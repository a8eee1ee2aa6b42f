import type { PlaceLevel } from '@kvadrat/core/places';
import type { MultiPolygon, Polygon } from 'geojson';

import { statements } from '#platform';

export interface LocationRow {
  id: string;
  level: PlaceLevel;
  parent_id: string | null;
  name: string;
  aliases: string[];
  lat: number;
  lng: number;
  /** Lower comes first, in lists and on the map. */
  rank: number;
  boundary: Polygon | MultiPolygon | null;
}

declare module '#platform' {
  interface Tables {
    locations: LocationRow;
  }
}

export const migrations = [
  statements(
    `create table locations (
      id uuid primary key,
      level text not null check (level in ('city', 'municipality', 'neighbourhood', 'street', 'cadastral')),
      parent_id uuid references locations,
      name text not null,
      aliases text[] not null,
      lat float8 not null,
      lng float8 not null,
      rank integer not null,
      boundary jsonb
    )`,
  ),
];
