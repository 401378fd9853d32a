import type { Unsubscribe } from '@/services/deviceEvents';
import type { AppStore, AppThunk, RootState } from '@/store/types';
import { createRetryingTask, type RetryingTask } from './retryingTask';

type SelectInputs = (state: RootState) => unknown[];

/** Calls `listener` now, and whenever a value that `selectInputs` returns changes. */
export function watchStore(
  store: AppStore,
  selectInputs: SelectInputs,
  listener: () => void,
): Unsubscribe {
  let inputs = selectInputs(store.getState());
  const unsubscribe = store.subscribe(() => {
    const previousInputs = inputs;
    inputs = selectInputs(store.getState());
    if (inputs.some((input, index) => input !== previousInputs[index])) listener();
  });
  listener();
  return unsubscribe;
}

/** Runs `job` now, on foreground and when one of its inputs changes. A failed run is retried. */
export function startJob(
  store: AppStore,
  job: AppThunk<Promise<void>>,
  selectInputs: SelectInputs,
): RetryingTask {
  const task = createRetryingTask(() => store.dispatch(job));
  const unsubscribe = watchStore(
    store,
    (state) => [state.runtime.refreshCount, ...selectInputs(state)],
    task.requestRun,
  );
  return {
    requestRun: task.requestRun,
    stop() {
      unsubscribe();
      task.stop();
    },
  };
}

/** Starts a job that needs a session and a connection. It also runs when either returns. */
export function startServerJob(
  store: AppStore,
  job: AppThunk<Promise<void>>,
  selectInputs: SelectInputs = () => [],
): RetryingTask {
  const runIfConnected: AppThunk<Promise<void>> = async (dispatch, getState) => {
    const { token, isOnline } = getState().runtime;
    if (token !== null && isOnline) await dispatch(job);
  };
  return startJob(store, runIfConnected, (state) => [
    state.runtime.token,
    state.runtime.isOnline,
    ...selectInputs(state),
  ]);
}
