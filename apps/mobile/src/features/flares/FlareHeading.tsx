import { View } from 'react-native';
import { formatFlareDates, getSeverityLevel, MAX_SEVERITY } from '@/domain/flares';
import { formatJoints } from '@/domain/joints';
import type { Flare } from '@/domain/records';
import { capitalizeText } from '@/domain/text';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { Measurement } from '@/ui/Measurement';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/useFontScale';

export function FlareHeading({ flare }: { flare: Flare }) {
  const today = useAppSelector(selectToday);
  const isStacked = useIsLargeText();
  return (
    <View className={isStacked ? 'gap-1' : 'flex-row items-center gap-x-gap'}>
      <View className={`gap-0.5 ${isStacked ? '' : 'flex-1'}`}>
        <Text variant="rowStrong" numberOfLines={3}>
          {formatJoints(flare.joints)}
        </Text>
        <Text variant="caption" color="secondary">
          {formatFlareDates(flare, today)}
        </Text>
      </View>
      <View className={isStacked ? 'flex-row flex-wrap items-baseline gap-x-gap' : 'items-end'}>
        <Measurement value={String(flare.severity)} suffix={`/ ${MAX_SEVERITY}`} />
        <Text variant="caption" color="secondary">
          {capitalizeText(getSeverityLevel(flare.severity))}
        </Text>
      </View>
    </View>
  );
}
