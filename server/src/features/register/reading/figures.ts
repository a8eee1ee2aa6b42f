import type { PropertyType } from '@kvadrat/core/catalogue';
import { fold, KM_PER_EURO } from '@kvadrat/core/local';
import type { SaleFigures } from '@kvadrat/core/register';

import {
  dayReader,
  isBlank,
  numberReader,
  textOf,
  type Cell,
  type Column,
  type Table,
} from '../../../tables';
import { Fault, faultIn, lacking } from './fault';

const TYPE_WORDS: [PropertyType, RegExp][] = [
  ['commercial', /^(commercial|premises|office|shop|poslovn|lokal|kancelarij|ured)/],
  ['flat', /\b(flat|apartment|stan|apartman|garsonjera)\b/],
  ['house', /\b(house|kuca|vikendica|stambeni objek)/],
  ['land', /\b(land|plot|zemljiste|parcela|plac|njiva|livada|oranica)\b/],
];
const M2_PER_UNIT: Record<string, number> = { ha: 10_000, dunum: 1000, dunuma: 1000, ar: 100 };
const EUROS = /€|eur|еур|евр/i;
const MARKS = /km|bam|км/i;
const EARLIEST_SALE = '1950-01-01';
const MOST_PRICE = 2_000_000_000;
const MOST_LAND_M2 = 10_000_000;
const MOST_BUILT_M2 = 100_000;
/** In choosing how to read "52.200", a building is taken to be no larger than this. */
const USUAL_MOST_BUILT_M2 = 9999;

function required(table: Table, field: string): Column {
  const column = table.columnOf(field);
  if (!column) throw lacking(field);
  return column;
}

function areaReader(
  column: Column,
  { rows }: Table,
): (cells: Cell[], isLand: boolean) => number | Fault {
  const unit = M2_PER_UNIT[fold(column.header).split(' ').at(-1) ?? ''] ?? 1;
  const upTo = (most: number): ReturnType<typeof numberReader> =>
    numberReader(column, rows, {
      isPlausible: (value) => value * unit >= 10 && value * unit <= most,
    });
  const [readLand, readBuilt] = [upTo(MOST_LAND_M2), upTo(USUAL_MOST_BUILT_M2)];
  return (cells, isLand) => {
    const m2 = ((isLand ? readLand : readBuilt)(cells[column.index]) ?? 0) * unit;
    return m2 >= 1 && m2 <= (isLand ? MOST_LAND_M2 : MOST_BUILT_M2)
      ? Math.round(m2 * 100) / 100
      : faultIn(column, cells);
  };
}

/** Land is measured by its plot, and a building never is. */
function sizeReader(table: Table): (cells: Cell[], type: PropertyType) => number | Fault {
  const plot = table.columnOf('lot_m2');
  const building = table.columnOf('area_m2');
  if (!plot && !building) throw lacking('area_m2');
  const [readPlot, readBuilding] = [plot, building].map(
    (column) => column && areaReader(column, table),
  );
  return (cells, type) => {
    const isLand = type === 'land';
    const read = isLand && plot && !isBlank(cells[plot.index]) ? readPlot : readBuilding;
    return read?.(cells, isLand) ?? new Fault('missing_value', 'area_m2');
  };
}

function priceReader(table: Table): (cells: Cell[]) => number | Fault {
  const column = required(table, 'price_bam');
  const currency = table.columnOf('currency');
  const read = numberReader(column, table.rows, { isPlausible: (value) => value >= 1000 });
  return (cells) => {
    const cell = cells[column.index];
    const named = currency && !isBlank(cells[currency.index]) ? textOf(cells[currency.index]) : '';
    if (currency && named && !EUROS.test(named) && !MARKS.test(named))
      return faultIn(currency, cells);
    const stated = [textOf(cell), named, column.header].find(
      (text) => EUROS.test(text) || MARKS.test(text),
    );
    const price = (read(cell) ?? 0) * (EUROS.test(stated ?? '') ? KM_PER_EURO : 1);
    return price > 0 && price <= MOST_PRICE
      ? Math.max(1, Math.round(price))
      : faultIn(column, cells);
  };
}

/** Reads what was sold, when and for how much. */
export function figuresReader(table: Table): (cells: Cell[]) => SaleFigures | Fault {
  const typeColumn = required(table, 'type');
  const dateColumn = required(table, 'sale_date');
  const [readDay, readSize, readPrice] = [
    dayReader(dateColumn, table.rows),
    sizeReader(table),
    priceReader(table),
  ];
  const types = new Map<string, PropertyType | undefined>();
  return (cells) => {
    const word = textOf(cells[typeColumn.index]);
    if (!types.has(word))
      types.set(word, TYPE_WORDS.find(([, words]) => words.test(fold(word)))?.[0]);
    const type = types.get(word);
    if (!type) return faultIn(typeColumn, cells);
    const sale_date = readDay(cells[dateColumn.index]);
    if (!sale_date || sale_date < EARLIEST_SALE) return faultIn(dateColumn, cells);
    const area_m2 = readSize(cells, type);
    if (area_m2 instanceof Fault) return area_m2;
    const price_bam = readPrice(cells);
    return price_bam instanceof Fault ? price_bam : { type, sale_date, area_m2, price_bam };
  };
}

/** Whether only a part was sold: "1/2", "50%", "0,5". A spreadsheet turns "1/2" into a date, and "1/1" into 1 January. */
export function isPartShare(cell: Cell | undefined): boolean {
  const share = textOf(cell).replace(/\s/g, '');
  return (
    !isBlank(cell) &&
    !/^((\d+)[/:]\2|(1|100)([.,]0+)?|100([.,]0+)?%|\d{4}-01-01|cijel.*|cel.*|whole|full)$/i.test(
      share,
    )
  );
}
