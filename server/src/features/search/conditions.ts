import { joinFacts, type FactValue } from '@kvadrat/core/catalogue';
import { clausesOf, type Candidate, type Clause, type SearchFilters } from '@kvadrat/core/search';
import { sql, type RawBuilder, type Selectable } from 'kysely';

import { invalidField, json, type Tables } from '#platform';

import type { PlaceTree } from '../places';
import { FACT_COLUMNS, type Source } from './sources';

const COLUMNS = new Set(['deal', 'type', 'lat', 'lng', 'area_m2', 'price', ...FACT_COLUMNS.keys()]);
const OPERATORS = { is: sql`=`, min: sql`>=`, max: sql`<=` };

export const PER_M2 = sql`round(price / area_m2)`;

function comparison(
  test: keyof typeof OPERATORS,
  field: string,
  value: FactValue,
): RawBuilder<unknown> {
  if (field === 'per_m2') return sql`${PER_M2} ${OPERATORS[test]} ${value}`;
  if (COLUMNS.has(field)) return sql`${sql.ref(field)} ${OPERATORS[test]} ${value}`;
  if (test === 'is') return sql`attrs @> ${json({ [field]: value })}`;
  return sql`(attrs ->> ${field}::text)::numeric ${OPERATORS[test]} ${value}`;
}

const placedIn = (ids: string[]): RawBuilder<unknown> => sql`location_id = any (${ids}::uuid[])`;

function condition(clause: Clause, source: Source, tree: PlaceTree): RawBuilder<unknown> {
  switch (clause.test) {
    case 'within':
      if (!tree.has(clause.placeId))
        throw invalidField('location_id', {
          bs: 'To mjesto ne postoji.',
          en: 'There is no such place.',
        });
      return placedIn(tree.idsWithin(clause.placeId));
    case 'mentions': {
      // A folded word has only letters and digits, so nothing in it is a wildcard.
      const inText = sql`search_text like ${`%${clause.word}%`}`;
      if (!source.hasRegister) return inText;
      const named = tree.search(clause.word, Infinity).flatMap(({ id }) => tree.idsWithin(id));
      return sql`(${inText} or ${placedIn(named)})`;
    }
    default:
      return comparison(clause.test, clause.field, clause.value);
  }
}

/** `from … where …` for the rows of a source that match. */
export function matching(
  source: Source,
  filters: SearchFilters,
  tree: PlaceTree,
): RawBuilder<unknown> {
  const conditions = clausesOf(filters).map((clause) => condition(clause, source, tree));
  return sql`from (${source.rows}) found where ${sql.join([sql`true`, ...conditions], sql` and `)}`;
}

/** An active listing with the same fields that the conditions above read. */
export function candidateOf(row: Selectable<Tables['listings']>, tree: PlaceTree): Candidate {
  const { deal, type, lat, lng, area_m2, price_bam: price } = row;
  return {
    fields: {
      ...joinFacts(row),
      deal,
      type,
      lat,
      lng,
      area_m2,
      price,
      per_m2: Math.round(price / area_m2),
    },
    placeIds: tree.lineageOf(row.location_id).map(({ id }) => id),
    foldedText: row.search_text,
  };
}
