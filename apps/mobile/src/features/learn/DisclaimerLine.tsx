import { Text } from '@/ui/Text';

export function DisclaimerLine() {
  return (
    <Text variant="caption" color="secondary">
      General information, not medical advice. Ask your doctor about your own care.
    </Text>
  );
}
