import { readFile } from 'node:fs/promises';

import { isInCountry } from '@kvadrat/core/geo';
import { fold, type Day } from '@kvadrat/core/local';
import { SALE_FIELDS, type Exclusion, type ImportCounts } from '@kvadrat/core/register';

import type { Sale } from '../../../estimator';
import {
  isBlank,
  readTable,
  textOf,
  type Cell,
  type Table,
  type TableLayout,
} from '../../../tables';
import { factsReader } from './facts';
import { Fault, lacking } from './fault';
import { figuresReader, isPartShare } from './figures';
import { NAME_FIELDS, placeReader, type Gazetteer } from './place-names';
import { positionReaders } from './position';

export interface FileSale extends Omit<Sale, 'id' | 'is_sample'> {
  row: number;
  source_ref: string | null;
  /** Folded; empty when the file names none. */
  office: string;
  is_part_share: boolean;
  /** The place that it was found by, if it has no coordinates. */
  place_id?: string;
}

export interface Reading {
  sales: FileSale[];
  faults: Exclusion[];
  unread: ImportCounts['unread'];
  unknownPlaces: Map<string, number>;
}

/** What holds for this country's register, and not for any file of sales. */
export interface Home extends Gazetteer {
  today: Day;
}

const FIELDS = Object.fromEntries(
  [...SALE_FIELDS].map(([key, { label, headers }]) => [key, [label.bs, label.en, ...headers]]),
);

export function readSalesTable(bytes: Uint8Array, chosen?: TableLayout['chosen']): Promise<Table> {
  return readTable(bytes, { fields: FIELDS, chosen });
}

export function readSales(table: Table, home?: Home): Reading {
  const unknownPlaces = new Map<string, number>();
  const readFigures = figuresReader(table);
  const facts = factsReader(table);
  const positions = positionReaders(table);
  const readPlace = placeReader(table, home, unknownPlaces);
  if (positions.length === 0 && !NAME_FIELDS.some(table.columnOf))
    throw lacking(table.columnOf('lat') ? 'lng' : 'lat', 'neighbourhood');
  const [refAt = -1, officeAt = -1, shareAt = -1] = ['source_ref', 'source_office', 'share'].map(
    (field) => table.columnOf(field)?.index,
  );

  function locate(
    cells: Cell[],
  ): Pick<FileSale, 'lat' | 'lng' | 'is_approximate' | 'place_id'> | Fault {
    const spot = positions.map((read) => read(cells)).find(Boolean);
    if (spot instanceof Fault) return spot;
    if (!spot) {
      const place = readPlace(cells);
      return place instanceof Fault
        ? place
        : { lat: place.lat, lng: place.lng, is_approximate: true, place_id: place.id };
    }
    const inside = home ? [spot, { lat: spot.lng, lng: spot.lat }].find(isInCountry) : spot;
    return inside ? { ...inside, is_approximate: false } : new Fault('outside_country');
  }

  function readRow(row: number, source_ref: string | null, cells: Cell[]): FileSale | Fault {
    if (cells.slice(table.columns.length).some((cell) => cell !== ''))
      return new Fault('shifted_cells');
    const figures = readFigures(cells);
    if (figures instanceof Fault) return figures;
    if (home && figures.sale_date > home.today) return new Fault('future_date');
    const position = locate(cells);
    if (position instanceof Fault) return position;
    return {
      row,
      source_ref,
      office: fold(textOf(cells[officeAt])),
      is_part_share: isPartShare(cells[shareAt]),
      facts: facts.read(cells, figures.type),
      ...figures,
      ...position,
    };
  }

  const sales: FileSale[] = [];
  const faults: Exclusion[] = [];
  for (const { number: row, cells } of table.rows) {
    const source_ref = isBlank(cells[refAt])
      ? null
      : textOf(cells[refAt]).replace(/\s+/g, ' ').slice(0, 200);
    const sale = readRow(row, source_ref, cells);
    if (sale instanceof Fault)
      faults.push({ row, source_ref, reason: sale.reason, header: sale.header });
    else sales.push(sale);
  }
  return { sales, faults, unread: facts.unread(), unknownPlaces };
}

/** The whole sales of a file from any country, outliers included. It needs no database. */
export async function readSalesFile(path: string): Promise<Sale[]> {
  return readSales(await readSalesTable(await readFile(path)))
    .sales.filter(({ is_part_share }) => !is_part_share)
    .map(({ row, source_ref, office, is_part_share, place_id, ...sale }) => ({
      ...sale,
      id: String(row),
      is_sample: false,
    }));
}
