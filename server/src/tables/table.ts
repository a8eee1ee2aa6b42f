import type { Localized } from '@kvadrat/core/local';

/** Trimmed text, or a number that a workbook stored as one. A workbook's dates are YYYY-MM-DD. */
export type Cell = string | number;

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: Cell[];
}

export interface Column {
  index: number;
  header: string;
  /** The field that it holds; null for a column that is left unread. */
  field: string | null;
}

export interface Table {
  columns: Column[];
  /** Without title, header, blank and total rows. */
  rows: TableRow[];
  columnOf: (field: string) => Column | undefined;
}

/** A fault of the file as a whole, which names its cause. */
export class TableError extends Error {
  constructor(readonly text: Localized) {
    super(text.en);
  }
}

export const textOf = (cell: Cell | undefined): string => String(cell ?? '');

const NOTHING = /^(?:[-–—/?]*|n\/a|#n\/a|na|nan|null|none|nepoznato|непознато)$/i;

/** Empty, or one of the marks that people and programs put in place of a value. */
export const isBlank = (cell: Cell | undefined): boolean =>
  typeof cell !== 'number' && NOTHING.test(cell ?? '');
