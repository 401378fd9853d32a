import MessageCircle from 'lucide-react-native/icons/message-circle';
import { ScrollView, View } from 'react-native';
import { EmptyState } from '@/ui/EmptyState';
import { SuggestedQuestions } from './SuggestedQuestions';

export function CoachIntroduction({ onAsk }: { onAsk: (question: string) => void }) {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow px-screen pb-gap"
      keyboardShouldPersistTaps="handled"
    >
      <View className="-mb-9 -mt-3 grow">
        <EmptyState
          icon={MessageCircle}
          title="Ask at any hour"
          message="Answers come only from Evenstep’s gout library. They don’t replace your doctor."
        />
      </View>
      <SuggestedQuestions turns={[]} onAsk={onAsk} />
    </ScrollView>
  );
}
