import { calculateRetryDelayMs, createRetryingTask } from './retryingTask';

jest.useFakeTimers();

test.each([
  [1, 2000],
  [2, 4000],
  [5, 32_000],
  [2000, 300_000],
])('the delay after %i failures is %i ms', (failureCount, expectedDelayMs) => {
  expect(calculateRetryDelayMs(failureCount)).toBe(expectedDelayMs);
});

test('a failed run is retried until it succeeds', async () => {
  const run = jest.fn().mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());

  createRetryingTask(run).requestRun();
  await jest.runAllTimersAsync();

  expect(run).toHaveBeenCalledTimes(3);
});

test('runs never overlap', () => {
  const run = jest.fn(() => new Promise<void>(() => {}));
  const task = createRetryingTask(run);

  task.requestRun();
  task.requestRun();

  expect(run).toHaveBeenCalledTimes(1);
});

test('several requests during a run cause one more run', async () => {
  const run = jest.fn(async () => {});
  const task = createRetryingTask(run);

  task.requestRun();
  task.requestRun();
  task.requestRun();
  await jest.runAllTimersAsync();

  expect(run).toHaveBeenCalledTimes(2);
});

test('a stopped task is not retried', async () => {
  const run = jest.fn().mockRejectedValue(new Error());
  const task = createRetryingTask(run);
  task.requestRun();

  task.stop();
  await jest.runAllTimersAsync();

  expect(run).toHaveBeenCalledTimes(1);
});
