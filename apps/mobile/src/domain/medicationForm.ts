import { z } from 'zod';
import { formatDateWithYear } from './dateFormats';
import { addDays, type CalendarDate } from './dates';
import {
  areDatesOrdered,
  END_BEFORE_START_MESSAGE,
  optionalNoteSchema,
  optionalShortTextSchema,
  plannedDateSchema,
  shortTextSchema,
} from './fieldSchemas';
import type { Drug } from './medications';
import { getRecordData, type Medication, type RecordData } from './records';

export const medicationFormSchema = z
  .object({
    drug: z.custom<Drug>().refine(({ name }) => name !== '', 'Choose a medicine.'),
    dose: optionalShortTextSchema,
    startDate: plannedDateSchema,
    endDate: plannedDateSchema.nullable(),
    note: optionalNoteSchema,
  })
  .refine(areDatesOrdered, {
    path: ['endDate'],
    error: END_BEFORE_START_MESSAGE,
  })
  .transform(({ drug, ...fields }) => ({ ...drug, ...fields }));

export function getMedicationFormDefaults(
  medication: Medication | undefined,
  today: CalendarDate,
): z.input<typeof medicationFormSchema> {
  return {
    drug: { name: medication?.name ?? '', rxcui: medication?.rxcui ?? null },
    dose: medication?.dose ?? '',
    startDate: medication?.startDate ?? today,
    endDate: medication?.endDate ?? null,
    note: medication?.note ?? '',
  };
}

export function createDoseChangeSchema({ dose, startDate, endDate }: Medication) {
  return z.object({
    dose: shortTextSchema
      .min(1, 'Enter the new dose.')
      .refine((newDose) => newDose !== dose, 'That’s the same as the dose you already have.'),
    startDate: plannedDateSchema
      .refine(
        (date) => date >= startDate,
        `Choose ${formatDateWithYear(startDate)} or later, when the old dose started.`,
      )
      .refine(
        (date) => endDate === null || date <= endDate,
        'That’s after this medicine’s end date. Change the end date first.',
      ),
    note: optionalNoteSchema,
  });
}

export type DoseChange = z.output<ReturnType<typeof createDoseChangeSchema>>;

/**
 * Returns the records that end `medication` and start the period `nextId`. A change on the
 * period's first day corrects the period instead, because the old dose would last no days.
 */
export function applyDoseChange(
  medication: Medication,
  change: DoseChange,
  nextId: string,
): { id: string; data: RecordData<'medication'> }[] {
  const data = getRecordData(medication);
  const nextData = { ...data, ...change };
  if (change.startDate === medication.startDate) return [{ id: medication.id, data: nextData }];
  return [
    { id: medication.id, data: { ...data, endDate: addDays(change.startDate, -1) } },
    { id: nextId, data: nextData },
  ];
}
