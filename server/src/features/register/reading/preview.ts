import type { Language } from '@kvadrat/core/local';
import type { ImportPreview } from '@kvadrat/core/register';

import { isBlank, TableError, textOf, type Table } from '../../../tables';
import { readSales, type Home } from './sales';

const SALES_SHOWN = 5;
const PLACES_SHOWN = 30;

export function previewOf(table: Table, home: Home, language: Language): ImportPreview {
  const firstRows = table.rows.slice(0, 50);
  const layout = {
    row_count: table.rows.length,
    columns: table.columns
      .filter(({ header }) => header)
      .map(({ index, header, field }) => ({
        header: header.slice(0, 200),
        field,
        example: textOf(firstRows.find(({ cells }) => !isBlank(cells[index]))?.cells[index]).slice(
          0,
          60,
        ),
      })),
  };
  try {
    const { sales, faults, unread, unknownPlaces } = readSales(table, home);
    return {
      ...layout,
      problem: null,
      sales: sales.slice(0, SALES_SHOWN),
      faulty_count: faults.length,
      unread,
      unknown_places: [...unknownPlaces]
        .sort((a, b) => b[1] - a[1])
        .slice(0, PLACES_SHOWN)
        .map(([name, count]) => ({ name, count })),
    };
  } catch (error) {
    if (!(error instanceof TableError)) throw error;
    return {
      ...layout,
      problem: error.text[language],
      sales: [],
      faulty_count: 0,
      unread: [],
      unknown_places: [],
    };
  }
}
