import { z } from 'zod';
import { isDateInRange } from './dateRanges';
import { MIN_DATE } from './dates';

const SUPPORTED_RANGE = { startDate: MIN_DATE, endDate: '2100-12-31' };
const RANGE_MESSAGE = 'Choose a date between 1900 and 2100.';

/** A calendar date that may be in the future. */
export const plannedDateSchema = z.iso
  .date(RANGE_MESSAGE)
  .refine((date) => isDateInRange(date, SUPPORTED_RANGE), RANGE_MESSAGE);
