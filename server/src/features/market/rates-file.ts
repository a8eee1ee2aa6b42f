import { fieldProblems, inLanguage } from '@kvadrat/core/api';
import { fold, type Day, type Language, type Localized } from '@kvadrat/core/local';
import { rateInput, type RateInput } from '@kvadrat/core/market';

import {
  dayReader,
  isBlank,
  numberReader,
  readTable,
  TableError,
  textOf,
  type Column,
  type Table,
  type TableRow,
} from '../../tables';

export interface DatedRate extends RateInput {
  updated_at: Day;
}

const FIELDS = {
  bank: ['Banka', 'Naziv banke', 'Bank name', 'Naziv', 'Name'],
  nominal_pct: [
    'Nominalna kamatna stopa',
    'Nominalna stopa',
    'Nominalna kamata',
    'Nominalna',
    'NKS',
    'Nominal rate',
    'Nominal',
  ],
  effective_pct: [
    'Efektivna kamatna stopa',
    'Efektivna stopa',
    'Efektivna kamata',
    'Efektivna',
    'EKS',
    'Effective rate',
    'Effective',
    'APR',
  ],
  max_years: [
    'Najduži rok',
    'Maksimalni rok',
    'Rok otplate',
    'Rok',
    'Longest term',
    'Max term',
    'Term',
  ],
  updated_at: ['Ažurirano', 'Datum ažuriranja', 'Datum', 'Date updated', 'Updated', 'Date'],
};
const MOST_BANKS = 500;
/** No list of home loans stays under 0.3%, so such a column holds fractions. */
const FRACTIONS_BELOW = 0.3;

export const bankKey = (bank: string): string => fold(bank) || bank;

function required(table: Table, field: keyof typeof FIELDS): Column {
  const column = table.columnOf(field);
  if (column) return column;
  throw new TableError({
    bs: `Nedostaje kolona „${FIELDS[field][0]}“.`,
    en: `The column "${field}" is missing.`,
  });
}

function rowFault(
  { number }: TableRow,
  column: Column | undefined,
  { bs, en }: Localized,
): TableError {
  return new TableError({
    bs: `Red ${number}, kolona „${column?.header}“: ${bs}`,
    en: `Row ${number}, column "${column?.header}": ${en}`,
  });
}

/** What is no number stays text, for the schema to refuse. */
function numbersOf(column: Column, rows: TableRow[]): (number | string)[] {
  const read = numberReader(column, rows, { isPlausible: (value) => value <= 100 });
  return rows.map(({ cells }) => {
    const cell = cells[column.index] ?? '';
    return (
      read(typeof cell === 'string' ? cell.replace(/\s*(godin[ae]|years?)$/i, '') : cell) ?? cell
    );
  });
}

/** A workbook stores a cell that shows 4,9% as 0.049. */
function percentagesOf(column: Column, rows: TableRow[]): (number | string)[] {
  const values = numbersOf(column, rows);
  const highest = Math.max(...values.map(Number));
  const cells = rows.map((row) => row.cells[column.index]);
  if (
    !(highest > 0 && highest < FRACTIONS_BELOW) ||
    cells.some((cell) => textOf(cell).includes('%'))
  )
    return values;
  if (cells.every((cell) => typeof cell === 'number'))
    return values.map((value) => Number((Number(value) * 100).toFixed(6)));
  throw new TableError({
    bs: `Kolona „${column.header}“ izgleda kao da sadrži udjele. Upišite stope u procentima, npr. 4,9%.`,
    en: `Column "${column.header}" seems to hold fractions. Write its rates as percentages, such as 4.9%.`,
  });
}

/** Throws a `TableError` that names the first fault, so that no table is left half updated. */
export async function readRates(bytes: Uint8Array, today: Day): Promise<DatedRate[]> {
  const table = await readTable(bytes, { fields: FIELDS });
  const { rows } = table;
  const bank = required(table, 'bank');
  if (rows.length === 0 || rows.length > MOST_BANKS)
    throw new TableError({
      bs: `Datoteka mora imati od 1 do ${MOST_BANKS} banaka.`,
      en: `The file must hold 1 to ${MOST_BANKS} banks.`,
    });
  const nominal = percentagesOf(required(table, 'nominal_pct'), rows);
  const effective = percentagesOf(required(table, 'effective_pct'), rows);
  const years = numbersOf(required(table, 'max_years'), rows);
  const dates = table.columnOf('updated_at');
  const readDay = dates && dayReader(dates, rows);

  const seen = new Set<string>();
  return rows.map((row, at) => {
    const name = row.cells[bank.index];
    const given = {
      bank: isBlank(name) ? '' : textOf(name).replace(/\s+/g, ' '),
      nominal_pct: nominal[at],
      effective_pct: effective[at],
      max_years: years[at],
    };
    const { data } = rateInput.safeParse(given);
    if (!data) {
      const problem = (language: Language): [string, string] => {
        const { error } = rateInput.safeParse(given, inLanguage(language));
        return (error && Object.entries(fieldProblems(error))[0]) ?? ['', ''];
      };
      const [field, en] = problem('en');
      throw rowFault(row, table.columnOf(field), { bs: problem('bs')[1], en });
    }
    if (seen.has(bankKey(data.bank)))
      throw rowFault(row, bank, { bs: 'Ova banka se ponavlja.', en: 'This bank is listed twice.' });
    seen.add(bankKey(data.bank));

    const date = dates && row.cells[dates.index];
    const updated_at = isBlank(date) ? today : readDay?.(date);
    if (!updated_at || updated_at > today || updated_at < '2000')
      throw rowFault(row, dates, {
        bs: 'Upišite datum koji nije u budućnosti.',
        en: 'Enter a date that is not in the future.',
      });
    return { ...data, updated_at };
  });
}
