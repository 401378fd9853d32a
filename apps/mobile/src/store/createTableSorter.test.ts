import { createTableSorter } from './createTableSorter';

const isIncluded = ({ rank }: { rank: number }) => rank >= 0;
const compareRows = (left: { rank: number }, right: { rank: number }) => left.rank - right.rank;

const table = { a: { rank: 3 }, b: { rank: 1 }, c: { rank: 1 }, d: { rank: -1 } };
const { b: _removedRow, ...smallerTable } = table;
const manyRows = Array.from({ length: 20 }, (_, index) => [`new-${index}`, { rank: index % 5 }]);

test.each([
  ['a new first row', { ...table, e: { rank: 0 } }],
  ['a new last row', { ...table, e: { rank: 4 } }],
  ['a new row that ties with others', { ...table, e: { rank: 1, note: 'new' } }],
  ['an edit that keeps the rank', { ...table, b: { rank: 1, note: 'edited' } }],
  ['an edit that moves a row', { ...table, b: { rank: 5 } }],
  ['an edit that excludes a row', { ...table, a: { rank: -1 } }],
  ['an edit that includes a row', { ...table, d: { rank: 2 } }],
  ['a removal', smallerTable],
  ['many new rows', { ...table, ...Object.fromEntries(manyRows) }],
  ['the removal of every row', {}],
])('the result after %s equals a full sort', (_name, nextTable) => {
  const sortTable = createTableSorter(isIncluded, compareRows);
  sortTable(table);

  expect(sortTable(nextTable)).toEqual(
    Object.values<{ rank: number }>(nextTable).filter(isIncluded).sort(compareRows),
  );
});

test('a change to an excluded row returns the same array', () => {
  const sortTable = createTableSorter(isIncluded, compareRows);
  const rows = sortTable(table);

  expect(sortTable({ ...table, e: { rank: -2 } })).toBe(rows);
});
