import type { Facts, FactValue, PropertyType } from '@kvadrat/core/catalogue';

import { buildKdTree, type KdTree } from './maths/kd-tree';
import { dayNumber, dayOfNumber, middleLatitude, project, shuffled, type Sale } from './sale';

/** The sales of one type, as columns in shared memory: a thread hands them over without a copy. */
export interface SalesTable {
  type: PropertyType;
  latitude: number;
  tree: KdTree;
  lat: Float64Array;
  lng: Float64Array;
  area: Float64Array;
  price: Float64Array;
  day: Int32Array;
  isApproximate: Uint8Array;
  isSample: Uint8Array;
  /** An index into `words`, or −1 when unknown. */
  landUse: Int16Array;
  /** The ids as UTF-8, one after another. */
  ids: Uint8Array;
  idEnds: Uint32Array;
  /** The known facts of each sale, one after another. A key is an index into `keys`. */
  factKeys: Uint8Array;
  factValues: Float32Array;
  factEnds: Uint32Array;
  keys: { key: string; kind: string }[];
  words: string[];
}

interface ColumnType<Column> {
  new (buffer: SharedArrayBuffer): Column;
  BYTES_PER_ELEMENT: number;
}

function shared<Column extends { set: (values: ArrayLike<number>) => void }>(
  Type: ColumnType<Column>,
  values: ArrayLike<number>,
): Column {
  const column = new Type(new SharedArrayBuffer(values.length * Type.BYTES_PER_ELEMENT));
  column.set(values);
  return column;
}

function runningTotals(lengths: number[]): Uint32Array {
  let total = 0;
  return shared(
    Uint32Array,
    lengths.map((length) => (total += length)),
  );
}

function packFacts(
  sales: readonly Sale[],
): Pick<SalesTable, 'factKeys' | 'factValues' | 'factEnds' | 'keys' | 'words' | 'landUse'> {
  const factEnds = runningTotals(sales.map(({ facts }) => Object.keys(facts).length));
  const factKeys = new Uint8Array(new SharedArrayBuffer(factEnds.at(-1) ?? 0));
  const factValues = new Float32Array(new SharedArrayBuffer(4 * factKeys.length));
  const keys: SalesTable['keys'] = [];
  const keyIndices = new Map<string, number>();
  const words: string[] = [];
  let at = 0;
  for (const { facts } of sales) {
    for (const key in facts) {
      const value = facts[key]!;
      if (!keyIndices.has(key)) keyIndices.set(key, keys.push({ key, kind: typeof value }) - 1);
      if (typeof value === 'string' && !words.includes(value)) words.push(value);
      factKeys[at] = keyIndices.get(key)!;
      factValues[at++] = typeof value === 'string' ? words.indexOf(value) : Number(value);
    }
  }
  const landUse = shared(
    Int16Array,
    sales.map(({ facts }) => words.indexOf(facts.land_use as string)),
  );
  return { factKeys, factValues, factEnds, keys, words, landUse };
}

export function packSales(type: PropertyType, unordered: readonly Sale[]): SalesTable {
  const mixed = shuffled(unordered);
  const latitude = middleLatitude(mixed);
  const { order, axes, coordinates } = buildKdTree(mixed, (sale) => [
    ...project(sale, latitude),
    0,
  ]);
  // In the tree's order, the sales of a pool lie together in memory.
  const sales = Array.from(order, (index) => mixed[index]!);
  return {
    type,
    latitude,
    tree: {
      order: shared(
        Uint32Array,
        order.map((_, i) => i),
      ),
      axes: shared(Uint8Array, axes),
      coordinates: shared(Float32Array, coordinates),
    },
    lat: shared(
      Float64Array,
      sales.map((sale) => sale.lat),
    ),
    lng: shared(
      Float64Array,
      sales.map((sale) => sale.lng),
    ),
    area: shared(
      Float64Array,
      sales.map((sale) => sale.area_m2),
    ),
    price: shared(
      Float64Array,
      sales.map((sale) => sale.price_bam),
    ),
    day: shared(
      Int32Array,
      sales.map((sale) => dayNumber(sale.sale_date)),
    ),
    isApproximate: shared(
      Uint8Array,
      sales.map((sale) => Number(sale.is_approximate)),
    ),
    isSample: shared(
      Uint8Array,
      sales.map((sale) => Number(sale.is_sample)),
    ),
    ids: shared(Uint8Array, Buffer.from(sales.map(({ id }) => id).join(''))),
    idEnds: runningTotals(sales.map(({ id }) => Buffer.byteLength(id))),
    ...packFacts(sales),
  };
}

function factsAt(
  { factKeys, factValues, factEnds, keys, words }: SalesTable,
  index: number,
): Facts {
  const facts: Record<string, FactValue> = {};
  for (let at = factEnds[index - 1] ?? 0; at < factEnds[index]!; at += 1) {
    const { key, kind } = keys[factKeys[at]!]!;
    const value = factValues[at]!;
    facts[key] = kind === 'string' ? words[value]! : kind === 'boolean' ? value === 1 : value;
  }
  return facts;
}

export function saleAt(table: SalesTable, index: number): Sale {
  return {
    id: Buffer.from(table.ids.buffer).toString(
      'utf8',
      table.idEnds[index - 1] ?? 0,
      table.idEnds[index],
    ),
    type: table.type,
    lat: table.lat[index]!,
    lng: table.lng[index]!,
    area_m2: table.area[index]!,
    price_bam: table.price[index]!,
    sale_date: dayOfNumber(table.day[index]!),
    is_approximate: table.isApproximate[index] === 1,
    is_sample: table.isSample[index] === 1,
    facts: factsAt(table, index),
  };
}
