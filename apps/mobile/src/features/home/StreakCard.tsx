import { pickDailyMessage } from '@/domain/motivation';
import { calculateStreakDays, getNextMilestoneDays } from '@/domain/streak';
import { formatCount } from '@/domain/text';
import { selectMotivationMessages } from '@/store/contentSlice';
import { useAppSelector } from '@/store/hooks';
import { selectFlares } from '@/store/recordSelectors';
import { selectToday } from '@/store/runtimeSlice';
import { StreakRingCard } from './StreakRingCard';

/** The streak and today's message. */
export function StreakCard() {
  const flares = useAppSelector(selectFlares);
  const today = useAppSelector(selectToday);
  const messages = useAppSelector(selectMotivationMessages);
  const streakDays = calculateStreakDays(flares, today);
  const milestoneDays = getNextMilestoneDays(streakDays ?? 0);

  return (
    <StreakRingCard
      streakDays={streakDays}
      targetDays={milestoneDays}
      heading={pickDailyMessage(messages, flares, today)}
      caption={
        streakDays
          ? `${formatCount(milestoneDays - streakDays, 'day')} to your ${milestoneDays}-day mark`
          : null
      }
    />
  );
}
