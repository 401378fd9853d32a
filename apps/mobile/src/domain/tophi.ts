import { z } from 'zod';
import type { CalendarDate } from './dates';
import { createPastDateSchema, optionalNoteSchema } from './fieldSchemas';
import type { TophiStatus } from './records';

export const tophiStatusNames = ['none', 'present', 'reducing', 'resolved'] as const;

export function createTophiFormSchema(today: CalendarDate) {
  return z.object({
    status: z
      .enum(tophiStatusNames)
      .nullable()
      .pipe(z.enum(tophiStatusNames, 'Choose the one that fits best.')),
    recordedAt: createPastDateSchema(today, 'date'),
    note: optionalNoteSchema,
  });
}

/** Returns `entries` newest first. Of two on one date, the one saved later comes first. */
export function sortTophiHistory(entries: readonly TophiStatus[]): TophiStatus[] {
  return [...entries].sort(
    (left, right) =>
      Date.parse(right.recordedAt) - Date.parse(left.recordedAt) ||
      Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
  );
}
