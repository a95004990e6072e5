import fc from 'fast-check';

import { textOn } from '@/tests/support/disk';
import { Phone } from '@/tests/support/phone';

const DAY = 24 * 60 * 60 * 1000;
const ITEM_IDS = [1, 2, 3, 4, 5, 6, 7, 8].map((slot) => `y1-decoding-a${slot}`);

let phone, child;
beforeEach(async () => {
  phone = await new Phone('marta').start();
  child = await phone.addChild();
});
const assessments = async () => (await phone.reads.child(child.id)).assessments;

test('a diagnostic resumes after a restart, and is scored on the device once it is whole', async () => {
  const sitting = await phone.startDiagnostic(child, ITEM_IDS);
  await phone.answer(sitting, ITEM_IDS.slice(0, 5));
  await phone.start();
  expect(await assessments()).toMatchObject([{ status: 'inProgress', currentIndex: 5, results: [] }]);
  await expect(phone.changes.completeAssessment(sitting)).rejects.toMatchObject({ reason: 'unanswered' });

  await phone.answer(sitting, ITEM_IDS.slice(5), () => false);
  await phone.changes.completeAssessment(sitting);
  expect(await assessments()).toMatchObject([
    { results: [{ areaKey: 'decoding', percentCorrect: 62.5, level: 3 }] },
  ]);
});

test('a new diagnostic abandons the open one and keeps its answers', async () => {
  await phone.answer(await phone.startDiagnostic(child, ITEM_IDS), ITEM_IDS.slice(0, 1));
  await phone.finishDiagnostic(child, ITEM_IDS);
  phone.clockError = DAY;
  await phone.startDiagnostic(child, ITEM_IDS);
  expect(await assessments()).toMatchObject([
    { status: 'abandoned', responses: [{}] },
    { status: 'completed', kind: 'initial' },
    { status: 'inProgress', kind: 'reassessment' },
  ]);
});

test('a diagnostic is abandoned after 14 days', async () => {
  const sitting = await phone.startDiagnostic(child, ITEM_IDS);
  await phone.answer(sitting, ITEM_IDS);
  phone.clockError = 13.9 * DAY;
  expect((await phone.reads.roster()).children[0].openAssessment).toMatchObject({ answered: 8 });

  phone.clockError = 14 * DAY;
  expect((await phone.reads.roster()).children[0].openAssessment).toBeNull();
  expect(await assessments()).toMatchObject([{ status: 'abandoned' }]);
  await expect(phone.changes.completeAssessment(sitting)).rejects.toMatchObject({ reason: 'expired' });
});

test('a clock that was a year ahead for one edit does not spoil the open diagnostic', async () => {
  const sitting = await phone.startDiagnostic(child, ITEM_IDS);
  phone.clockError = 365 * DAY;
  await phone.addChild();
  phone.clockError = 0;
  await phone.answer(sitting, ITEM_IDS);
  await phone.changes.completeAssessment(sitting);
  const [{ startedAt, completedAt }] = await assessments();
  expect(Date.parse(completedAt) - Date.parse(startedAt)).toBeLessThanOrEqual(14 * DAY);
});

test.each([-30, -1])(
  'a diagnostic made after the clock moved by %i days is still the latest',
  async (days) => {
    await phone.finishDiagnostic(child, ITEM_IDS, () => false);
    phone.clockError = days * DAY;
    await phone.finishDiagnostic(child, ITEM_IDS);
    expect((await phone.reads.roster()).children[0].lastAssessment.levels).toEqual({ decoding: 4 });
  },
);

test.each([
  [-5, 0],
  [1.6, 2],
  [NaN, 0],
  [1e12, 2 ** 31 - 1],
])('a time of %d ms is stored as %d', async (msTaken, stored) => {
  const response = { itemId: ITEM_IDS[0], answer: { unsure: true }, correct: false, msTaken };
  await phone.changes.recordAnswer({ ...(await phone.startDiagnostic(child, ITEM_IDS)), response });
  expect(await assessments()).toMatchObject([{ responses: [{ msTaken: stored }] }]);
});

test('deleting a child offline leaves only their id, and no later edit brings them back', async () => {
  const sitting = await phone.startDiagnostic(child, ITEM_IDS);
  await phone.answer(sitting, ITEM_IDS);
  await phone.changes.deleteChild(child.id);

  await expect(phone.changes.saveChild(child)).rejects.toMatchObject({ reason: 'gone' });
  await expect(phone.answer(sitting, ITEM_IDS)).rejects.toMatchObject({ reason: 'gone' });
  expect(textOn(phone.disk)).not.toMatch(/Bia|decoding/);
  expect(phone.forgottenExports).toEqual([child.id]);
  expect((await (await phone.start()).everything()).children).toEqual([]);
  expect(phone.state.waiting).toBe(1);
});

test('two tabs that write without seeing each other lose nothing', async () => {
  const otherTab = await new Phone('marta', phone.disk).start();
  await Promise.all([phone.addChild(), otherTab.addChild(), phone.addChild()]);
  await phone.engine.load();
  expect((await phone.reads.roster()).children).toHaveLength(4);
});

test('exactly the confirmed answers remain, through full disks, kills and jumps of the clock', async () => {
  const step = fc.record({
    itemId: fc.constantFrom(...ITEM_IDS),
    correct: fc.boolean(),
    fault: fc.constantFrom(null, null, 'fullDisk', 'kill', 'restart'),
    clockError: fc.integer({ min: -DAY, max: DAY }),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
    phone = await new Phone('marta').start();
    child = await phone.addChild();
    const sitting = await phone.startDiagnostic(child, ITEM_IDS);
    const confirmed = new Map();
    for (const { itemId, correct, fault, clockError } of steps) {
      Object.assign(phone, {
        clockError,
        isDiskFull: fault === 'fullDisk',
        writesLeft: fault === 'kill' ? 0 : Infinity,
      });
      const saving = phone.answer(sitting, [itemId], () => correct);
      if (fault === 'fullDisk' || fault === 'kill')
        await expect(saving).rejects.toMatchObject({ reason: 'diskFull' });
      else await saving.then(() => confirmed.set(itemId, correct));
      if (fault === 'kill' || fault === 'restart') await phone.start();

      const [{ responses }] = await assessments();
      expect(new Map(responses.map((response) => [response.itemId, response.correct]))).toEqual(confirmed);
      expect((await phone.reads.roster()).children[0].openAssessment.answered).toBe(confirmed.size);
      expect(phone.state.waitingByKind.answers).toBe(confirmed.size);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
