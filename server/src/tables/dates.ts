import { daysAfter, fold, sarajevoDay, type Day } from '@kvadrat/core/local';

import { TableError, textOf, type Cell, type Column, type TableRow } from './table';

// Bosnian, English and Croatian names, folded.
const MONTHS = [
  'jan|sij',
  'feb|velj',
  'mar|ozu',
  'apr|tra',
  'ma[jy]|svi',
  'jun|lip',
  'jul|srp',
  'a[uv]g|kol',
  'sep|ruj',
  'o[ck]t|lis',
  'nov|stu',
  'dec|pro',
].map((names) => new RegExp(`\\b(?:${names})`));
const ZONED_MOMENT = /^\d{4}-\d\d-\d\dT[\d:.]+(?:Z|[-+]\d\d:\d\d)$/;
const TIME = /[T ,]+\d{1,2}:\d\d.*$/;
const SLASHED = /^(\d{1,2})\/(\d{1,2})\/\d{2,4}\b/;
const SERIAL = /^\d{5}(?:[.,]\d+)?$/;
const SERIAL_ZERO = '1899-12-30';

function dayFrom(year = NaN, month = NaN, date = NaN): Day | null {
  const moment = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, date));
  const isReal = moment.getUTCMonth() === month - 1 && moment.getUTCDate() === date;
  return isReal && moment.getUTCFullYear() < 10_000 ? moment.toISOString().slice(0, 10) : null;
}

function parseDay(text: string, isMonthFirst: () => boolean): Day | null {
  if (ZONED_MOMENT.test(text)) return Number.isNaN(Date.parse(text)) ? null : sarajevoDay(text);
  if (SERIAL.test(text)) return daysAfter(SERIAL_ZERO, parseInt(text));
  const bare = text.replace(TIME, '').replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const [a = NaN, b, c, extra] = (bare.match(/\d+/g) ?? []).map(Number);
  if (c === undefined) {
    const month = MONTHS.findIndex((names) => names.test(fold(bare.replace(/\d/g, ' ')))) + 1;
    return a > 31 ? dayFrom(a, month, b) : dayFrom(b, month, a);
  }
  if (extra !== undefined) return null;
  if (a > 999) return dayFrom(a, b, c);
  return SLASHED.test(bare) && a !== b && isMonthFirst() ? dayFrom(c, a, b) : dayFrom(c, b, a);
}

/** Reads a column's dates; null is no date. Only with slashes can the month come first. */
export function dayReader(
  column: Column,
  rows: readonly TableRow[],
): (cell: Cell | undefined) => Day | null {
  let monthFirst: boolean | undefined;
  const findOrder = (example: string): boolean => {
    const pairs = rows.map(({ cells }) => SLASHED.exec(textOf(cells[column.index])));
    const [dayLeads, monthLeads] = [1, 2].map((at) =>
      pairs.some((pair) => Number(pair?.[at]) > 12),
    );
    if (dayLeads !== monthLeads) return Boolean(monthLeads);
    throw new TableError({
      bs: `Kolona „${column.header}“: ne zna se je li u „${example}“ prvi dan ili mjesec. Upišite datume kao 05.07.2026.`,
      en: `Column "${column.header}": "${example}" could have the day or the month first. Write its dates as 2026-07-05.`,
    });
  };

  const seen = new Map<string, Day | null>();
  return (cell) => {
    const text = textOf(cell).slice(0, 60);
    if (!seen.has(text))
      seen.set(
        text,
        parseDay(text, () => (monthFirst ??= findOrder(text))),
      );
    return seen.get(text) ?? null;
  };
}
