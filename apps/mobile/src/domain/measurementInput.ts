import {
  convertFromCanonical,
  convertToCanonical,
  type Unit,
  units,
  unitsByReadingType,
  type UricUnit,
} from './units';

export interface ValueRange {
  minimum: number;
  maximum: number;
}

/** Accepted values, in canonical units. */
export const valueRanges = {
  uric: { minimum: 0.5, maximum: 20 },
  weight: { minimum: 20, maximum: 300 },
  uricGoal: { minimum: 2, maximum: 10 },
} satisfies Record<string, ValueRange>;

/** Uric acid results outside this range, in mg/dL, are rare enough to suggest a wrong unit. */
const PLAUSIBLE_URIC_RANGE: ValueRange = { minimum: 2, maximum: 20 };

export type ParseResult =
  { value: number; error?: undefined } | { value?: undefined; error: string };

/** Parses a non-negative number written with a decimal point or comma. */
export function parseDecimal(text: string): ParseResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { error: 'Enter a value.' };
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(trimmedText)) {
    return { error: 'Enter just the number: digits, with at most one decimal point or comma.' };
  }
  const decimalText = trimmedText.replace(',', '.');
  if (/^[1-9]\d{0,2},\d{3}$/.test(trimmedText)) {
    return {
      error: `${trimmedText} could mean ${trimmedText.replace(',', '')} or ${decimalText}. Enter it without the comma.`,
    };
  }
  return { value: Number(decimalText) };
}

/** Converts `range` to `unit`, rounding inward so that both printed bounds are accepted. */
export function formatRange(range: ValueRange, unit: Unit): string {
  const scale = 10 ** units[unit].decimalCount;
  const minimum = Math.ceil(convertFromCanonical(range.minimum, unit) * scale) / scale;
  const maximum = Math.floor(convertFromCanonical(range.maximum, unit) * scale) / scale;
  return `${minimum}–${maximum} ${units[unit].label}`;
}

function isInRange(value: number, unit: Unit, { minimum, maximum }: ValueRange): boolean {
  const canonicalValue = convertToCanonical(value, unit);
  return canonicalValue >= minimum && canonicalValue <= maximum;
}

/** Parses `text`, typed in `unit`, to a canonical value within `range`. */
export function parseMeasurement(text: string, unit: Unit, range: ValueRange): ParseResult {
  const { value, error } = parseDecimal(text);
  if (error !== undefined) return { error };
  if (!isInRange(value, unit, range))
    return { error: `Enter a value in the range ${formatRange(range, unit)}.` };
  return { value: convertToCanonical(value, unit) };
}

/** Returns the unit in which `text` is a plausible uric acid result, unless that is `unit`. */
export function suggestUricUnit(text: string, unit: Unit): UricUnit | undefined {
  const { value } = parseDecimal(text);
  if (value === undefined) return undefined;
  return unitsByReadingType.uric.find(
    (candidate) => candidate !== unit && isInRange(value, candidate, PLAUSIBLE_URIC_RANGE),
  );
}
