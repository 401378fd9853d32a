import { View } from 'react-native';
import { Card, HeroCard } from '@/ui/Card';
import { FlexibleColumn } from '@/ui/FlexibleColumn';
import { ProgressRing } from '@/ui/ProgressRing';
import { Text } from '@/ui/Text';

interface Props {
  streakDays: number | null;
  /** The streak that fills the ring. */
  targetDays: number;
  heading: string | undefined;
  caption: string | null;
}

/** During a flare the card is plain rather than celebratory. */
export function StreakRingCard({ streakDays, targetDays, heading, caption }: Props) {
  const isInFlare = streakDays === 0;
  const Container = isInFlare ? Card : HeroCard;
  const secondaryColor = isInFlare ? 'secondary' : 'white-soft';

  return (
    <Container>
      <View className="flex-row flex-wrap items-center justify-center gap-4">
        <ProgressRing
          variant={isInFlare ? 'onCard' : 'onHero'}
          progress={Math.min((streakDays ?? 0) / targetDays, 1)}
          value={streakDays === null ? '—' : String(streakDays)}
          unit={streakDays === 1 ? 'day' : 'days'}
        />
        <FlexibleColumn>
          <Text variant="label" color={secondaryColor}>
            Flare-free streak
          </Text>
          <Text variant="heading" color={isInFlare ? 'foreground' : 'white'}>
            {heading}
          </Text>
          {caption !== null && (
            <Text variant="caption" color={secondaryColor}>
              {caption}
            </Text>
          )}
        </FlexibleColumn>
      </View>
    </Container>
  );
}
