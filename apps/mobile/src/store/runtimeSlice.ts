import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type CalendarDate, getLocalDate } from '@/domain/dates';
import type { NotificationPermission } from '@/services/push';
import { accountCleared } from './accountCleared';
import type { RootState } from './types';

/** State that redux-persist never stores. */
interface RuntimeState {
  token: string | null;
  /** The current time, updated every minute and on foreground. */
  nowMs: number;
  today: CalendarDate;
  isOnline: boolean;
  /** Incremented to make every background job run. */
  refreshCount: number;
  hasSyncFailed: boolean;
  lastSyncedAtMs: number | null;
  hasContentDownloadFailed: boolean;
  /** Assumed to be granted until it has been read, so that no notice flashes at launch. */
  notificationPermission: NotificationPermission;
  /** The unsent question to the coach. It outlives an expired session, but not its user. */
  coachDraft: string;
}

const initialState: RuntimeState = {
  token: null,
  nowMs: 0,
  today: getLocalDate(0),
  isOnline: true,
  refreshCount: 0,
  hasSyncFailed: false,
  lastSyncedAtMs: null,
  hasContentDownloadFailed: false,
  notificationPermission: 'granted',
  coachDraft: '',
};

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    tokenChanged(state, { payload: token }: PayloadAction<string | null>) {
      state.token = token;
      state.hasSyncFailed = false;
      state.lastSyncedAtMs = null;
    },
    clockTicked(state, { payload: nowMs }: PayloadAction<number>) {
      state.nowMs = nowMs;
      state.today = getLocalDate(nowMs);
    },
    connectionChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    refreshRequested(state) {
      state.refreshCount += 1;
      state.hasContentDownloadFailed = false;
      state.hasSyncFailed = false;
    },
    syncSucceeded(state, { payload: nowMs }: PayloadAction<number>) {
      state.hasSyncFailed = false;
      state.lastSyncedAtMs = nowMs;
    },
    contentDownloadFinished(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasContentDownloadFailed = payload.hasFailed;
    },
    notificationPermissionChanged(state, { payload }: PayloadAction<NotificationPermission>) {
      state.notificationPermission = payload;
    },
    syncFailed(state) {
      state.hasSyncFailed = true;
    },
    coachDraftChanged(state, { payload: text }: PayloadAction<string>) {
      state.coachDraft = text;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountCleared, (state) => {
      state.coachDraft = '';
    }),
});

export const {
  clockTicked,
  coachDraftChanged,
  connectionChanged,
  contentDownloadFinished,
  notificationPermissionChanged,
  refreshRequested,
  syncFailed,
  syncSucceeded,
  tokenChanged,
} = runtimeSlice.actions;

export const selectToday = (state: RootState): CalendarDate => state.runtime.today;
export const selectNowMs = (state: RootState): number => state.runtime.nowMs;
export const selectHasSession = (state: RootState): boolean => state.runtime.token !== null;
export const selectIsOnline = (state: RootState): boolean => state.runtime.isOnline;
