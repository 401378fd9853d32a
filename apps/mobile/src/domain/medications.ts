import { formatDateWithYear, formatRangeWithYear } from './dateFormats';
import type { CalendarDate } from './dates';
import type { Medication, Schemas } from './records';
import { capitalizeText } from './text';

/** A medicine's name, with its RxNorm identifier unless the name is free text. */
export type Drug = Schemas['Drug'];

export type MedicationStatus = 'current' | 'planned' | 'past';

type MedicationDates = Pick<Medication, 'startDate' | 'endDate'>;

/** `endDate` is the last day on which the medicine is taken. */
export function getMedicationStatus(
  { startDate, endDate }: MedicationDates,
  today: CalendarDate,
): MedicationStatus {
  if (startDate > today) return 'planned';
  return endDate !== null && endDate < today ? 'past' : 'current';
}

/** Returns a key that is equal for a picked name and the same name typed as free text. */
export function getDrugKey({ name }: Pick<Drug, 'name'>): string {
  return name.toLowerCase();
}

/** Returns the first entry of each name, reduced to the fields of a Drug. */
export function listDistinctDrugs(drugs: readonly Drug[]): Drug[] {
  const drugsByKey = new Map<string, Drug>();
  for (const { name, rxcui } of drugs) {
    const key = getDrugKey({ name });
    if (!drugsByKey.has(key)) drugsByKey.set(key, { name, rxcui });
  }
  return [...drugsByKey.values()];
}

export function excludeDrugs(drugs: readonly Drug[], excludedDrugs: readonly Drug[]): Drug[] {
  const excludedKeys = new Set(excludedDrugs.map(getDrugKey));
  return drugs.filter((drug) => !excludedKeys.has(getDrugKey(drug)));
}

/** Returns "Allopurinol, 100 mg daily". */
export function formatMedication({ name, dose }: Pick<Medication, 'name' | 'dose'>): string {
  return capitalizeText(dose ? `${name}, ${dose}` : name);
}

export function formatMedicationDates(
  { startDate, endDate }: MedicationDates,
  today: CalendarDate,
): string {
  if (endDate !== null) return formatRangeWithYear({ startDate, endDate });
  return `${startDate > today ? 'From' : 'Since'} ${formatDateWithYear(startDate)}`;
}
