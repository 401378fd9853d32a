import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { COACH_LIMIT_CODE, type CoachTurn, convertToTurn } from '@/domain/coach';
import type { Schemas } from '@/domain/records';
import type { RootState } from './types';

interface CoachState {
  /** Oldest first. */
  turns: CoachTurn[];
  /** Free questions left. Null with premium, and until the server has reported it. */
  remaining: number | null;
}

const initialState: CoachState = { turns: [], remaining: null };

export const coachSlice = createSlice({
  name: 'coach',
  initialState,
  reducers: {
    /** A retried question moves to the end. */
    questionSent(state, { payload: turn }: PayloadAction<CoachTurn>) {
      state.turns = [...state.turns.filter(({ id }) => id !== turn.id), turn];
    },
    questionAnswered(
      state,
      { payload }: PayloadAction<{ turn: CoachTurn; remaining: number | null }>,
    ) {
      const { turn, remaining } = payload;
      // A history download can deliver the exchange before its own response arrives.
      const otherTurns = state.turns.filter(({ id }) => id !== turn.id && id !== turn.exchange?.id);
      state.turns = [...otherTurns, turn];
      state.remaining = remaining;
    },
    questionFailed(state, { payload: failedTurn }: PayloadAction<CoachTurn>) {
      state.turns = state.turns.map((turn) => (turn.id === failedTurn.id ? failedTurn : turn));
      if (failedTurn.errorCode === COACH_LIMIT_CODE) state.remaining = 0;
    },
    historyDownloaded(state, { payload }: PayloadAction<Schemas['CoachHistoryResponse']>) {
      state.remaining = payload.remaining;
      const knownIds = new Set(state.turns.map((turn) => turn.exchange?.id));
      const newTurns = payload.exchanges.filter(({ id }) => !knownIds.has(id)).map(convertToTurn);
      if (newTurns.length === 0) return;

      // The server may have answered a question whose response was lost.
      const answeredQuestions = new Set(newTurns.map((turn) => turn.question));
      state.turns = state.turns
        .filter((turn) => turn.exchange !== null || !answeredQuestions.has(turn.question))
        .concat(newTurns)
        .sort((left, right) => Date.parse(left.askedAt) - Date.parse(right.askedAt));
    },
  },
});

export const { historyDownloaded, questionAnswered, questionFailed, questionSent } =
  coachSlice.actions;

export const selectCoachTurns = (state: RootState): CoachTurn[] => state.account.coach.turns;
export const selectRemainingQuestions = (state: RootState): number | null =>
  state.account.coach.remaining;
