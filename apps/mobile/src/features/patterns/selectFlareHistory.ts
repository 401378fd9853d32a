import { createSelector } from '@reduxjs/toolkit';
import { getMonthsEndingOn } from '@/domain/dateRanges';
import { addDays } from '@/domain/dates';
import {
  calculateFlareTotals,
  filterFlaresByRange,
  groupFlareTotals,
} from '@/domain/flarePatterns';
import { selectFlares } from '@/store/recordSelectors';
import { selectToday } from '@/store/runtimeSlice';

/** The 12 months that end today, and the totals of the 12 months before them. */
export const selectLastTwelveMonths = createSelector(
  [selectFlares, selectToday],
  (flares, today) => {
    const range = getMonthsEndingOn(today, 12);
    const previousRange = getMonthsEndingOn(addDays(range.startDate, -1), 12);
    return {
      range,
      flares: filterFlaresByRange(flares, range, today),
      months: groupFlareTotals(flares, range, 'month', today),
      totals: calculateFlareTotals(flares, range, today),
      previousTotals: calculateFlareTotals(flares, previousRange, today),
    };
  },
);

/** The totals of each calendar year since the first flare, newest first. */
export const selectYearlyTotals = createSelector([selectFlares, selectToday], (flares, today) => {
  const startDate = flares[flares.length - 1]?.startDate ?? today;
  return groupFlareTotals(flares, { startDate, endDate: today }, 'year', today).reverse();
});
