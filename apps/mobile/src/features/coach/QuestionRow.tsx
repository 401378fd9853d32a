import { View } from 'react-native';
import type { CoachTurn } from '@/domain/coach';
import { formatDate } from '@/domain/dateFormats';
import { getLocalDate } from '@/domain/dates';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { Text } from '@/ui/Text';
import { QuestionBubble } from './Bubbles';

export function QuestionRow({ turn, previousTurn }: { turn: CoachTurn; previousTurn?: CoachTurn }) {
  const today = useAppSelector(selectToday);
  const date = getLocalDate(turn.askedAt);
  const isFirstOfDate = !previousTurn || getLocalDate(previousTurn.askedAt) !== date;
  return (
    <View className="gap-2 pt-gap">
      {isFirstOfDate && (
        <Text variant="label" color="secondary" className="text-center">
          {date === today ? 'Today' : formatDate(date, today)}
        </Text>
      )}
      <QuestionBubble question={turn.question} />
    </View>
  );
}
