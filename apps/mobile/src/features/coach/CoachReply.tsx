import { ActivityIndicator, View } from 'react-native';
import { splitAdvice } from '@/domain/carePlan';
import type { CoachTurn } from '@/domain/coach';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';
import { AnswerBubble } from './AnswerBubble';
import { CoachBubble } from './Bubbles';
import { UnansweredBubble } from './UnansweredBubble';

function UrgentAdvice({ advice }: { advice: string }) {
  const { action, explanation } = splitAdvice(advice);
  return <Notice tone="danger" title={action} message={explanation} />;
}

function SendingBubble() {
  const palette = usePalette();
  return (
    <CoachBubble>
      <View className="flex-row items-center gap-gap">
        <ActivityIndicator aria-hidden color={palette.primary} />
        <Text color="secondary">Looking in the library…</Text>
      </View>
    </CoachBubble>
  );
}

interface Props {
  turn: CoachTurn;
  isSending: boolean;
  onRetry: () => void;
}

function ReplyBubble({ turn, isSending, onRetry }: Props) {
  if (turn.exchange) return <AnswerBubble exchange={turn.exchange} />;
  return isSending ? <SendingBubble /> : <UnansweredBubble turn={turn} onRetry={onRetry} />;
}

export function CoachReply(props: Props) {
  const { urgentAdvice } = props.turn;
  return (
    <View className="gap-2 pt-gap">
      {urgentAdvice !== null && <UrgentAdvice advice={urgentAdvice} />}
      <ReplyBubble {...props} />
    </View>
  );
}
