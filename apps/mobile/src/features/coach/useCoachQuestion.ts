import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { type CoachTurn, shouldOpenPaywall } from '@/domain/coach';
import { openPaywall } from '@/features/premium/openPaywall';
import { useAction } from '@/features/shell/useAction';
import { selectCoachTurns } from '@/store/coachSlice';
import { askCoach } from '@/store/coachThunks';
import { selectHasPremium } from '@/store/entitlementSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

function announceReply({ urgentAdvice, exchange }: CoachTurn): void {
  AccessibilityInfo.announceForAccessibility(
    urgentAdvice ?? exchange?.answer ?? 'Not answered yet',
  );
}

/** Sends questions, opens the Paywall at the limit, and resends the blocked one after a purchase. */
export function useCoachQuestion(): {
  askQuestion: (question: string) => void;
  isSending: boolean;
} {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasPremium = useAppSelector(selectHasPremium);
  const lastTurn = useAppSelector((state) => selectCoachTurns(state).at(-1));

  const { run: askQuestion, isRunning: isSending } = useAction(async (question: string) => {
    // The keyboard would cover the reply, which can be urgent advice.
    Keyboard.dismiss();
    const turn = await dispatch(askCoach(question));
    // The user may have opened the care plan while waiting.
    if (!navigation.isFocused()) return;
    if (shouldOpenPaywall(turn)) openPaywall('coach');
    else announceReply(turn);
  });

  const resendBlockedQuestion = useEffectEvent(() => {
    if (lastTurn && shouldOpenPaywall(lastTurn)) void askQuestion(lastTurn.question);
  });
  useEffect(() => {
    if (hasPremium) resendBlockedQuestion();
  }, [hasPremium]);

  return { askQuestion, isSending };
}
