import { View } from 'react-native';
import type { CoachExchange } from '@/domain/coach';
import { DisclaimerLine } from '@/features/learn/DisclaimerLine';
import { selectLesson } from '@/store/courseSelectors';
import { selectHasPremium } from '@/store/entitlementSlice';
import { useAppSelector } from '@/store/hooks';
import { Text } from '@/ui/Text';
import { CoachBubble } from './Bubbles';
import { LessonLink } from './LessonLink';
import { SourcesChip } from './SourcesChip';

export function AnswerBubble({ exchange }: { exchange: CoachExchange }) {
  const lesson = useAppSelector((state) => selectLesson(state, exchange.lessonId));
  const hasPremium = useAppSelector(selectHasPremium);

  if (exchange.entryId === null) {
    return (
      <CoachBubble>
        <Text>{exchange.answer}</Text>
        {!hasPremium && exchange.urgentAdvice === null && (
          <Text variant="caption" color="secondary">
            This didn’t use a free question.
          </Text>
        )}
      </CoachBubble>
    );
  }

  return (
    <CoachBubble>
      <Text role="heading" variant="rowStrong">
        {exchange.matchedQuestion}
      </Text>
      <Text>{exchange.answer}</Text>
      <View className="mt-1 border-t border-border">
        {lesson && <LessonLink lesson={lesson} />}
        <DisclaimerLine />
      </View>
      {lesson && <SourcesChip lesson={lesson} />}
    </CoachBubble>
  );
}
