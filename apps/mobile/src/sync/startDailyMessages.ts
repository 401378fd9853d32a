import { deletePushToken, savePushToken } from '@/api/push';
import { clearSchedule, createSchedule } from '@/domain/dailySchedule';
import { listDailyMessages } from '@/domain/motivation';
import type { Unsubscribe } from '@/services/deviceEvents';
import { selectMotivationMessages } from '@/store/contentSlice';
import {
  pushTokenDeleted,
  pushTokenSent,
  scheduleReplaced,
  selectLastScheduledDate,
} from '@/store/dailyMessageSlice';
import { selectFlares, selectProfile } from '@/store/recordSelectors';
import { notificationPermissionChanged, selectNowMs, selectToday } from '@/store/runtimeSlice';
import type { AppStore, AppThunk, RootState } from '@/store/types';
import { startJob, startServerJob } from './jobs';

/** Returns null when the message is switched off, and after sign-out. */
function selectMessageTime(state: RootState): string | null {
  const profile = selectProfile(state);
  return profile?.messageEnabled ? profile.messageTime : null;
}

function scheduleMessages(): AppThunk<Promise<void>> {
  // Kept in memory only, so that each launch restores notifications that the system has dropped.
  let scheduledJson: string | null = null;

  return async (dispatch, getState, { services: { push, getCurrentTimeMs } }) => {
    const permission = await push.getPermission();
    dispatch(notificationPermissionChanged(permission));

    const state = getState();
    const time = selectMessageTime(state);
    const previousSchedule = state.account.dailyMessage.schedule;
    if (time === null || permission !== 'granted') {
      scheduledJson = null;
      await push.cancelDaily();
      dispatch(scheduleReplaced(clearSchedule(previousSchedule, getCurrentTimeMs())));
      return;
    }

    const schedule = createSchedule(time, previousSchedule, getCurrentTimeMs());
    const messages = listDailyMessages(
      selectMotivationMessages(state),
      selectFlares(state),
      schedule.deliveries.map(({ date }) => date),
    );
    const json = JSON.stringify([schedule.deliveries, messages]);
    if (json !== scheduledJson) {
      // A failure can leave any part of either schedule.
      scheduledJson = null;
      await push.scheduleDaily(time, messages);
      scheduledJson = json;
    }
    dispatch(scheduleReplaced(schedule));
  };
}

/** Tells the server where the local schedule ends, so that its push covers only later dates. */
function syncPushToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, services }) => {
    const lastScheduledDate = selectLastScheduledDate(getState());
    if (lastScheduledDate !== undefined) {
      const registration = await services.push.register();
      if (!registration) return;
      // Recorded first, because the server may store a token whose response is lost.
      dispatch(pushTokenSent());
      await savePushToken(api, { ...registration, lastScheduledDate });
    } else if (getState().account.dailyMessage.isPushTokenSent) {
      await deletePushToken(api);
      dispatch(pushTokenDeleted());
    }
  };
}

/** The two jobs are separate, so that local messages need neither a connection nor a push token. */
export function startDailyMessages(store: AppStore): Unsubscribe {
  const schedulingJob = startJob(store, scheduleMessages(), (state) => [
    selectMessageTime(state),
    selectFlares(state),
    selectMotivationMessages(state),
    selectToday(state),
    new Date(selectNowMs(state)).getTimezoneOffset(),
    state.runtime.notificationPermission,
  ]);
  const tokenJob = startServerJob(store, syncPushToken(), (state) => [
    state.account.dailyMessage.schedule,
  ]);
  return () => {
    schedulingJob.stop();
    tokenJob.stop();
  };
}
