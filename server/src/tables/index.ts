export { dayReader } from './dates';
export { numberReader } from './numbers';
export { headerKey, readTable, type TableLayout } from './read';
export { MOST_ROWS } from './sheets';
export {
  isBlank,
  TableError,
  textOf,
  type Cell,
  type Column,
  type Table,
  type TableRow,
} from './table';
export { writeCsv } from './writing';
