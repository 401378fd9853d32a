import { weakMapMemoize } from '@reduxjs/toolkit';

export type Table<Row = object> = Readonly<Record<string, Row>>;

/**
 * Returns the ids of the rows that were added, replaced or removed. It is memoized because the
 * storage and the sorted selectors compare the same two tables after a save.
 */
export const listChangedIds = weakMapMemoize((previous: Table, next: Table): string[] => {
  if (previous === next) return [];
  return [
    ...Object.keys(next).filter((id) => next[id] !== previous[id]),
    ...Object.keys(previous).filter((id) => next[id] === undefined),
  ];
});
