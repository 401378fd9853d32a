import { View } from 'react-native';
import { pickDailyMessage } from '@/domain/motivation';
import { calculateStreakDays, getNextMilestoneDays } from '@/domain/streak';
import { formatCount } from '@/domain/text';
import { selectMotivationMessages } from '@/store/contentSlice';
import { useAppSelector } from '@/store/hooks';
import { selectFlares } from '@/store/recordSelectors';
import { selectToday } from '@/store/runtimeSlice';
import { Card, HeroCard } from '@/ui/Card';
import { FlexibleColumn } from '@/ui/FlexibleColumn';
import { ProgressRing } from '@/ui/ProgressRing';
import { Text } from '@/ui/Text';

/** The streak and today's message. During a flare the card is plain rather than celebratory. */
export function StreakCard() {
  const flares = useAppSelector(selectFlares);
  const today = useAppSelector(selectToday);
  const messages = useAppSelector(selectMotivationMessages);
  const streakDays = calculateStreakDays(flares, today);
  const milestoneDays = getNextMilestoneDays(streakDays ?? 0);
  const isInFlare = streakDays === 0;
  const Container = isInFlare ? Card : HeroCard;

  return (
    <Container>
      <View className="flex-row flex-wrap items-center justify-center gap-4">
        <ProgressRing
          variant={isInFlare ? 'onCard' : 'onHero'}
          progress={(streakDays ?? 0) / milestoneDays}
          value={streakDays === null ? '—' : String(streakDays)}
          unit={streakDays === 1 ? 'day' : 'days'}
        />
        <FlexibleColumn>
          <Text variant="label" color={isInFlare ? 'secondary' : 'white-soft'}>
            Flare-free streak
          </Text>
          <Text variant="heading" color={isInFlare ? 'foreground' : 'white'}>
            {pickDailyMessage(messages, flares, today)}
          </Text>
          {streakDays ? (
            <Text
              variant="caption"
              color="white-soft"
            >{`${formatCount(milestoneDays - streakDays, 'day')} to your ${milestoneDays}-day mark`}</Text>
          ) : null}
        </FlexibleColumn>
      </View>
    </Container>
  );
}
