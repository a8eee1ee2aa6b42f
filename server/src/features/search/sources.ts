import { sql, type RawBuilder } from 'kysely';

/** Rows to search. Every source has the same columns, and only the public point among them. */
export interface Source {
  rows: RawBuilder<unknown>;
  /** The register has no text, so there a word is looked for in the names of places. */
  hasRegister?: true;
}

export const FACT_COLUMNS = new Map([
  ['rooms', 'numeric'],
  ['floor', 'numeric'],
  ['heating', 'text'],
  ['parking', 'boolean'],
  ['balcony', 'boolean'],
  ['lift', 'boolean'],
]);

const listingRows = (status: string, price: string, moment: string): string => `
  select id, 'listing' as source, deal, type, location_id, lat, lng, area_m2, ${price} as price,
    ${moment} as dated_at, search_text, is_sample, attrs, ${[...FACT_COLUMNS.keys()].join(', ')}
  from listings where status = '${status}'`;

const SOLD_ROWS = listingRows('sold', 'sold_price_bam', 'sold_at');

// A registered sale is placed only to about 300 m, also for filtering, so that it names no address.
const REGISTER_ROWS = `
  select id, 'register', 'sale', type, location_id, round(lat * 300) / 300, round(lng * 300) / 300,
    area_m2::numeric, price_bam, (sale_date + time '12:00') at time zone 'UTC', '', is_sample, facts,
    ${[...FACT_COLUMNS].map(([key, type]) => `(facts ->> '${key}')::${type}`).join(', ')}
  from usable_sales`;

export const ACTIVE: Source = { rows: sql.raw(listingRows('active', 'price_bam', 'created_at')) };
export const SOLD: Source = { rows: sql.raw(SOLD_ROWS) };
export const ACHIEVED: Source = {
  rows: sql.raw(`${SOLD_ROWS} union all ${REGISTER_ROWS}`),
  hasRegister: true,
};
