import { MS_PER_DAY } from './dates';
import type { Reading } from './records';
import { isAtGoal, type UricUnit } from './units';

export const REMISSION_PERIOD_DAYS = 365;

export interface GoalShare {
  atGoalCount: number;
  readingCount: number;
  percent: number;
}

export function filterLastYearReadings(readings: readonly Reading[], nowMs: number): Reading[] {
  const startMs = nowMs - REMISSION_PERIOD_DAYS * MS_PER_DAY;
  return readings.filter((reading) => Date.parse(reading.measuredAt) >= startMs);
}

/** Rounds to a whole percent, but to 0 or 100 only when that is exact. */
function calculatePercent(count: number, totalCount: number): number {
  const percent = Math.round((100 * count) / totalCount);
  return count > 0 && count < totalCount ? Math.min(Math.max(percent, 1), 99) : percent;
}

/** Returns the share of `readings` at or below the goal. `readings` must not be empty. */
export function calculateGoalShare(
  readings: readonly Reading[],
  goalMgdl: number,
  unit: UricUnit,
): GoalShare {
  const readingCount = readings.length;
  const atGoalCount = readings.filter(({ value }) => isAtGoal(value, goalMgdl, unit)).length;
  return { atGoalCount, readingCount, percent: calculatePercent(atGoalCount, readingCount) };
}
