import { formatDateWithYear, formatRangeWithYear } from '../dateFormats';
import { convertRangeToSpan } from '../dateRanges';
import { getLocalDate } from '../dates';
import { getGraphOverlays } from '../graphOverlays';
import { listMedicationChanges } from '../medicationChanges';
import {
  type Drug,
  excludeDrugs,
  formatMedication,
  formatMedicationDates,
  getDrugKey,
  getMedicationStatus,
} from '../medications';
import { filterReadingsBySpan } from '../readingRanges';
import { capitalizeText } from '../text';
import { listHighlights, listRemissionFigures } from './figures';
import { listTables } from './tables';
import type { Summary, SummaryGraph, SummaryInput } from './types';

/** An appointment's list is a copy, so it can name a medicine that has since been stopped. */
function formatListedDrug(drug: Drug, { medications, nowMs }: SummaryInput): string {
  const name = capitalizeText(drug.name);
  const latestPeriod = medications.find((other) => getDrugKey(other) === getDrugKey(drug));
  if (!latestPeriod) return name;
  const { startDate, endDate } = latestPeriod;
  return endDate !== null && endDate < getLocalDate(nowMs)
    ? `${name} (stopped ${formatDateWithYear(endDate)})`
    : `${name} (starts ${formatDateWithYear(startDate)})`;
}

function listMedicines(input: SummaryInput): Summary['medicines'] {
  const { medications, appointment, nowMs } = input;
  const today = getLocalDate(nowMs);
  const currentMedications = medications.filter(
    (medication) => getMedicationStatus(medication, today) === 'current',
  );
  return [
    ...currentMedications.map((medication) => ({
      text: formatMedication(medication),
      detail: formatMedicationDates(medication, today),
    })),
    ...excludeDrugs(appointment?.medications ?? [], currentMedications).map((drug) => ({
      text: formatListedDrug(drug, input),
      detail: 'Listed for this appointment',
    })),
  ];
}

function buildGraph({
  uricReadings,
  flares,
  medications,
  profile,
  period,
  nowMs,
}: SummaryInput): SummaryGraph {
  const span = convertRangeToSpan(period);
  return {
    readings: filterReadingsBySpan(uricReadings, span).map((reading) => ({
      ...reading,
      note: null,
    })),
    span,
    unit: profile.uricUnit,
    goal: profile.uricGoal,
    overlays: getGraphOverlays(
      flares,
      listMedicationChanges(medications),
      span,
      getLocalDate(nowMs),
    ),
  };
}

export function buildSummary(input: SummaryInput): Summary {
  const { profile, appointment, period, includesNotes } = input;
  const today = getLocalDate(input.nowMs);
  return {
    title: profile.displayName ? `Gout summary for ${profile.displayName}` : 'Gout summary',
    periodText: formatRangeWithYear(period),
    appointmentText: appointment
      ? `${appointment.doctorLabel} · ${formatDateWithYear(getLocalDate(appointment.date))}`
      : null,
    disclaimer: `Self-reported in the Evenstep app and not verified. Prepared ${formatDateWithYear(today)}. It is not a diagnosis or a medical record.`,
    fileName: `Gout-summary-${today}.pdf`,
    highlights: listHighlights(input),
    graph: buildGraph(input),
    remission: listRemissionFigures(input),
    medicines: listMedicines(input),
    questions: appointment?.questions ?? [],
    appointmentNotes: includesNotes ? (appointment?.notes ?? null) : null,
    tables: listTables(input),
  };
}
