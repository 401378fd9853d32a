import { z } from 'zod';
import { isDateInRange } from './dateRanges';
import { type CalendarDate, MIN_DATE } from './dates';

const MAX_NOTE_LENGTH = 2000;
export const MAX_SHORT_TEXT_LENGTH = 300;
export const MAX_LIST_LENGTH = 50;

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, {
      error: ({ input }) =>
        `Use at most ${maxLength} characters. This has ${String(input).length}.`,
    });
}

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);
export const optionalNoteSchema = noteSchema.transform((text) => text || null);
export const optionalShortTextSchema = shortTextSchema.transform((text) => text || null);

const SUPPORTED_RANGE = { startDate: MIN_DATE, endDate: '2100-12-31' };
const RANGE_MESSAGE = 'Choose a date between 1900 and 2100.';

/** A calendar date that may be in the future. */
export const plannedDateSchema = z.iso
  .date(RANGE_MESSAGE)
  .refine((date) => isDateInRange(date, SUPPORTED_RANGE), RANGE_MESSAGE);

/** A calendar date up to `today`. `noun` names the field in its error messages. */
export function createPastDateSchema(today: CalendarDate, noun: string) {
  return z
    .string()
    .refine((date) => date <= today, `The ${noun} can’t be in the future.`)
    .refine((date) => date >= MIN_DATE, `The ${noun} must be after 1900.`);
}

export const END_BEFORE_START_MESSAGE = 'The end date can’t be before the start date.';

export function areDatesOrdered({
  startDate,
  endDate,
}: {
  startDate: CalendarDate;
  endDate: CalendarDate | null;
}): boolean {
  return endDate === null || endDate >= startDate;
}
