import { useFocusEffect } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useCallback } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { FREE_QUESTION_COUNT, hasServerReply } from '@/domain/coach';
import { selectCoachTurns, selectRemainingQuestions } from '@/store/coachSlice';
import { downloadCoachHistory } from '@/store/coachThunks';
import { selectHasPremium } from '@/store/entitlementSlice';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectIsOnline } from '@/store/runtimeSlice';
import { startServerJob } from '@/sync/jobs';
import { Badge } from '@/ui/Badge';
import { TabTitle } from '@/ui/Header';
import { ScreenFrame } from '@/ui/Screen';
import { CoachIntroduction } from './CoachIntroduction';
import { Conversation } from './Conversation';
import { QuestionInput } from './QuestionInput';
import { UrgentCareLine } from './UrgentCareLine';
import { useCoachQuestion } from './useCoachQuestion';

function QuestionCounter() {
  const hasPremium = useAppSelector(selectHasPremium);
  const remaining = useAppSelector(selectRemainingQuestions);
  if (hasPremium || remaining === null) return null;
  return (
    <Badge
      icon={remaining === 0 ? Lock : undefined}
      label={`${remaining} of ${FREE_QUESTION_COUNT} left`}
    />
  );
}

/** The history can be large, so it downloads only while this tab is open. */
function useHistoryDownload(): void {
  const store = useAppStore();
  useFocusEffect(
    useCallback(
      () =>
        startServerJob(store, downloadCoachHistory(), (state) => [selectHasPremium(state)]).stop,
      [store],
    ),
  );
}

export function CoachScreen() {
  const turns = useAppSelector(selectCoachTurns);
  const isOnline = useAppSelector(selectIsOnline);
  const { askQuestion, isSending } = useCoachQuestion();
  useHistoryDownload();

  const lastTurn = turns.at(-1);
  const hasFailed = lastTurn !== undefined && !isSending && !hasServerReply(lastTurn);

  return (
    <ScreenFrame>
      <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
        <View className="px-screen pt-gap">
          <TabTitle title="Coach">
            <QuestionCounter />
          </TabTitle>
        </View>
        {lastTurn ? (
          <Conversation
            turns={turns}
            lastTurn={lastTurn}
            isSending={isSending}
            onAsk={askQuestion}
          />
        ) : (
          <CoachIntroduction onAsk={askQuestion} />
        )}
        {(!isOnline || hasFailed) && <UrgentCareLine isOnline={isOnline} />}
        <QuestionInput isSending={isSending} onAsk={askQuestion} />
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}
