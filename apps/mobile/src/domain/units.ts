import type { Profile, Reading } from './records';

export type ReadingType = Reading['type'];
export type UricUnit = Profile['uricUnit'];
export type WeightUnit = Profile['weightUnit'];
export type Unit = UricUnit | WeightUnit;

interface UnitDefinition {
  label: string;
  /** The amount of this unit in one canonical unit: mg/dL for uric acid, kg for weight. */
  factor: number;
  decimalCount: number;
}

export const units: Record<Unit, UnitDefinition> = {
  mgdl: { label: 'mg/dL', factor: 1, decimalCount: 1 },
  umol: { label: 'µmol/L', factor: 59.48, decimalCount: 1 },
  mmol: { label: 'mmol/L', factor: 0.05948, decimalCount: 2 },
  kg: { label: 'kg', factor: 1, decimalCount: 1 },
  lb: { label: 'lb', factor: 2.20462, decimalCount: 1 },
};

export const unitsByReadingType = {
  uric: ['mgdl', 'umol', 'mmol'],
  weight: ['kg', 'lb'],
} as const satisfies Record<ReadingType, readonly Unit[]>;

export const readingTypeLabels: Record<ReadingType, string> = {
  uric: 'Uric acid',
  weight: 'Weight',
};

/** Absorbs the floating-point error of a unit conversion. */
const EPSILON = 1e-9;

export function listUnitOptions<Value extends Unit>(
  values: readonly Value[],
): { value: Value; label: string }[] {
  return values.map((value) => ({ value, label: units[value].label }));
}

export function getDisplayUnit(
  profile: Pick<Profile, 'uricUnit' | 'weightUnit'>,
  type: ReadingType,
): Unit {
  return type === 'uric' ? profile.uricUnit : profile.weightUnit;
}

export function convertToCanonical(value: number, unit: Unit): number {
  return value / units[unit].factor;
}

export function convertFromCanonical(canonicalValue: number, unit: Unit): number {
  return canonicalValue * units[unit].factor;
}

/** Returns "6.1". A half rounds up, which toFixed alone misses for values such as 6.05. */
export function formatValue(canonicalValue: number, unit: Unit): string {
  return (convertFromCanonical(canonicalValue, unit) + EPSILON).toFixed(units[unit].decimalCount);
}

/** Returns "6.1 mg/dL". */
export function formatMeasurement(canonicalValue: number, unit: Unit): string {
  return `${formatValue(canonicalValue, unit)} ${units[unit].label}`;
}

/** A reading equal to the goal as `unit` displays it is at goal, even if that display rounds up. */
export function isAtGoal(valueMgdl: number, goalMgdl: number, unit: UricUnit): boolean {
  const displayedGoalMgdl = convertToCanonical(Number(formatValue(goalMgdl, unit)), unit);
  return valueMgdl <= Math.max(goalMgdl, displayedGoalMgdl) + EPSILON;
}
