import { SyncScheduler } from './syncScheduler';

const runSync = jest.fn<Promise<void>, [AbortSignal]>();
let scheduler: SyncScheduler;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  runSync.mockReset();
  scheduler = new SyncScheduler(runSync, () => {});
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function startSlowSync(): Promise<void> {
  runSync.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100)));
  scheduler.setEnabled(true);
  await jest.advanceTimersByTimeAsync(0);
}

test('a request does not start while a sync is running', async () => {
  await startSlowSync();
  void scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(99);
  expect(runSync).toHaveBeenCalledTimes(1);
});

test('requests during a sync share one further sync', async () => {
  await startSlowSync();
  void Promise.all([scheduler.requestSync(), scheduler.requestSync(), scheduler.requestSync()]);
  await jest.runAllTimersAsync();
  expect(runSync).toHaveBeenCalledTimes(2);
});

test('failures are retried after 1, 2 and 4 seconds', async () => {
  const startTime = Date.now();
  const attemptTimes: number[] = [];
  runSync.mockImplementation(async () => {
    attemptTimes.push(Date.now() - startTime);
    if (attemptTimes.length < 4) throw new Error('unavailable');
  });
  scheduler.setEnabled(true);
  await jest.runAllTimersAsync();
  expect(attemptTimes).toEqual([0, 1000, 3000, 7000]);
});

test('disabling cancels the retry', async () => {
  runSync.mockRejectedValue(new Error('unavailable'));
  scheduler.setEnabled(true);
  await jest.advanceTimersByTimeAsync(0);
  scheduler.setEnabled(false);
  expect(jest.getTimerCount()).toBe(0);
});

test('disabling aborts the running sync', async () => {
  await startSlowSync();
  scheduler.setEnabled(false);
  expect(runSync.mock.calls[0]?.[0].aborted).toBe(true);
});

test('a request does nothing while disabled', async () => {
  await scheduler.requestSync();
  expect(runSync).not.toHaveBeenCalled();
});
