import Papa from 'papaparse';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: Record<string, string | undefined>;
}

/** The rows of a CSV file, by the names in its first line. */
export function readTable(bytes: Uint8Array): TableRow[] {
  const { data } = Papa.parse<TableRow['cells']>(new TextDecoder().decode(bytes), { header: true });
  return data
    .map((cells, index) => ({ number: index + 2, cells }))
    .filter(({ cells }) => Object.values(cells).some(Boolean));
}
