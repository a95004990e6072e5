import { formatWait, pinWaitMs } from './pinWait';

test('the wait starts at the fifth wrong PIN and doubles up to 15 minutes', () => {
  expect([4, 5, 6, 7, 2000].map(pinWaitMs).map(formatWait)).toEqual([
    '0:00',
    '0:30',
    '1:00',
    '2:00',
    '15:00',
  ]);
});
