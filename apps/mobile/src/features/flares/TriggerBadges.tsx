import { View } from 'react-native';
import { capitalizeText } from '@/domain/text';
import { Badge } from '@/ui/Badge';

export function TriggerBadges({
  triggers,
  maxCount = triggers.length,
}: {
  triggers: string[];
  maxCount?: number;
}) {
  if (triggers.length === 0) return null;
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      {triggers.slice(0, maxCount).map((trigger, index) => (
        <Badge key={index} label={capitalizeText(trigger)} />
      ))}
      {triggers.length > maxCount && (
        <Badge tone="neutral" label={`+${triggers.length - maxCount} more`} />
      )}
    </View>
  );
}
