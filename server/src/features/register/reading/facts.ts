import {
  ATTRIBUTES_BY_KEY,
  factSchema,
  type Attribute,
  type Facts,
  type FactValue,
  type PropertyType,
} from '@kvadrat/core/catalogue';
import { fold, type Localized } from '@kvadrat/core/local';
import type { ImportCounts } from '@kvadrat/core/register';

import { isBlank, numberReader, textOf, type Cell, type Column, type Table } from '../../../tables';

const YES = /^(1|1 0+|da|d|ima|yes|y|true|t|tacno|x)$/;
const NO = /^(0|0 0+|ne|n|nema|no|false|f|netacno)$/;

/** Words that say more, or other, than their column's own fact. */
const IDIOMS: Record<string, Record<string, Facts>> = {
  floor: {
    'visoko prizemlje': { floor: 0, raised_ground: true },
    vp: { floor: 0, raised_ground: true },
    vpr: { floor: 0, raised_ground: true },
    p: { floor: 0 },
    pr: { floor: 0 },
    ground: { floor: 0 },
    potkrovlje: { attic: true },
    attic: { attic: true },
  },
  rooms: { cetvorosoban: { rooms: 4 } },
  condition: {
    novogradnja: { condition: 5, new_build: true },
    'u izgradnji': { under_construction: true },
    dobro: { condition: 3 },
  },
  furnished: {
    namjesten: { furnished: true },
    polunamjesten: { furnished: true },
    nenamjesten: { furnished: false },
  },
  heating: {
    centralno: { heating: 'district' },
    gradsko: { heating: 'district' },
    daljinsko: { heating: 'district' },
    kotlovnica: { heating: 'boiler_room' },
  },
};
const ROMAN = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx'.split(' ');
const COUNTED_NOUN = /\s*(sprat|kat|спрат|sob[ae]|соб[ае]|rooms?)$/i;

function vocabularyOf(attribute: Attribute): Map<string, Facts> {
  const { key } = attribute;
  const worded: ReadonlyMap<FactValue, Localized> | undefined =
    attribute.kind === 'choice'
      ? attribute.options
      : attribute.kind === 'number'
        ? attribute.words
        : undefined;
  const words = new Map(Object.entries(IDIOMS[key] ?? {}));
  for (const [value, { bs, en }] of worded ?? []) {
    for (const word of typeof value === 'string' ? [value, bs, en] : [bs, en])
      words.set(fold(word), { [key]: value });
  }
  if (key === 'floor') ROMAN.forEach((numeral, index) => words.set(numeral, { floor: index + 1 }));
  return words;
}

function cellReader(
  attribute: Attribute,
  column: Column,
  { rows }: Table,
): (cell: Cell) => Facts | null {
  const words = vocabularyOf(attribute);
  const schema = factSchema(attribute);
  const isPlausible = (value: number | null): boolean => schema.safeParse(value).success;
  // No plot is as small as "1.250" would make it.
  const readNumber = numberReader(column, rows, {
    isPlausible: (value) => isPlausible(value) && (attribute.key !== 'lot_m2' || value >= 10),
  });
  return (cell) => {
    const word = fold(textOf(cell));
    const meaning = words.get(word);
    if (meaning) return meaning;
    if (attribute.kind === 'boolean')
      return YES.test(word) || NO.test(word) ? { [attribute.key]: YES.test(word) } : null;
    const value = readNumber(typeof cell === 'string' ? cell.replace(COUNTED_NOUN, '') : cell);
    return value !== null && isPlausible(value) ? { [attribute.key]: value } : null;
  };
}

interface FactsReader {
  read: (cells: Cell[], type: PropertyType) => Facts;
  unread: () => ImportCounts['unread'];
}

/** A fact that cannot be read is unknown, and is counted; the sale is still good. */
export function factsReader(table: Table): FactsReader {
  const columns = [...ATTRIBUTES_BY_KEY.values()].flatMap((attribute) => {
    const column = table.columnOf(attribute.key);
    return column
      ? {
          ...column,
          attribute,
          read: cellReader(attribute, column, table),
          seen: new Map<Cell, Facts | null>(),
          count: 0,
        }
      : [];
  });
  return {
    read(cells, type) {
      const facts: Facts = {};
      for (const column of columns) {
        const cell = cells[column.index] ?? '';
        if (isBlank(cell) || !column.attribute.types.includes(type)) continue;
        if (!column.seen.has(cell)) column.seen.set(cell, column.read(cell));
        const meaning = column.seen.get(cell);
        if (meaning) Object.assign(facts, meaning);
        else column.count += 1;
      }
      return facts;
    },
    unread: () =>
      columns.filter(({ count }) => count > 0).map(({ header, count }) => ({ header, count })),
  };
}
