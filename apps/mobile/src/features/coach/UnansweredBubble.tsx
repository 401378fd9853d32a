import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ApiError } from '@/api/ApiError';
import { COACH_LIMIT_CODE, type CoachTurn, FREE_QUESTION_COUNT } from '@/domain/coach';
import { openPaywall } from '@/features/premium/openPaywall';
import { getErrorMessage } from '@/features/shell/errorMessages';
import { selectHasPremium } from '@/store/entitlementSlice';
import { useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { CoachBubble } from './Bubbles';

const messagesByCode = {
  unreachable: 'The coach needs a connection, and we couldn’t reach it.',
  rate_limited: 'That’s a lot of questions at once. Wait a minute, then try again.',
  [COACH_LIMIT_CODE]: 'Premium wasn’t active when you asked this.',
};

export function UnansweredBubble({ turn, onRetry }: { turn: CoachTurn; onRetry: () => void }) {
  const hasPremium = useAppSelector(selectHasPremium);
  const buttonProps = { variant: 'secondary', size: 'small', className: 'self-start' } as const;

  if (turn.errorCode === COACH_LIMIT_CODE && !hasPremium) {
    // Urgent advice stands alone, without an offer under it.
    if (turn.urgentAdvice !== null) return null;
    return (
      <CoachBubble>
        <Text>{`You’ve used your ${FREE_QUESTION_COUNT} free questions. With Premium, you can ask as many as you like.`}</Text>
        <Button
          {...buttonProps}
          icon={Lock}
          label="See Premium"
          onPress={() => openPaywall('coach')}
        />
      </CoachBubble>
    );
  }

  // A turn has no error code if the app closed during its request.
  const error = new ApiError(turn.errorCode ?? 'unreachable');
  return (
    <CoachBubble>
      <Text variant="rowStrong">Not answered yet</Text>
      <Text>{getErrorMessage(error, messagesByCode)}</Text>
      <Button {...buttonProps} icon={RotateCw} label="Try again" onPress={onRetry} />
    </CoachBubble>
  );
}
