import type { FactValue } from '../catalogue';
import { boundsQuery } from '../geo';
import { fold } from '../local';
import type { SearchFilters } from './filters';

/** One condition of a search. A fact that is unknown meets none. */
export type Clause =
  | { test: 'is' | 'min' | 'max'; field: string; value: FactValue }
  | { test: 'within'; placeId: string }
  | { test: 'mentions'; word: string };

function clausesFor(key: string, value: FactValue): Clause[] {
  switch (key) {
    // These choose the list and its order.
    case 'status':
    case 'sort':
      return [];
    case 'q':
      return (fold(String(value)).match(/\S+/g) ?? []).map((word) => ({ test: 'mentions', word }));
    case 'location_id':
      return [{ test: 'within', placeId: String(value).toLowerCase() }];
    case 'bbox': {
      const { west, south, east, north } = boundsQuery.parse(value);
      return clausesOf({ lng_min: west, lng_max: east, lat_min: south, lat_max: north });
    }
    default: {
      const bound = (['min', 'max'] as const).find((end) => key.endsWith(`_${end}`));
      return [{ test: bound ?? 'is', field: bound ? key.slice(0, -'_min'.length) : key, value }];
    }
  }
}

/** What it means to match a search. Search runs these as SQL, and alerts through `meets`. */
export function clausesOf(filters: SearchFilters): Clause[] {
  return Object.entries(filters).flatMap(([key, value]) =>
    value === undefined ? [] : clausesFor(key, value),
  );
}

/** One listing, as clauses see it. */
export interface Candidate {
  fields: Record<string, FactValue | undefined>;
  /** Its own place and all above it. */
  placeIds: string[];
  foldedText: string;
}

export function meets({ fields, placeIds, foldedText }: Candidate, clause: Clause): boolean {
  switch (clause.test) {
    case 'is':
      return fields[clause.field] === clause.value;
    case 'min':
      return Number(fields[clause.field]) >= Number(clause.value);
    case 'max':
      return Number(fields[clause.field]) <= Number(clause.value);
    case 'within':
      return placeIds.includes(clause.placeId);
    case 'mentions':
      return foldedText.includes(clause.word);
  }
}
