import { addDays, type CalendarDate, combineDateAndTime, getLocalDate } from './dates';

/** iOS keeps at most 64 pending notifications. The server's push covers later dates. */
const SCHEDULED_DAY_COUNT = 28;

export interface DailySchedule {
  /** In date order. `timeMs` is the instant that was scheduled, in the time zone of that moment. */
  deliveries: { date: CalendarDate; timeMs: number }[];
  lastDeliveredDate: CalendarDate | null;
}

export const EMPTY_SCHEDULE: DailySchedule = { deliveries: [], lastDeliveredDate: null };

/** Returns `schedule` without deliveries, and with the date of the last one that has passed. */
export function clearSchedule(schedule: DailySchedule, nowMs: number): DailySchedule {
  const lastDelivery = schedule.deliveries.filter(({ timeMs }) => timeMs <= nowMs).at(-1);
  return { deliveries: [], lastDeliveredDate: lastDelivery?.date ?? schedule.lastDeliveredDate };
}

/**
 * Returns the next 28 deliveries at local `time`. A date that `previousSchedule` has delivered is
 * skipped, so that a later time or a flight west does not deliver it again.
 */
export function createSchedule(
  time: string,
  previousSchedule: DailySchedule,
  nowMs: number,
): DailySchedule {
  const { lastDeliveredDate } = clearSchedule(previousSchedule, nowMs);
  const today = getLocalDate(nowMs);
  const getTimeMs = (date: CalendarDate) => combineDateAndTime(date, time).getTime();

  let firstDate = getTimeMs(today) > nowMs ? today : addDays(today, 1);
  // Crossing the date line sets the date back one day. Any later date came from a wrong clock.
  if (lastDeliveredDate === today || lastDeliveredDate === addDays(today, 1))
    firstDate = addDays(lastDeliveredDate, 1);

  const deliveries = Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) => {
    const date = addDays(firstDate, index);
    return { date, timeMs: getTimeMs(date) };
  });
  return { deliveries, lastDeliveredDate };
}
