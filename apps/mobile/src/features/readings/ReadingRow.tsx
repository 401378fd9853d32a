import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { formatDateTime } from '@/domain/dateFormats';
import type { Reading } from '@/domain/records';
import { formatValue, type Unit, units } from '@/domain/units';
import { RejectedBadge } from '@/features/syncStatus/RejectedNotice';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { FlexibleColumn } from '@/ui/FlexibleColumn';
import { Icon } from '@/ui/Icon';
import { Measurement } from '@/ui/Measurement';
import { Text } from '@/ui/Text';
import { GoalBadge } from './GoalBadge';

export const ReadingRow = memo(function ReadingRow({
  reading,
  unit,
}: {
  reading: Reading;
  unit: Unit;
}) {
  const today = useAppSelector(selectToday);
  const timeText = formatDateTime(reading.measuredAt, today);
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/reading-editor?id=${reading.id}`)}
      className="flex-row items-center gap-2 py-2.5 active:opacity-60"
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <FlexibleColumn>
          <Measurement value={formatValue(reading.value, unit)} suffix={units[unit].label} />
          <Text variant="caption" color="secondary" numberOfLines={2} className="-mt-1">
            {reading.note ? `${timeText} · ${reading.note}` : timeText}
          </Text>
        </FlexibleColumn>
        <RejectedBadge reference={{ recordType: 'reading', id: reading.id }} />
        <GoalBadge reading={reading} />
      </View>
      <Icon source={ChevronRight} color="secondary" />
    </Pressable>
  );
});
