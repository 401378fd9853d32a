import { ApiError } from '@/api/ApiError';
import { fetchCoachHistory, getUrgentAdvice, postQuestion } from '@/api/coach';
import { type CoachTurn, convertToTurn } from '@/domain/coach';
import {
  historyDownloaded,
  questionAnswered,
  questionFailed,
  questionSent,
  selectCoachTurns,
} from './coachSlice';
import type { AppThunk } from './types';

/**
 * Sends `question` even with no free question left, because the 402 can carry urgent advice.
 * An unanswered question keeps its `requestId`, so that the server counts a retry once.
 */
export function askCoach(question: string): AppThunk<Promise<CoachTurn>> {
  return async (dispatch, getState, { api, services }) => {
    const previousAttempt = selectCoachTurns(getState()).find(
      (turn) => turn.exchange === null && turn.question === question,
    );
    const turn: CoachTurn = {
      id: previousAttempt?.id ?? services.generateId(),
      question,
      askedAt: new Date(services.getCurrentTimeMs()).toISOString(),
      exchange: null,
      errorCode: null,
      urgentAdvice: previousAttempt?.urgentAdvice ?? null,
    };
    dispatch(questionSent(turn));

    try {
      const response = await postQuestion(api, { question, requestId: turn.id });
      const answeredTurn = { ...convertToTurn(response), id: turn.id };
      dispatch(questionAnswered({ turn: answeredTurn, remaining: response.remaining }));
      return answeredTurn;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const urgentAdvice = getUrgentAdvice(error) ?? turn.urgentAdvice;
      const failedTurn = { ...turn, errorCode: error.code, urgentAdvice };
      dispatch(questionFailed(failedTurn));
      return failedTurn;
    }
  };
}

export function downloadCoachHistory(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const turnsBeforeRequest = selectCoachTurns(getState());
    const history = await fetchCoachHistory(api);
    // After an answer that arrived during the request, `history.remaining` may be outdated.
    if (selectCoachTurns(getState()) === turnsBeforeRequest) dispatch(historyDownloaded(history));
    else await dispatch(downloadCoachHistory());
  };
}
