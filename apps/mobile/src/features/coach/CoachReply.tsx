import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator, View } from 'react-native';
import { splitAdvice } from '@/domain/carePlan';
import type { CoachTurn } from '@/domain/coach';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';
import { AnswerBubble } from './AnswerBubble';
import { CoachBubble } from './Bubbles';
import { UnansweredBubble } from './UnansweredBubble';

/** Not a Notice, which would make screen readers announce old advice as the history scrolls. */
function UrgentAdvice({ advice }: { advice: string }) {
  const { action, explanation } = splitAdvice(advice);
  return (
    <View accessible role="alert" className="gap-1.5 rounded-card bg-danger-tint p-3.5">
      <View className="flex-row items-center gap-2">
        <Icon source={TriangleAlert} color="danger" size={22} />
        <Text variant="heading" color="danger">
          {action}
        </Text>
      </View>
      <Text color="danger">{explanation}</Text>
    </View>
  );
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
  onAsk: (question: string) => void;
}

function ReplyBubble({ turn, isSending, onAsk }: Props) {
  if (turn.exchange) return <AnswerBubble exchange={turn.exchange} />;
  if (isSending) return <SendingBubble />;
  return <UnansweredBubble turn={turn} onRetry={() => onAsk(turn.question)} />;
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
