import { View } from 'react-native';
import { calculateTypicalFlare, countFrequencies } from '@/domain/flarePatterns';
import { MAX_SEVERITY } from '@/domain/flares';
import { formatJoints, type Joint } from '@/domain/joints';
import type { Flare } from '@/domain/records';
import { capitalizeText, formatCount } from '@/domain/text';
import { BodyFigure } from '@/features/flares/BodyFigure';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { Card } from '@/ui/Card';
import { FlexibleColumn } from '@/ui/FlexibleColumn';
import { Measurement } from '@/ui/Measurement';
import { Text } from '@/ui/Text';
import { CountBars } from './CountBars';

const MAX_TRIGGER_COUNT = 6;
const MIN_MARK_SCALE = 0.5;

interface Props {
  /** At least one. */
  flares: Flare[];
}

export function TypicalFlareCard({ flares }: Props) {
  const today = useAppSelector(selectToday);
  const { durationDays, severity } = calculateTypicalFlare(flares, today);
  return (
    <Card title="A typical flare">
      <View className="flex-row flex-wrap gap-gap">
        <FlexibleColumn>
          <Measurement
            isLarge
            value={String(durationDays ?? '—')}
            suffix={durationDays === 1 ? 'day' : 'days'}
          />
          <Text variant="caption" color="secondary">
            {durationDays === null ? 'Known once a flare ends' : 'How long it lasts'}
          </Text>
        </FlexibleColumn>
        <FlexibleColumn>
          <Measurement isLarge value={String(severity)} suffix={`of ${MAX_SEVERITY}`} />
          <Text variant="caption" color="secondary">
            How bad it gets
          </Text>
        </FlexibleColumn>
      </View>
    </Card>
  );
}

export function JointsCard({ flares }: Props) {
  const frequencies = countFrequencies(flares.map((flare) => flare.joints));
  const shares = new Map(frequencies.map(({ value, count }) => [value, count / flares.length]));
  // The square root makes a mark's area proportional to its share.
  const getMarkScale = (joint: Joint) =>
    Math.max(MIN_MARK_SCALE, Math.sqrt(shares.get(joint) ?? 0));
  return (
    <Card title="Where they happen">
      <View className="flex-row flex-wrap items-center gap-x-6 gap-y-2">
        <BodyFigure joints={frequencies.map(({ value }) => value)} getMarkScale={getMarkScale} />
        <FlexibleColumn>
          <CountBars
            rows={frequencies.map(({ value, count }) => ({
              label: formatJoints([value]),
              count,
              countText: formatCount(count, 'flare'),
            }))}
          />
        </FlexibleColumn>
      </View>
    </Card>
  );
}

export function TriggersCard({ flares }: Props) {
  const frequencies = countFrequencies(flares.map((flare) => flare.triggers));
  const rows = frequencies.slice(0, MAX_TRIGGER_COUNT).map(({ value, count }) => ({
    label: capitalizeText(value),
    count,
    countText: `${count} of ${formatCount(flares.length, 'flare')}`,
  }));
  return (
    <Card title="Triggers you logged most">
      {rows.length > 0 && <CountBars rows={rows} fullCount={flares.length} />}
      <Text variant="caption" color="secondary">
        {rows.length > 0
          ? 'These are counts of what you logged. They can’t show what caused a flare.'
          : 'You haven’t logged a possible trigger with these flares.'}
      </Text>
    </Card>
  );
}
