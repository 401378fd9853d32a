import { isDeepStrictEqual } from 'node:util';

export interface SimulatedRecord {
  recordType: string;
  id: string;
  data: Record<string, unknown>;
}

interface Write {
  record: SimulatedRecord;
  timeMs: number;
}

/**
 * Predicts the final records from the users' actions alone. It imports no app code, and knows
 * nothing of queues, cursors, requests or faults.
 */
export class Model {
  private readonly writes: Write[] = [];
  private readonly deletedIds = new Set<string>();

  addCreation(record: SimulatedRecord, clockMs: number) {
    this.writes.push({ record, timeMs: clockMs });
  }

  /** An edit is later than the revision that its author saw, whatever the author's clock says. */
  addEdit(seenRecord: SimulatedRecord, record: SimulatedRecord, clockMs: number) {
    const seenWrite = this.writes.find((write) => isDeepStrictEqual(write.record, seenRecord));
    if (!seenWrite) throw new Error(`No client wrote seenRecord ${JSON.stringify(seenRecord)}.`);
    this.writes.push({ record, timeMs: Math.max(clockMs, seenWrite.timeMs + 1) });
  }

  addDeletion(id: string) {
    this.deletedIds.add(id);
  }

  /**
   * The last write wins, and a deletion beats every write. A tie goes to the greater content,
   * which for generated data is the write that was added last.
   */
  listExpectedRecords(): SimulatedRecord[] {
    const lastWrites = new Map<string, Write>();
    for (const write of this.writes) {
      const lastWrite = lastWrites.get(write.record.id);
      if (!lastWrite || write.timeMs >= lastWrite.timeMs) lastWrites.set(write.record.id, write);
    }
    return [...lastWrites.values()]
      .map(({ record }) => record)
      .filter(({ id }) => !this.deletedIds.has(id))
      .filter(({ data }) => !this.deletedIds.has(data.flareId as string));
  }
}
