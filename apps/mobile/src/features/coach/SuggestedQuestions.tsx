import { View } from 'react-native';
import { type CoachTurn, listSuggestedQuestions } from '@/domain/coach';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/runtimeSlice';
import { SectionLabel } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';

interface Props {
  turns: CoachTurn[];
  onAsk: (question: string) => void;
}

export function SuggestedQuestions({ turns, onAsk }: Props) {
  const entries = useAppSelector((state) => state.content.library?.coachEntries);
  const isOnline = useAppSelector(selectIsOnline);
  const questions = listSuggestedQuestions(entries ?? [], turns);
  if (!isOnline || questions.length === 0) return null;

  const label = turns.at(-1)?.exchange?.entryId ? 'You could also ask' : 'You could ask';
  return (
    <View className="gap-gap pt-5">
      <SectionLabel>{label}</SectionLabel>
      <ChipGroup label={label}>
        {questions.map((question) => (
          <Chip key={question} label={question} onPress={() => onAsk(question)} />
        ))}
      </ChipGroup>
    </View>
  );
}
