import { View } from 'react-native';
import { formatFlareDates, getSeverityLevel, MAX_SEVERITY } from '@/domain/flares';
import { formatJoints } from '@/domain/joints';
import type { Flare } from '@/domain/records';
import { capitalizeText } from '@/domain/text';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { Measurement } from '@/ui/Measurement';
import { Text } from '@/ui/Text';

export function FlareHeading({ flare }: { flare: Flare }) {
  const today = useAppSelector(selectToday);
  return (
    <View className="flex-row items-center gap-x-gap">
      <View className="flex-1 gap-0.5">
        <Text variant="rowStrong" numberOfLines={3}>
          {formatJoints(flare.joints)}
        </Text>
        <Text variant="caption" color="secondary">
          {formatFlareDates(flare, today)}
        </Text>
      </View>
      <View className="items-end">
        <Measurement value={String(flare.severity)} suffix={`/ ${MAX_SEVERITY}`} />
        <Text variant="caption" color="secondary">
          {capitalizeText(getSeverityLevel(flare.severity))}
        </Text>
      </View>
    </View>
  );
}
