import { type CalendarDate, countDaysBetween } from './dates';
import { type FlareDates, getLastFlareDate } from './flares';

const DAYS_PER_YEAR = 365;
const FIRST_YEAR_MILESTONES = [7, 30, 90, 180];

/** Returns whole days since the latest flare ended: 0 during a flare, null without any flare. */
export function calculateStreakDays(
  flares: readonly FlareDates[],
  today: CalendarDate,
): number | null {
  if (flares.length === 0) return null;
  const latestDate = flares
    .map((flare) => getLastFlareDate(flare, today))
    .reduce((latest, date) => (date > latest ? date : latest));
  return Math.max(0, countDaysBetween(latestDate, today));
}

export function getNextMilestoneDays(streakDays: number): number {
  const nextFullYearDays = (Math.floor(streakDays / DAYS_PER_YEAR) + 1) * DAYS_PER_YEAR;
  return FIRST_YEAR_MILESTONES.find((days) => days > streakDays) ?? nextFullYearDays;
}
