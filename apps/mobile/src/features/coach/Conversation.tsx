import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';
import type { CoachTurn } from '@/domain/coach';
import { formatDate } from '@/domain/dateFormats';
import { getLocalDate } from '@/domain/dates';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { QuestionBubble } from './Bubbles';
import { CoachReply } from './CoachReply';
import { SuggestedQuestions } from './SuggestedQuestions';
import { useScrollAnchor } from './useScrollAnchor';

interface Row {
  kind: 'question' | 'reply';
  turn: CoachTurn;
}

function listRows(turns: CoachTurn[]): Row[] {
  return turns.flatMap((turn): Row[] => [
    { kind: 'question', turn },
    { kind: 'reply', turn },
  ]);
}

function QuestionRow({ turn, previousTurn }: { turn: CoachTurn; previousTurn?: CoachTurn }) {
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

interface Props {
  /** At least one. */
  turns: CoachTurn[];
  isSending: boolean;
  onAsk: (question: string) => void;
}

export function Conversation({ turns, isSending, onAsk }: Props) {
  const rows = useMemo(() => listRows(turns), [turns]);
  const lastTurn = turns.at(-1);

  // A reply can be taller than the screen, so the list shows the start of the last turn and not
  // its end. Urgent advice goes to the very top, where a long question cannot push it out of view.
  const targetIndex = rows.length - (lastTurn?.urgentAdvice ? 1 : 2);
  const anchorProps = useScrollAnchor<Row>(targetIndex, lastTurn);

  return (
    <View className="flex-1 border-y border-border">
      <FlashList
        {...anchorProps}
        data={rows}
        keyExtractor={({ kind, turn }) => `${turn.id}/${kind}`}
        getItemType={({ kind }) => kind}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom: spacing.gap }}
        ListFooterComponent={<SuggestedQuestions turns={turns} onAsk={onAsk} />}
        renderItem={({ item: { kind, turn }, index }) =>
          kind === 'question' ? (
            <QuestionRow turn={turn} previousTurn={rows[index - 1]?.turn} />
          ) : (
            <CoachReply
              turn={turn}
              isSending={isSending && turn === lastTurn}
              onRetry={() => onAsk(turn.question)}
            />
          )
        }
      />
    </View>
  );
}
