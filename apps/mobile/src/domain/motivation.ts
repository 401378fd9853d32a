import { type CalendarDate, countDaysBetween } from './dates';
import type { FlareDates } from './flares';
import type { Schemas } from './records';
import { calculateStreakDays } from './streak';

export type MotivationMessage = Schemas['MotivationMessageContent'];

export function getMotivationStatus(
  flares: readonly FlareDates[],
  date: CalendarDate,
): MotivationMessage['status'] {
  const streakDays = calculateStreakDays(flares, date);
  if (streakDays === null) return 'noData';
  if (streakDays === 0) return 'inFlare';
  if (streakDays < 30) return 'recovering';
  return streakDays < 90 ? 'flareFree30' : 'flareFree90';
}

/** Returns the message of `date`, or undefined if `messages` has none for that date's status. */
export function pickDailyMessage(
  messages: readonly MotivationMessage[],
  flares: readonly FlareDates[],
  date: CalendarDate,
): string | undefined {
  const status = getMotivationStatus(flares, date);
  const pool = messages
    .filter((message) => message.status === status)
    .sort((left, right) => (left.id < right.id ? -1 : 1));
  return pool[countDaysBetween('1970-01-01', date) % pool.length]?.text;
}

/** Returns the message of each of `dates` that has one. */
export function listDailyMessages(
  messages: readonly MotivationMessage[],
  flares: readonly FlareDates[],
  dates: readonly CalendarDate[],
): { date: CalendarDate; text: string }[] {
  // The flare that ends last decides the status of every date.
  const lastFlares = flares.length === 0 ? [] : [flares.reduce(pickLaterEndingFlare)];
  return dates.flatMap((date) => {
    const text = pickDailyMessage(messages, lastFlares, date);
    return text === undefined ? [] : { date, text };
  });
}

function pickLaterEndingFlare(left: FlareDates, right: FlareDates): FlareDates {
  if (left.endDate === null) return left;
  return right.endDate === null || right.endDate > left.endDate ? right : left;
}
