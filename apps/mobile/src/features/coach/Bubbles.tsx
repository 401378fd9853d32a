import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/Text';

export function QuestionBubble({ question }: { question: string }) {
  return (
    <View
      accessible
      className="max-w-[88%] self-end rounded-card rounded-br-md bg-primary px-3.5 py-2.5"
    >
      <Text variant="row" color="on-primary">
        {question}
      </Text>
    </View>
  );
}

/** Its width does not depend on its content, because Android truncates rows in such a bubble. */
export function CoachBubble({ children }: PropsWithChildren) {
  return (
    <View className="mr-6 gap-2 rounded-card rounded-bl-md border border-border bg-surface p-3.5">
      {children}
    </View>
  );
}
