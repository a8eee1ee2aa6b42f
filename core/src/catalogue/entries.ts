import type { Localized } from '../local';
import type { Attribute, AttributeGroup, NumberAttribute } from './attribute';
import { DEALS, PROPERTY_TYPES, type Deal, type PropertyType } from './kinds';

/** Shorthand that keeps each entry of the catalogue to about a line. */
export type Entry = (group: AttributeGroup) => Attribute;

type Wording = readonly [bs: string, en: string];
type Worded<Value> = readonly (readonly [Value, ...Wording])[];
type Letter<L extends string> = L | '';
/** Flat, House, Commercial, Land. */
type TypeLetters = `${Letter<'F'>}${Letter<'H'>}${Letter<'C'>}${Letter<'L'>}`;

interface Extras {
  deals?: readonly Deal[];
  headers?: readonly string[];
  /** A fact is a valuation factor unless it says so here, or does not apply to sales. */
  factor?: false;
}

type Range = Pick<NumberAttribute, 'min' | 'max' | 'step' | 'unit'> & { words?: Worded<number> };

function wordsOf<Value>(rows: Worded<Value>): Map<Value, Localized> {
  return new Map(rows.map(([value, bs, en]) => [value, { bs, en }]));
}

function describe(
  key: string,
  letters: TypeLetters,
  [bs, en]: Wording,
  { deals = DEALS, headers = [], factor }: Extras,
): Omit<Attribute, 'kind' | 'group'> {
  const types = PROPERTY_TYPES.filter((type: PropertyType) =>
    letters.includes(type.charAt(0).toUpperCase()),
  );
  return {
    key,
    label: { bs, en },
    types,
    deals,
    headers,
    filter: true,
    factor: factor ?? deals.includes('sale'),
  };
}

export function yesNo(key: string, types: TypeLetters, label: Wording, extras: Extras = {}): Entry {
  return (group) => ({ kind: 'boolean', group, ...describe(key, types, label, extras) });
}

export function date(key: string, types: TypeLetters, label: Wording, extras: Extras): Entry {
  return (group) => ({
    kind: 'date',
    group,
    ...describe(key, types, label, extras),
    filter: false,
  });
}

export function number(
  key: string,
  types: TypeLetters,
  label: Wording,
  range: Range,
  extras: Extras = {},
): Entry {
  const words = range.words && wordsOf(range.words);
  return (group) => ({
    kind: 'number',
    group,
    ...describe(key, types, label, extras),
    ...range,
    words,
  });
}

export function choice(
  key: string,
  types: TypeLetters,
  label: Wording,
  options: Worded<string>,
  extras: Extras = {},
): Entry {
  return (group) => ({
    kind: 'choice',
    group,
    ...describe(key, types, label, extras),
    options: wordsOf(options),
  });
}
