import Papa from 'papaparse';
import type { CoachExchange } from './coach';
import { type CalendarDate, getLocalDate, getLocalTime } from './dates';
import type { TextFile } from './documents';
import type { Entitlement } from './entitlement';
import { formatJoints } from './joints';
import type { Flare, Profile, Reading, RecordType } from './records';
import { convertFromCanonical, getDisplayUnit, readingTypeLabels, units } from './units';

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a formula that contains a line break or follows a space. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

/** Keeps every digit that a laboratory prints, and drops the noise of a unit conversion. */
const MAX_DECIMAL_COUNT = 3;

export interface CsvOptions {
  today: CalendarDate;
  /** A spreadsheet in a decimal-comma locale also expects semicolons between cells. */
  usesDecimalComma: boolean;
}

export interface AccountData {
  email: string | undefined;
  subscription: Entitlement;
  recordsByType: Record<RecordType, Record<string, object>>;
  coachExchanges: CoachExchange[];
}

function createCsvFile(name: string, rows: unknown[][], options: CsvOptions): TextFile {
  const delimiter = options.usesDecimalComma ? ';' : ',';
  return {
    fileName: `evenstep-${name}-${options.today}.csv`,
    mimeType: 'text/csv',
    text: BYTE_ORDER_MARK + Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA_PATTERN }),
  };
}

export function createFlaresCsv(flares: readonly Flare[], options: CsvOptions): TextFile {
  const header = ['Start date', 'End date', 'Joints', 'Severity (0 to 10)', 'Triggers', 'Notes'];
  const rows = [...flares]
    .sort((left, right) => Date.parse(left.startDate) - Date.parse(right.startDate))
    .map((flare) => [
      flare.startDate,
      flare.endDate,
      formatJoints(flare.joints),
      flare.severity,
      flare.triggers.join(', '),
      flare.notes,
    ]);
  return createCsvFile('flares', [header, ...rows], options);
}

/** Values are in the units of `preferences`, and times in the phone's time zone. */
export function createReadingsCsv(
  readings: readonly Reading[],
  preferences: Pick<Profile, 'uricUnit' | 'weightUnit'>,
  options: CsvOptions,
): TextFile {
  const header = ['Date', 'Time', 'Type', 'Value', 'Unit', 'Note'];
  const rows = [...readings]
    .sort((left, right) => Date.parse(left.measuredAt) - Date.parse(right.measuredAt))
    .map((reading) => {
      const unit = getDisplayUnit(preferences, reading.type);
      const value = Number(convertFromCanonical(reading.value, unit).toFixed(MAX_DECIMAL_COUNT));
      return [
        getLocalDate(reading.measuredAt),
        getLocalTime(reading.measuredAt),
        readingTypeLabels[reading.type],
        options.usesDecimalComma ? String(value).replace('.', ',') : value,
        units[unit].label,
        reading.note,
      ];
    });
  return createCsvFile('readings', [header, ...rows], options);
}

/** Holds every record as it is stored: in canonical units and at full precision. */
export function createAccountJson(account: AccountData, nowMs: number): TextFile {
  const content = {
    formatVersion: 1,
    exportedAt: new Date(nowMs).toISOString(),
    email: account.email,
    subscription: account.subscription,
    units: { uric: units.mgdl.label, weight: units.kg.label },
    records: Object.fromEntries(
      Object.entries(account.recordsByType).map(([type, byId]) => [type, Object.values(byId)]),
    ),
    coachExchanges: account.coachExchanges,
  };
  return {
    fileName: `evenstep-all-records-${getLocalDate(nowMs)}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(content, null, 2),
  };
}
