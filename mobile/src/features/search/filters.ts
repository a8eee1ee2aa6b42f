import type { Attribute } from '@kvadrat/core/catalogue';
import {
  FILTER_ATTRIBUTES,
  filterKeysOf,
  readableFilters,
  type SearchFilters,
} from '@kvadrat/core/search';
import { router, useLocalSearchParams } from 'expo-router';

export const RANGES = [
  { key: 'price', unit: 'KM' },
  { key: 'area_m2', unit: 'm²' },
  { key: 'per_m2', unit: 'KM' },
] as const;

/** Filters and the way to change some of them; `undefined` takes one away. */
export interface Filtering {
  filters: SearchFilters;
  onChange: (changes: SearchFilters) => void;
}

export function fits({ types, deals }: Attribute, { type, deal }: SearchFilters): boolean {
  return (!type || types.includes(type)) && (!deal || deals.includes(deal));
}

/** Drops what no longer fits, such as a lift once the type is land: it would hide every result unseen. */
export function withChanges(filters: SearchFilters, changes: SearchFilters): SearchFilters {
  const changed = { ...filters, ...changes };
  const misfits = FILTER_ATTRIBUTES.filter((each) => !fits(each, changed)).flatMap(filterKeysOf);
  return Object.fromEntries(
    Object.entries(changed).filter(([key, value]) => value !== undefined && !misfits.includes(key)),
  );
}

/** The keys that the filter sheet edits. */
export function sheetKeys(filters: SearchFilters): string[] {
  return Object.keys(filters).filter(
    (key) => !['q', 'status', 'sort', 'location_id', 'bbox'].includes(key),
  );
}

export function without(keys: string[]): SearchFilters {
  return Object.fromEntries(keys.map((key) => [key, undefined]));
}

export function useUrlFilters(): Filtering {
  const filters = readableFilters(useLocalSearchParams());
  return {
    filters,
    onChange(changes) {
      const next = { ...without(Object.keys(filters)), ...withChanges(filters, changes) };
      router.setParams(
        Object.fromEntries(Object.entries(next).map(([key, value]) => [key, value?.toString()])),
      );
    },
  };
}
