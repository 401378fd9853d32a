import { listChangedIds, type Table } from './listChangedIds';

/** A save rewrites up to this many rows, and a launch reads one partition per this many. */
export const MAX_PARTITION_ROW_COUNT = 250;

/** Tables by name. A partition has the same shape, and holds some rows of some tables. */
export type Tables = Record<string, Table>;

type MutableTables = Record<string, Record<string, object>>;

export function mergePartitions(partitions: readonly Tables[]): Tables {
  const tables: MutableTables = {};
  for (const partition of partitions) {
    for (const [name, rows] of Object.entries(partition))
      Object.assign((tables[name] ??= {}), rows);
  }
  return tables;
}

function countRows(partition: Tables): number {
  return Object.values(partition).reduce((sum, rows) => sum + Object.keys(rows).length, 0);
}

/**
 * Returns partitions that hold `nextTables`, given `partitions` that hold `previousTables`. A row
 * stays in its partition and a new one joins the last, so all others are returned as they are.
 */
export function updatePartitions(
  partitions: readonly Tables[],
  previousTables: Tables,
  nextTables: Tables,
): Tables[] {
  const nextPartitions = [...partitions];
  const copies: MutableTables[] = [];
  let lastIndex = Math.max(0, partitions.length - 1);
  let lastRowCount = countRows(partitions[lastIndex] ?? {});

  function allocateRow(): number {
    if (lastRowCount >= MAX_PARTITION_ROW_COUNT) {
      lastIndex += 1;
      lastRowCount = 0;
    }
    lastRowCount += 1;
    return lastIndex;
  }

  function getMutableRows(index: number, name: string): Record<string, object> {
    const copy = (copies[index] ??= mergePartitions(partitions.slice(index, index + 1)));
    nextPartitions[index] = copy;
    return (copy[name] ??= {});
  }

  for (const name of Object.keys({ ...previousTables, ...nextTables })) {
    const previousRows = previousTables[name] ?? {};
    const nextRows = nextTables[name] ?? {};
    for (const id of listChangedIds(previousRows, nextRows)) {
      const index = previousRows[id]
        ? partitions.findIndex((partition) => partition[name]?.[id])
        : allocateRow();
      const rows = getMutableRows(index, name);
      if (nextRows[id]) rows[id] = nextRows[id];
      else delete rows[id];
    }
  }
  return nextPartitions;
}
