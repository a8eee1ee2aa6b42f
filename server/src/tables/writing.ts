import Papa from 'papaparse';

import type { Cell } from './table';

/** A CSV file that spreadsheets open as UTF-8, and in which no text can act as a formula. */
export function writeCsv(rows: Cell[][], delimiter: string): Buffer {
  return Buffer.from(
    `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { delimiter, escapeFormulae: /^\s*[=+\-@\t\r]/ })}\r\n`,
  );
}
