import { compareStartDates } from './dateRanges';
import { type CalendarDate, countDaysBetween } from './dates';
import { formatMedication, getDrugKey } from './medications';
import type { RecordData } from './records';
import { capitalizeText } from './text';

type Period = RecordData<'medication'>;

export interface MedicationChange {
  date: CalendarDate;
  description: string;
}

/** `next` continues `previous` if it starts on the last day of `previous` or the day after. */
function isContinuation(previous: Period, next: Period): boolean {
  return (
    previous.endDate !== null &&
    getDrugKey(previous) === getDrugKey(next) &&
    [0, 1].includes(countDaysBetween(previous.endDate, next.startDate))
  );
}

function describeDoseChange(previous: Period, next: Period): string {
  const [oldDose, newDose] = [previous, next].map(({ dose }) => dose ?? 'dose not recorded');
  return `${capitalizeText(next.name)}: ${oldDose} → ${newDose}`;
}

/** Returns every start, dose change and stop, oldest first. A dose change is not also a stop. */
export function listMedicationChanges(periods: readonly Period[]): MedicationChange[] {
  const changes: MedicationChange[] = [];
  const latestPeriods = new Set<Period>();

  for (const period of [...periods].sort(compareStartDates)) {
    const date = period.startDate;
    const previous = [...latestPeriods].find((candidate) => isContinuation(candidate, period));
    if (!previous) changes.push({ date, description: `${formatMedication(period)}: started` });
    else if (previous.dose !== period.dose)
      changes.push({ date, description: describeDoseChange(previous, period) });
    if (previous) latestPeriods.delete(previous);
    latestPeriods.add(period);
  }

  for (const period of latestPeriods) {
    if (period.endDate !== null)
      changes.push({ date: period.endDate, description: `${formatMedication(period)}: stopped` });
  }
  return changes.sort((left, right) => countDaysBetween(right.date, left.date));
}
