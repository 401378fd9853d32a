import { z } from 'zod';
import { type CalendarDate, MIN_DATE } from './dates';
import type { TophiStatus } from './records';
import { optionalNoteSchema } from './text';

export const tophiStatusNames = ['none', 'present', 'reducing', 'resolved'] as const;

export function createTophiFormSchema(today: CalendarDate) {
  return z.object({
    status: z
      .enum(tophiStatusNames)
      .nullable()
      .pipe(z.enum(tophiStatusNames, 'Choose the one that fits best.')),
    recordedAt: z
      .string()
      .refine((date) => date <= today, 'The date can’t be in the future.')
      .refine((date) => date >= MIN_DATE, 'The date must be after 1900.'),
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
