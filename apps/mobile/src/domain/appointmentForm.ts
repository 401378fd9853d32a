import { z } from 'zod';
import {
  addDays,
  type CalendarDate,
  combineDateAndTime,
  getLocalDate,
  getLocalTime,
} from './dates';
import {
  MAX_LIST_LENGTH,
  optionalNoteSchema,
  plannedDateSchema,
  shortTextSchema,
} from './fieldSchemas';
import { type Drug, listDistinctDrugs } from './medications';
import type { Appointment } from './records';

const DEFAULT_TIME = '09:00';

export const appointmentFormSchema = z
  .object({
    doctorLabel: shortTextSchema.min(1, 'Enter the doctor or clinic.'),
    date: plannedDateSchema,
    time: z.string(),
    // useFieldArray requires objects as items.
    questions: z
      .array(z.object({ text: shortTextSchema }))
      .transform((items) => items.map(({ text }) => text).filter((text) => text !== '')),
    medications: z
      .array(z.custom<Drug>())
      .max(MAX_LIST_LENGTH, `List at most ${MAX_LIST_LENGTH} medicines.`),
    notes: optionalNoteSchema,
  })
  .transform(({ date, time, ...fields }) => ({
    ...fields,
    date: combineDateAndTime(date, time).toISOString(),
  }));

export type AppointmentFormValues = z.input<typeof appointmentFormSchema>;
export type AppointmentFormOutput = z.output<typeof appointmentFormSchema>;

export function getAppointmentFormDefaults(
  appointment: Appointment | undefined,
  currentMedications: readonly Drug[],
  today: CalendarDate,
): AppointmentFormValues {
  return {
    doctorLabel: appointment?.doctorLabel ?? '',
    date: appointment ? getLocalDate(appointment.date) : addDays(today, 1),
    time: appointment ? getLocalTime(appointment.date) : DEFAULT_TIME,
    questions: (appointment?.questions ?? ['']).map((text) => ({ text })),
    medications: appointment?.medications ?? listDistinctDrugs(currentMedications),
    notes: appointment?.notes ?? '',
  };
}
