import { View } from 'react-native';
import { Text } from './Text';

export function NumberedList({ items }: { items: readonly string[] }) {
  return items.map((item, index) => (
    <View key={index} accessible className="flex-row items-start gap-gap">
      <View className="min-w-6 items-center rounded-card bg-primary-tint px-1.5 py-1">
        <Text variant="badge" color="primary">
          {index + 1}
        </Text>
      </View>
      <Text variant="row">{item}</Text>
    </View>
  ));
}
