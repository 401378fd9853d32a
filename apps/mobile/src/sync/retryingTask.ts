const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

export function calculateRetryDelayMs(failureCount: number): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

export interface RetryingTask {
  /** Runs the task now, or once more after the run in progress. */
  requestRun: () => void;
  stop: () => void;
}

/** Runs `run` one call at a time, and retries a failure with exponential backoff. */
export function createRetryingTask(run: () => Promise<void>): RetryingTask {
  let isRunning = false;
  let isRunRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      try {
        await run();
        failureCount = 0;
      } catch {
        failureCount += 1;
      }
    }
    isRunning = false;
    if (failureCount > 0 && !isStopped)
      retryTimer = setTimeout(requestRun, calculateRetryDelayMs(failureCount));
  }

  function requestRun(): void {
    clearTimeout(retryTimer);
    isRunRequested = true;
    if (!isRunning) void runWhileRequested();
  }

  function stop(): void {
    clearTimeout(retryTimer);
    isStopped = true;
  }

  return { requestRun, stop };
}
