import { rowsOf } from '@/services/sync/rows';
import fixture from '@/tests/fixtures/device-v1.json';
import { storageOn } from '@/tests/support/disk';
import { Phone } from '@/tests/support/phone';

import { RecordStore } from './store';

// The fixture is a disk that the first release wrote. Phones hold such data, so it is never regenerated.
const version1Disk = () => new Map(Object.entries(fixture.disk));

function open(disk) {
  const clockError = Date.parse(fixture.savedAt) - Date.now();
  return Object.assign(new Phone(fixture.accountId, disk), { clockError }).start();
}

test('a version 1 disk opens whole', async () => {
  const phone = await open(version1Disk());
  const { account, classes, children, records } = await phone.everything();
  const recordOf = (nickname) => records.find(({ child }) => child.nickname === nickname);

  expect(account).toEqual({
    id: fixture.accountId,
    role: 'teacher',
    displayName: 'Marta',
    pinHash: 'a-pin-hash',
  });
  expect(classes).toMatchObject([{ name: 'Jardim da manhã', schoolYear: 'pre' }]);
  expect(children.map(({ nickname }) => nickname).sort()).toEqual(['Bia', 'João']);

  const { child, assessments, planItems } = recordOf('Bia');
  expect(child).toMatchObject({ classId: classes[0].id, schoolYear: 'pre', avatarKey: 'fox' });
  expect(assessments[0].results.map(({ percentCorrect }) => percentCorrect)).toEqual([
    100, 100, 62.5, 100, 100,
  ]);
  expect(assessments[0].responses).toHaveLength(40);
  expect(assessments[0].responses).toContainEqual({
    itemId: 'pre-decoding-a8',
    answer: { values: ['a'] },
    correct: false,
    msTaken: 4000,
  });
  expect(planItems.filter(({ status }) => status === 'recommended')).toHaveLength(4);
  for (const result of [
    { areaKey: 'decoding', mode: 'printed', score: 90 },
    { areaKey: 'phonological', mode: 'digital', score: 87.5 },
  ]) {
    expect(planItems).toContainEqual({
      ...result,
      id: expect.any(String),
      childId: child.id,
      activityId: expect.stringMatching(/^(game|book|song|text)-/),
      priority: expect.any(Number),
      reason: expect.objectContaining({ kind: expect.any(String) }),
      status: 'done',
      completedAt: expect.stringMatching(/^2027-/),
    });
  }

  expect(recordOf('João').assessments).toMatchObject([{ status: 'inProgress', currentIndex: 3 }]);
  expect(phone.state).toMatchObject({ firstPullDone: true, childrenAwaitingPlan: [child.id] });
});

test('every kind of change waiting on a version 1 disk can still be sent', async () => {
  const store = new RecordStore(fixture.accountId, { storage: storageOn(version1Disk()) });
  const outboxes = await rowsOf((await store.contents()).queue, store);
  const rows = Object.entries(outboxes).map(([name, outbox]) => [name, outbox.list().map(({ row }) => row)]);

  expect(Object.fromEntries(rows)).toMatchObject({
    deletedChildren: [expect.any(String)],
    deletedClasses: [expect.any(String)],
    account: [{ pin_hash: 'a-pin-hash' }],
    classes: [{ name: 'Jardim da manhã' }],
    children: [{ nickname: 'João' }],
    assessments: [{ status: 'inProgress', current_index: 3 }],
    responses: [{ answer: { values: ['a'] } }, { answer: { unsure: true } }, { answer: { verdict: false } }],
    planItems: [{ score: 87.5, ms_taken: 180_000 }],
  });
});

test("a newer app's data is neither read nor overwritten", async () => {
  const newer = [...version1Disk()].map(([key, text]) => [key, text.replace('"version":1', '"version":2')]);
  const phone = await open(new Map(newer));

  expect(phone.state.problem).toBe('newerData');
  await expect(phone.reads.roster()).rejects.toMatchObject({ reason: 'newerData' });
  await expect(phone.addChild()).rejects.toMatchObject({ reason: 'newerData' });
  expect([...phone.disk]).toEqual(newer);
});
