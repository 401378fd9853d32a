import { findPartitionPoint } from '@/domain/binarySearch';
import { listChangedIds, type Table } from './listChangedIds';

/** Each change copies the list, so beyond this many a full sort is cheaper. */
const MAX_INCREMENTAL_CHANGE_COUNT = 10;

/**
 * Returns a function that filters and sorts a table's rows. After a few changes it updates its
 * previous result, and returns that same array if none of them concerns an included row.
 */
export function createTableSorter<Row extends object>(
  isIncluded: (row: Row) => boolean,
  compareRows: (left: Row, right: Row) => number,
): (table: Table<Row>) => Row[] {
  let previousTable: Table<Row> = {};
  let sortedRows: Row[] = [];

  function replaceRow(rows: Row[], oldRow: Row | undefined, newRow: Row | undefined): Row[] {
    if (oldRow && newRow && compareRows(oldRow, newRow) === 0)
      return rows.map((row) => (row === oldRow ? newRow : row));
    const otherRows = oldRow ? rows.filter((row) => row !== oldRow) : rows;
    if (!newRow) return otherRows;
    const index = findPartitionPoint(otherRows, (row) => compareRows(row, newRow) > 0);
    return otherRows.slice(0, index).concat(newRow, otherRows.slice(index));
  }

  function getIncludedRow(table: Table<Row>, id: string): Row | undefined {
    return table[id] && isIncluded(table[id]) ? table[id] : undefined;
  }

  return (table) => {
    const changedIds = sortedRows.length > 0 ? listChangedIds(previousTable, table) : null;
    if (changedIds === null || changedIds.length > MAX_INCREMENTAL_CHANGE_COUNT) {
      sortedRows = Object.values(table).filter(isIncluded).sort(compareRows);
    } else {
      sortedRows = changedIds.reduce(
        (rows, id) =>
          replaceRow(rows, getIncludedRow(previousTable, id), getIncludedRow(table, id)),
        sortedRows,
      );
    }
    previousTable = table;
    return sortedRows;
  };
}
