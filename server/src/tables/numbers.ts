import { TableError, type Cell, type Column, type TableRow } from './table';

type Mark = '.' | ',';
type Readings = Record<Mark, number | null>;

const DRESSING =
  /^(?:km|bam|км|eur|[€$£])|(?:[.,]-+)?(?:km|bam|км|eur|[€$£%°]|[mм]2|c?m|god|g)?\.?$/gi;
const ACCOUNTING_MINUS = /^(?:\(([\d.,]+)\)|([\d.,]+)-)$/;
const FORMS: Record<Mark, RegExp> = {
  '.': /^[-+]?(?:[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}|\d+|(?=\.\d))(?:\.\d+)?(?:e[-+]?\d+)?$/i,
  ',': /^[-+]?(?:[1-9]\d{0,2}(?:\.\d{3})+|\d+|(?=,\d))(?:,\d+)?(?:e[-+]?\d+)?$/i,
};

/** What the text means with each decimal mark. */
function readingsOf(text: string): Readings {
  const bare = text
    .slice(0, 60)
    .normalize('NFKC')
    .replace(/[\s'’]/g, '')
    .replace(/^[−–]/, '-')
    .replace(DRESSING, '')
    .replace(ACCOUNTING_MINUS, '-$1$2');
  return {
    '.': FORMS['.'].test(bare) ? Number(bare.replaceAll(',', '')) : null,
    ',': FORMS[','].test(bare) ? Number(bare.replaceAll('.', '').replace(',', '.')) : null,
  };
}

interface Expectation {
  /** Settles "150.000" when only one reading makes sense for the column. */
  isPlausible?: (value: number) => boolean;
}

/**
 * Reads a column's numbers; null is no number. "1.234" is read as the column's other cells show,
 * unless only the other reading is plausible; if nothing tells, the file is refused.
 */
export function numberReader(
  column: Column,
  rows: readonly TableRow[],
  { isPlausible = () => true }: Expectation = {},
): (cell: Cell | undefined) => number | null {
  let shown: Mark[] | undefined;
  const marksShown = (): Mark[] => {
    const marks = new Set<Mark>();
    for (const { cells } of rows) {
      const { '.': withPoint, ',': withComma } = readingsOf(String(cells[column.index] ?? ''));
      if (typeof cells[column.index] === 'string' && (withPoint === null) !== (withComma === null))
        marks.add(withPoint === null ? ',' : '.');
    }
    return [...marks];
  };

  return (cell = '') => {
    if (typeof cell === 'number') return cell;
    const readings = readingsOf(cell);
    const { '.': withPoint, ',': withComma } = readings;
    if (withPoint === null || withComma === null || withPoint === withComma)
      return withPoint ?? withComma;
    if (isPlausible(withPoint) !== isPlausible(withComma))
      return isPlausible(withPoint) ? withPoint : withComma;
    const [mark, other] = (shown ??= marksShown());
    if (mark && !other) return readings[mark];
    if (!isPlausible(withPoint)) return withPoint;
    throw new TableError({
      bs: `Kolona „${column.header}“: „${cell}“ može biti decimalni broj ili hiljade. Upišite brojeve bez oznake za hiljade.`,
      en: `Column "${column.header}": "${cell}" could be ${withPoint} or ${withComma}. Write its numbers without thousands separators.`,
    });
  };
}
