import { formatNumber } from '@kvadrat/core/local';
import { unzipSync } from 'fflate';
import { detect } from 'jschardet';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';

import { TableError, type Cell } from './table';

export const MOST_ROWS = 1_100_000;
const MOST_UNZIPPED_MB = 500;
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1250', 'windows-1251'];
const SEPARATORS = [';', '\t', ',', '|'];
const ROWS_TO_SAMPLE = 60;
const NEWLINE = 10;

const NOT_A_TABLE = {
  bs: 'Datoteka se ne može pročitati. Sačuvajte je kao CSV ili XLSX, bez lozinke.',
  en: 'The file cannot be read. Save it as CSV or XLSX, without a password.',
};

function checkLength(rows: number): void {
  if (rows <= MOST_ROWS) return;
  throw new TableError({
    bs: `Datoteka ima više od ${formatNumber(MOST_ROWS, 'bs')} redova. Podijelite je.`,
    en: `The file has more than ${formatNumber(MOST_ROWS, 'en')} rows. Split it.`,
  });
}

function countLines(bytes: Uint8Array): number {
  let lines = 0;
  for (let at = bytes.indexOf(NEWLINE); at >= 0; at = bytes.indexOf(NEWLINE, at + 1)) lines += 1;
  return lines;
}

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (value instanceof Date)
    return Number.isNaN(value.getTime()) ? '' : value.toISOString().slice(0, 10);
  return String(value ?? '').trim();
}

/** Adds up the sizes in the workbook's index, without unpacking anything. */
function unzippedSize(bytes: Uint8Array): number {
  let size = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  return size;
}

async function openWorkbook(bytes: Uint8Array): ReturnType<typeof readWorkbook> {
  if (unzippedSize(bytes) <= MOST_UNZIPPED_MB * 2 ** 20) return readWorkbook(Buffer.from(bytes));
  throw new TableError({
    bs: `Raspakovana, ova radna knjiga ima više od ${MOST_UNZIPPED_MB} MB. Podijelite je ili je sačuvajte kao CSV.`,
    en: `Unpacked, this workbook is over ${MOST_UNZIPPED_MB} MB. Split it, or save it as CSV.`,
  });
}

async function workbookSheets(bytes: Uint8Array): Promise<Cell[][][]> {
  const sheets = await openWorkbook(bytes).catch((error: unknown) => {
    throw error instanceof TableError ? error : new TableError(NOT_A_TABLE);
  });
  checkLength(sheets.reduce((rows, { data }) => rows + data.length, 0));
  return sheets.map(({ data }) => data.map((row) => row.map(toCell)));
}

/** Decimal commas mislead a count of separators, so the one that best reveals a header wins. */
function textSheet(bytes: Uint8Array, fit: (rows: Cell[][]) => number): Cell[][] {
  checkLength(countLines(bytes));
  // The detector reads only the start of what it is given, and plain ASCII tells it nothing.
  const telling = bytes.subarray(Math.max(0, bytes.findIndex((byte) => byte > 127) - 1000) & ~1);
  const { encoding } = detect(telling, { detectEncodings: ENCODINGS });
  const text = new TextDecoder(encoding?.replace(/-sig$|-(?=[lb]e$)/i, '') ?? 'utf-8')
    .decode(bytes)
    .replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new TableError(NOT_A_TABLE);

  const opening = text.slice(0, 100_000);
  const [best] = SEPARATORS.map((delimiter) => ({
    delimiter,
    fit: fit(Papa.parse<string[]>(opening, { delimiter, preview: ROWS_TO_SAMPLE }).data),
  })).sort((a, b) => b.fit - a.fit);
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: best?.delimiter,
    newline: '\n',
    transform: (cell) => cell.trim(),
  });
  checkLength(data.length);

  // An open quote swallows the rows after it.
  const broken = errors.find(({ type }) => type === 'Quotes');
  if (!broken) return data;
  const row = (broken.row ?? 0) + 1;
  throw new TableError({
    bs: `U redu ${row} navodnik nije ispravno zatvoren.`,
    en: `A quotation mark in row ${row} is not closed properly.`,
  });
}

/** The cells of each sheet. `fit` says how well some first rows look like the expected table. */
export async function readSheets(
  bytes: Uint8Array,
  fit: (rows: Cell[][]) => number,
): Promise<Cell[][][]> {
  const isZip = bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3;
  return isZip ? workbookSheets(bytes) : [textSheet(bytes, fit)];
}
