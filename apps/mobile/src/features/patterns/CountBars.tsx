import { View } from 'react-native';
import { Text } from '@/ui/Text';

interface Props {
  rows: { label: string; count: number; countText: string }[];
  /** The count that fills a bar. Defaults to the highest one. */
  fullCount?: number;
}

export function CountBars({ rows, fullCount }: Props) {
  const maxCount = fullCount ?? Math.max(1, ...rows.map(({ count }) => count));
  return (
    <View className="gap-gap">
      {rows.map(({ label, count, countText }, index) => (
        <View key={index} accessible className="gap-1.5">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text variant="bodyStrong">{label}</Text>
            <Text variant="caption" color="secondary">
              {countText}
            </Text>
          </View>
          <View className="h-2 rounded-tile bg-primary-tint">
            <View
              className="h-2 rounded-tile bg-primary"
              style={{ width: `${(count / maxCount) * 100}%` }}
            />
          </View>
        </View>
      ))}
    </View>
  );
}
