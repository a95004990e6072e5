import { createScheduler } from './scheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.restoreAllMocks().useRealTimers());

test('failures are retried at doubling waits of up to two minutes, until one ends well', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const seconds = [];
  createScheduler(async () => seconds.push(Date.now() / 1000) === 9).syncWithin(0);
  await jest.runAllTimersAsync();
  expect(seconds).toEqual([0, 2, 6, 14, 30, 62, 126, 246, 366]);
});

test('a stream of answers does not put the sync off', async () => {
  const sync = jest.fn(async () => true);
  const scheduler = createScheduler(sync);
  for (let answer = 0; answer < 6; answer++) {
    scheduler.syncWithin(60_000);
    await jest.advanceTimersByTimeAsync(10_000);
  }
  expect(sync).toHaveBeenCalledTimes(1);
});

test('changes during a sync get one more, after it has ended', async () => {
  const sync = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 1000, true)));
  const scheduler = createScheduler(sync);
  for (let change = 0; change < 3; change++) {
    scheduler.syncWithin(0);
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(sync).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(sync).toHaveBeenCalledTimes(2);
});

test('nothing runs once it is stopped', async () => {
  const sync = jest.fn(async () => scheduler.stop() ?? false);
  const scheduler = createScheduler(sync);
  scheduler.syncWithin(0);
  await jest.runAllTimersAsync();
  expect(sync).toHaveBeenCalledTimes(1);
});
