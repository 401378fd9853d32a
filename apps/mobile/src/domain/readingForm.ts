import { z } from 'zod';
import { MIN_DATE } from './dates';
import { optionalNoteSchema } from './fieldSchemas';
import { parseMeasurement, suggestUricUnit, valueRanges } from './measurementInput';
import type { Reading } from './records';
import { convertFromCanonical, formatValue, type ReadingType, type Unit, units } from './units';

/** Returns a value with the digits that were typed, or rounded if it was typed in another unit. */
function formatValueText(canonicalValue: number, unit: Unit): string {
  const exactText = String(Number(convertFromCanonical(canonicalValue, unit).toPrecision(12)));
  return /\.\d{2,3}$/.test(exactText) ? exactText : formatValue(canonicalValue, unit);
}

/** `reading` is the record being edited, if any. */
export function createReadingFormSchema(reading: Reading | undefined) {
  return z
    .object({
      type: z.custom<ReadingType>(),
      valueText: z.string(),
      unit: z.custom<Unit>(),
      /** The value text for which the user declined the suggestion of another unit. */
      confirmedValueText: z.string().nullable(),
      measuredAt: z
        .string()
        .refine((instant) => Date.parse(instant) <= Date.now(), 'A reading can’t be in the future.')
        .refine(
          (instant) => Date.parse(instant) >= Date.parse(MIN_DATE),
          'The date must be after 1900.',
        ),
      note: optionalNoteSchema,
    })
    .transform(({ valueText, unit, confirmedValueText, ...fields }, context) => {
      // An untouched field can hold a rounded value, which must not replace the stored one.
      if (reading && valueText === formatValueText(reading.value, unit))
        return { ...fields, value: reading.value };

      const { value, error } = parseMeasurement(valueText, unit, valueRanges[fields.type]);
      const isUnitAmbiguous =
        fields.type === 'uric' &&
        valueText !== confirmedValueText &&
        suggestUricUnit(valueText, unit) !== undefined;
      if (error === undefined && !isUnitAmbiguous) return { ...fields, value };

      const message =
        error ?? `${valueText.trim()} ${units[unit].label} is unusually low. Check the unit.`;
      context.addIssue({ code: 'custom', path: ['valueText'], message });
      return z.NEVER;
    });
}

export type ReadingFormValues = z.input<ReturnType<typeof createReadingFormSchema>>;
export type ReadingFormOutput = z.output<ReturnType<typeof createReadingFormSchema>>;

export function getReadingFormDefaults(
  reading: Reading | undefined,
  type: ReadingType,
  unit: Unit,
): ReadingFormValues {
  return {
    type,
    unit,
    valueText: reading ? formatValueText(reading.value, unit) : '',
    confirmedValueText: null,
    measuredAt: reading?.measuredAt ?? new Date().toISOString(),
    note: reading?.note ?? '',
  };
}
