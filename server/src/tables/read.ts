import { fold } from '@kvadrat/core/local';

import { readSheets } from './sheets';
import { TableError, textOf, type Cell, type Column, type Table, type TableRow } from './table';

export interface TableLayout {
  /** Each field with the headers that it goes by, best first. Its own name always matches. */
  fields: Record<string, readonly string[]>;
  /** A person's choices by `headerKey`, which outrank the names; null leaves a column unread. */
  chosen?: Record<string, string | null>;
}

const ROWS_BEFORE_HEADER = 50;
const MOST_COLUMNS = 500;
const TOTAL =
  /^(ukupno|ukupan|svega|zbir|suma|meduzbir|prosjek|prosek|(grand |sub ?)?total|sum|average)\b/;
const UNIT = /( u| in)? (km|bam|eur|m2|m|cm|ha|ar|dunum|dunuma|sqm)$/;

/** The same for any case, script, spacing or punctuation of a header. */
export const headerKey = (header: Cell): string => fold(textOf(header)).replaceAll(' ', '');

interface Match {
  field: string | null;
  /** Lower wins when two columns claim one field. */
  rank: number;
}

function matcher({ fields, chosen = {} }: TableLayout): (header: Cell) => Match | undefined {
  const known = new Map<string, Match>(
    Object.entries(chosen).map(([key, field]) => [key, { field, rank: -1 }]),
  );
  for (const [field, names] of Object.entries(fields)) {
    [field, ...names].map(headerKey).forEach((key, rank) => {
      if (!known.has(key)) known.set(key, { field, rank });
    });
  }
  return (header) => {
    const text = textOf(header).slice(0, 200);
    // A bracket is dropped only if it holds no rate: "Cijena (KM/m²)" is not the price.
    const withoutUnit = fold(text.replace(/[([][^/)\]]*[)\]]/g, '')).replace(UNIT, '');
    return known.get(headerKey(text)) ?? known.get(headerKey(withoutUnit));
  };
}

function columnsOf(headers: Cell[], match: (header: Cell) => Match | undefined): Column[] {
  if (headers.length > MOST_COLUMNS) {
    throw new TableError({
      bs: `Datoteka ima više od ${MOST_COLUMNS} kolona.`,
      en: `The file has more than ${MOST_COLUMNS} columns.`,
    });
  }
  const matches = headers.map(match);
  return headers.map((header, index) => {
    const { field = null, rank = 0 } = matches[index] ?? {};
    const isOutranked = matches.some((other) => other?.field === field && other.rank < rank);
    return { index, header: textOf(header), field: isOutranked ? null : field };
  });
}

const filled = (cells: Cell[]): Cell[] => cells.filter((cell) => cell !== '');

function isData(cells: Cell[], headers: Cell[]): boolean {
  const values = filled(cells);
  const [first] = values;
  if (first === undefined || cells.every((cell, index) => cell === (headers[index] ?? '')))
    return false;
  // A lone cell in a wide table is a note or a subtitle.
  if (values.length === 1 && filled(headers).length > 3) return false;
  return !(values.length < filled(headers).length && TOTAL.test(fold(textOf(first))));
}

/** Reads a CSV or XLSX file as an office saved it. Sheets with the same headers are read as one. */
export async function readTable(bytes: Uint8Array, layout: TableLayout): Promise<Table> {
  const match = matcher(layout);
  // Where no header is known, the widest row of words is the header.
  const score = (cells: Cell[]): number => {
    const words = cells
      .slice(0, MOST_COLUMNS)
      .filter((cell) => /^\D{2}|^\p{L}$/u.test(textOf(cell)));
    return words.length + 2 * new Set(words.flatMap((cell) => match(cell)?.field ?? [])).size;
  };
  const headerOf = (sheet: Cell[][]): { at: number; best: number } => {
    const scores = sheet.slice(0, ROWS_BEFORE_HEADER).map(score);
    const best = Math.max(0, ...scores);
    return { at: scores.indexOf(best), best };
  };

  const sheets = (await readSheets(bytes, (rows) => headerOf(rows).best)).map((sheet) => {
    const { at, best } = headerOf(sheet);
    return { sheet, at, best, headers: sheet[at] ?? [] };
  });
  const [main] = sheets.toSorted((a, b) => b.best - a.best);
  if (!main?.best)
    throw new TableError({
      bs: 'U datoteci nema tabele sa zaglavljem.',
      en: 'The file holds no table with a header row.',
    });

  const signature = (headers: Cell[]): string => headers.map(headerKey).join();
  const rows = sheets
    .filter(({ headers }) => signature(headers) === signature(main.headers))
    .flatMap(({ sheet, at, headers }) =>
      sheet.flatMap((cells, index): TableRow[] =>
        index > at && isData(cells, headers) ? [{ number: index + 1, cells }] : [],
      ),
    );
  const columns = columnsOf(main.headers, match);
  return {
    columns,
    rows,
    columnOf(field) {
      const [first, second] = columns.filter((column) => column.field === field);
      if (!first || !second) return first;
      throw new TableError({
        bs: `Kolone ${first.index + 1} i ${second.index + 1} („${first.header}“, „${second.header}“) znače isto. Ostavite jednu.`,
        en: `Columns ${first.index + 1} and ${second.index + 1} ("${first.header}", "${second.header}") mean the same. Keep one.`,
      });
    },
  };
}
