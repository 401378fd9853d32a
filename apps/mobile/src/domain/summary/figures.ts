import { formatDateWithYear } from '../dateFormats';
import { addDays, getLocalDate } from '../dates';
import { calculateFlareTotals, filterFlaresByRange, formatFlareTotals } from '../flarePatterns';
import { MAX_SEVERITY } from '../flares';
import type { Reading } from '../records';
import { calculateGoalShare, filterLastYearReadings } from '../remission';
import { calculateStreakDays } from '../streak';
import { capitalizeText, formatCount } from '../text';
import { formatMeasurement, isAtGoal } from '../units';
import type { SummaryFigure, SummaryInput } from './types';

type FigureContent = Omit<SummaryFigure, 'label'>;

export function formatGoalStatus(
  { value }: Reading,
  { uricGoal, uricUnit }: SummaryInput['profile'],
): string {
  if (uricGoal === null) return 'No goal set';
  return isAtGoal(value, uricGoal, uricUnit) ? 'At goal' : 'Above goal';
}

function describeLatestUric({ uricReadings: [latest], profile }: SummaryInput): FigureContent {
  if (!latest) return { value: '—', detail: 'No readings yet' };
  return {
    value: formatMeasurement(latest.value, profile.uricUnit),
    detail: `${formatGoalStatus(latest, profile)} · ${formatDateWithYear(getLocalDate(latest.measuredAt))}`,
  };
}

function describeGoal({ profile: { uricGoal, uricUnit } }: SummaryInput): FigureContent {
  if (uricGoal === null) return { value: '—', detail: 'Not set yet' };
  return { value: formatMeasurement(uricGoal, uricUnit), detail: 'Aiming for this or lower' };
}

function describeFlares({ flares, period, nowMs }: SummaryInput): FigureContent {
  const today = getLocalDate(nowMs);
  const severities = filterFlaresByRange(flares, period, today).map(({ severity }) => severity);
  if (severities.length === 0) return { value: '0', detail: 'No flares logged' };
  return {
    value: formatFlareTotals(calculateFlareTotals(flares, period, today)),
    detail: `Highest severity ${Math.max(...severities)} of ${MAX_SEVERITY}`,
  };
}

function describeStreak({ flares, nowMs }: SummaryInput): FigureContent {
  const today = getLocalDate(nowMs);
  const streakDays = calculateStreakDays(flares, today);
  if (streakDays === null) return { value: '—', detail: 'No flares logged' };
  return {
    value: formatCount(streakDays, 'day'),
    detail:
      streakDays === 0
        ? 'In a flare now'
        : `Last flare ended ${formatDateWithYear(addDays(today, -streakDays))}`,
  };
}

function describeGoalShare({ uricReadings, profile, nowMs }: SummaryInput): FigureContent {
  const readings = filterLastYearReadings(uricReadings, nowMs);
  if (profile.uricGoal === null) return { value: '—', detail: 'No goal set' };
  if (readings.length === 0) return { value: '—', detail: 'No readings in 12 months' };
  const { atGoalCount, readingCount, percent } = calculateGoalShare(
    readings,
    profile.uricGoal,
    profile.uricUnit,
  );
  return { value: `${atGoalCount} of ${readingCount} (${percent}%)`, detail: 'Last 12 months' };
}

function describeTophi({ tophiStatuses: [latest] }: SummaryInput): FigureContent {
  if (!latest) return { value: '—', detail: 'Not recorded' };
  return {
    value: capitalizeText(latest.status),
    detail: `Recorded ${formatDateWithYear(latest.recordedAt)}`,
  };
}

export function listHighlights(input: SummaryInput): SummaryFigure[] {
  return [
    { label: 'Latest uric acid', ...describeLatestUric(input) },
    { label: 'Uric acid goal', ...describeGoal(input) },
    { label: 'Flares in this period', ...describeFlares(input) },
  ];
}

/** These measures describe today, whatever the period. */
export function listRemissionFigures(input: SummaryInput): SummaryFigure[] {
  return [
    { label: 'Flare-free streak', ...describeStreak(input) },
    { label: 'Readings at goal', ...describeGoalShare(input) },
    { label: 'Tophi', ...describeTophi(input) },
  ];
}
