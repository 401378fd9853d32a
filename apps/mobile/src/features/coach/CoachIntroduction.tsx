import MessageCircle from 'lucide-react-native/icons/message-circle';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/ui/EmptyState';
import { SuggestedQuestions } from './SuggestedQuestions';

export function CoachIntroduction({ onAsk }: { onAsk: (question: string) => void }) {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow px-screen pb-gap"
      keyboardShouldPersistTaps="handled"
    >
      <EmptyState
        icon={MessageCircle}
        title="Ask at any hour"
        message="Answers come only from Evenstep’s gout library. They don’t replace your doctor."
      />
      <SuggestedQuestions turns={[]} onAsk={onAsk} />
    </ScrollView>
  );
}
