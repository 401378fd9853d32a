import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type DailySchedule, EMPTY_SCHEDULE } from '@/domain/dailySchedule';
import type { CalendarDate } from '@/domain/dates';
import type { RootState } from './types';

/** This phone's part of the daily message. The time and the switch are in the synced profile. */
interface DailyMessageState {
  schedule: DailySchedule;
  /** Whether the server may hold a push token of this phone. */
  isPushTokenSent: boolean;
  hasAnsweredPrompt: boolean;
}

const initialState: DailyMessageState = {
  schedule: EMPTY_SCHEDULE,
  isPushTokenSent: false,
  hasAnsweredPrompt: false,
};

export const dailyMessageSlice = createSlice({
  name: 'dailyMessage',
  initialState,
  reducers: {
    scheduleReplaced(state, { payload: schedule }: PayloadAction<DailySchedule>) {
      // An equal schedule would still cause a disk write, on every foreground.
      if (JSON.stringify(schedule) !== JSON.stringify(state.schedule)) state.schedule = schedule;
    },
    pushTokenSent(state) {
      state.isPushTokenSent = true;
    },
    pushTokenDeleted(state) {
      state.isPushTokenSent = false;
    },
    permissionPromptAnswered(state) {
      state.hasAnsweredPrompt = true;
    },
  },
});

export const { permissionPromptAnswered, pushTokenDeleted, pushTokenSent, scheduleReplaced } =
  dailyMessageSlice.actions;

export function selectLastScheduledDate(state: RootState): CalendarDate | undefined {
  return state.account.dailyMessage.schedule.deliveries.at(-1)?.date;
}
