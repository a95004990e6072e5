import { runSchedules } from '../faults/runSchedules';

test('two phones and the server agree after each of 24 schedules of faults', async () => {
  const { failures, counts } = await runSchedules(1, 24);

  expect(failures.map(({ seed, problems }) => ({ seed, problems }))).toEqual([]);
  const exercised = [
    'finishDiagnostic',
    'finishActivity',
    'deleteChild',
    'kill',
    'droppedAfterCommit',
    'arrivesLate',
  ];
  expect(Object.keys(counts)).toEqual(expect.arrayContaining(exercised));
});
