import { useCallback, useEffect, useMemo, useRef } from 'react';
import { FlatList, type LayoutChangeEvent, View } from 'react-native';
import type { CoachTurn } from '@/domain/coach';
import { spacing } from '@/ui/tokens';
import { CoachReply } from './CoachReply';
import { QuestionRow } from './QuestionRow';
import { SuggestedQuestions } from './SuggestedQuestions';

interface Props {
  /** Oldest first, ending with `lastTurn`. */
  turns: CoachTurn[];
  lastTurn: CoachTurn;
  isSending: boolean;
  onAsk: (question: string) => void;
}

/**
 * An inverted list whose header is the last turn. The position of that turn is then exact,
 * whereas in an ordinary virtualized list it depends on the estimated heights of earlier rows.
 */
export function Conversation({ turns, lastTurn, isSending, onAsk }: Props) {
  const listRef = useRef<FlatList<CoachTurn>>(null);
  const heightsRef = useRef({ viewport: 0, question: 0, reply: 0 });
  const earlierTurns = useMemo(() => turns.slice(0, -1).reverse(), [turns]);

  // A reply can be taller than the viewport, so its start is shown and not its end. Urgent advice
  // takes priority over the question, which could otherwise push it out of view.
  const scrollToLastTurn = useCallback(() => {
    const { viewport, question, reply } = heightsRef.current;
    const requiredHeight = lastTurn.urgentAdvice === null ? question + reply : reply;
    listRef.current?.scrollToOffset({
      offset: Math.max(0, requiredHeight - viewport),
      animated: false,
    });
  }, [lastTurn]);
  useEffect(scrollToLastTurn, [scrollToLastTurn]);

  function updateHeight(name: keyof typeof heightsRef.current, event: LayoutChangeEvent): void {
    heightsRef.current[name] = event.nativeEvent.layout.height;
    scrollToLastTurn();
  }

  return (
    <View className="flex-1 border-y border-border">
      <FlatList
        ref={listRef}
        inverted
        data={earlierTurns}
        initialNumToRender={3}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'flex-end',
          paddingHorizontal: spacing.screen,
        }}
        onLayout={(event) => updateHeight('viewport', event)}
        renderItem={({ item: turn, index }) => (
          <View>
            <QuestionRow turn={turn} previousTurn={earlierTurns[index + 1]} />
            <CoachReply turn={turn} isSending={false} onAsk={onAsk} />
          </View>
        )}
        ListHeaderComponent={
          <View>
            <View onLayout={(event) => updateHeight('question', event)}>
              <QuestionRow turn={lastTurn} previousTurn={earlierTurns[0]} />
            </View>
            <View className="pb-gap" onLayout={(event) => updateHeight('reply', event)}>
              <CoachReply turn={lastTurn} isSending={isSending} onAsk={onAsk} />
              <SuggestedQuestions turns={turns} onAsk={onAsk} />
            </View>
          </View>
        }
      />
    </View>
  );
}
