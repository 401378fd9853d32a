import { formatDateWithYear, formatRangeWithYear, formatTime } from '../dateFormats';
import { convertRangeToSpan, intersectRanges, isDateInRange } from '../dateRanges';
import { getLocalDate } from '../dates';
import { calculateFlareTotals, filterFlaresByRange } from '../flarePatterns';
import { calculateDurationDays, MAX_SEVERITY } from '../flares';
import { formatJoints } from '../joints';
import { formatMedicationDates } from '../medications';
import { filterReadingsBySpan } from '../readingRanges';
import type { Flare, Reading } from '../records';
import { capitalizeText, formatCount } from '../text';
import { formatMeasurement } from '../units';
import { formatGoalStatus } from './figures';
import type { SummaryInput, SummaryTable } from './types';

/** Returns "6 days", or "6 days (2 in period)" for a flare that crosses an end of the period. */
function formatFlareLength(flare: Flare, { period, nowMs }: SummaryInput): string {
  const today = getLocalDate(nowMs);
  const durationDays = calculateDurationDays(flare, today);
  const { dayCount } = calculateFlareTotals([flare], period, today);
  const lengthText = formatCount(durationDays, 'day');
  return dayCount < durationDays ? `${lengthText} (${dayCount} in period)` : lengthText;
}

function createFlareTable(input: SummaryInput): SummaryTable {
  const flares = filterFlaresByRange(input.flares, input.period, getLocalDate(input.nowMs));
  return {
    title: 'Flares',
    columns: ['Dates', 'Length', 'Joints', 'Severity', 'Possible triggers'],
    rows: flares.map((flare) => {
      const { startDate, endDate } = flare;
      const cells = [
        endDate
          ? formatRangeWithYear({ startDate, endDate })
          : `${formatDateWithYear(startDate)} – ongoing`,
        formatFlareLength(flare, input),
        formatJoints(flare.joints),
        `${flare.severity}/${MAX_SEVERITY}`,
        capitalizeText(flare.triggers.join(', ')),
      ];
      return { cells, note: flare.notes || null };
    }),
  };
}

function createMedicationTable({ medications, period, nowMs }: SummaryInput): SummaryTable {
  return {
    title: 'Medicines taken',
    columns: ['Medicine', 'Dose', 'Dates'],
    rows: medications
      .filter(({ startDate, endDate }) =>
        intersectRanges({ startDate, endDate: endDate ?? period.endDate }, period),
      )
      .map(({ name, dose, note, ...dates }) => ({
        cells: [
          capitalizeText(name),
          dose ?? '',
          formatMedicationDates(dates, getLocalDate(nowMs)),
        ],
        note,
      })),
  };
}

function createTophiTable({ tophiStatuses, period }: SummaryInput): SummaryTable {
  return {
    title: 'Tophi updates',
    columns: ['Date', 'Status'],
    rows: tophiStatuses
      .filter(({ recordedAt }) => isDateInRange(recordedAt, period))
      .map(({ recordedAt, status, note }) => ({
        cells: [formatDateWithYear(recordedAt), capitalizeText(status)],
        note,
      })),
  };
}

function createReadingTables({
  uricReadings,
  weightReadings,
  profile,
  period,
}: SummaryInput): SummaryTable[] {
  const createRows = (
    readings: readonly Reading[],
    getValueCells: (reading: Reading) => string[],
  ) =>
    filterReadingsBySpan(readings, convertRangeToSpan(period)).map((reading) => ({
      cells: [
        formatDateWithYear(getLocalDate(reading.measuredAt)),
        formatTime(reading.measuredAt),
        ...getValueCells(reading),
      ],
      note: reading.note,
    }));
  return [
    {
      title: 'Uric acid readings',
      columns: ['Date', 'Time', 'Uric acid', 'Against goal'],
      rows: createRows(uricReadings, (reading) => [
        formatMeasurement(reading.value, profile.uricUnit),
        formatGoalStatus(reading, profile),
      ]),
    },
    {
      title: 'Weight readings',
      columns: ['Date', 'Time', 'Weight'],
      rows: createRows(weightReadings, ({ value }) => [
        formatMeasurement(value, profile.weightUnit),
      ]),
    },
  ];
}

function removeNotes(table: SummaryTable): SummaryTable {
  return { ...table, rows: table.rows.map(({ cells }) => ({ cells, note: null })) };
}

export function listTables(input: SummaryInput): SummaryTable[] {
  const tables = [
    createFlareTable(input),
    createMedicationTable(input),
    createTophiTable(input),
    ...createReadingTables(input),
  ].filter(({ rows }) => rows.length > 0);
  return input.includesNotes ? tables : tables.map(removeNotes);
}
