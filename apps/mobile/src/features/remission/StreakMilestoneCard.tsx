import { formatDate } from '@/domain/dateFormats';
import { addDays, type CalendarDate } from '@/domain/dates';
import { REMISSION_PERIOD_DAYS } from '@/domain/remission';
import { calculateStreakDays } from '@/domain/streak';
import { StreakRingCard } from '@/features/home/StreakRingCard';
import { useAppSelector } from '@/store/hooks';
import { selectFlares } from '@/store/recordSelectors';
import { selectToday } from '@/store/runtimeSlice';

function describeStreak(
  streakDays: number | null,
  today: CalendarDate,
): { heading: string; caption: string } {
  if (streakDays === null)
    return {
      heading: 'No flares logged',
      caption: 'Log your most recent flare to start the count.',
    };
  if (streakDays === 0)
    return {
      heading: 'In a flare right now',
      caption: 'The count starts again the day after it ends.',
    };
  return {
    heading: `Since ${formatDate(addDays(today, -streakDays), today)}`,
    caption:
      streakDays < REMISSION_PERIOD_DAYS
        ? `${streakDays} of ${REMISSION_PERIOD_DAYS} days to a full year`
        : 'A full year without a logged flare',
  };
}

export function StreakMilestoneCard() {
  const today = useAppSelector(selectToday);
  const streakDays = calculateStreakDays(useAppSelector(selectFlares), today);
  return (
    <StreakRingCard
      streakDays={streakDays}
      targetDays={REMISSION_PERIOD_DAYS}
      {...describeStreak(streakDays, today)}
    />
  );
}
