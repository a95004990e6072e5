import { isOpen } from '@shared/rules/history';

import { createAdult, createChild, sql } from '../support/backend';
import { goodLine, noLine, publishedItemIds, signInPhone } from '../support/connectedPhone';
import { textOn } from '../support/disk';

const DAY = 24 * 60 * 60 * 1000;
let adult, phone, itemIds;

beforeAll(async () => {
  itemIds = await publishedItemIds('y1');
});
beforeEach(async () => {
  adult = await createAdult({ role: 'teacher' });
  phone = await syncedPhone();
});

async function syncedPhone() {
  const opened = await signInPhone(adult);
  await opened.sync();
  opened.requests = [];
  return opened;
}

const namesOnServer = async ({ id } = adult) =>
  (await sql('select nickname from children where owner_id = $1 order by 1', [id])).map(
    (row) => row.nickname,
  );
const answersOnServer = async ({ assessmentId }) =>
  (await sql('select from responses where assessment_id = $1', [assessmentId])).length;
const lineWith = (pattern, fault) => (request, deliver) =>
  pattern.test(request) ? fault(deliver) : deliver();

test('a class, a child, a PIN and a diagnostic made offline reach their plan in at most 8 requests', async () => {
  const group = await phone.changes.saveClass({ name: '1º A', schoolYear: 'y1' });
  const child = await phone.addChild({ classId: group.id });
  await phone.changes.updateAccount({ pinHash: 'hash' });
  await phone.finishDiagnostic(child, itemIds, (itemId) => !/decoding-a[678]|spelling/.test(itemId));
  const offline = await phone.reads.child(child.id);
  expect(offline.assessments[0].results).toContainEqual({
    areaKey: 'decoding',
    percentCorrect: 62.5,
    level: 3,
  });

  await phone.sync();

  expect(phone.requests.length).toBeLessThanOrEqual(8);
  expect(phone.state).toMatchObject({ waiting: 0, childrenAwaitingPlan: [] });
  const synced = await phone.reads.child(child.id);
  expect(synced.assessments).toEqual(offline.assessments);
  expect(synced.planItems[0].areaKey).toBe('spelling');
  expect(await (await syncedPhone()).everything()).toEqual(await phone.everything());
});

test('no reply but the database’s own takes a change off the queue, or passes for an empty account', async () => {
  const child = await phone.addChild();
  await phone.sync();
  const sitting = await phone.startDiagnostic(child, itemIds);
  await phone.answer(sitting, itemIds.slice(0, 3));
  const before = await phone.everything();

  const replies = [
    [200, ''],
    [200, '<html>'],
    [401, '{"code":"42501"}'],
    [403, 'Blocked'],
    [404, ''],
    [408, ''],
    [429, '{}'],
    [503, ''],
  ];
  for (const [status, body] of replies) {
    for (const target of [/responses/, /responses|pull/]) {
      phone.line = lineWith(target, () => new Response(body, { status }));
      expect(await phone.engine.sync()).toBe(false);
      expect(await phone.everything()).toEqual(before);
    }
  }

  phone.line = goodLine;
  await phone.sync();
  expect(await answersOnServer(sitting)).toBe(3);
  expect(phone.messages).toEqual([]);
});

test('an edit made during a push outlives the pull that follows', async () => {
  const child = await phone.addChild();
  phone.line = lineWith(/children/, (deliver) =>
    phone.changes.saveChild({ ...child, nickname: 'Beatriz' }).then(deliver),
  );
  await phone.sync();
  expect((await phone.reads.roster()).children).toMatchObject([{ nickname: 'Beatriz' }]);

  phone.line = goodLine;
  await phone.sync();
  expect(await namesOnServer()).toEqual(['Beatriz']);
});

test('an invalid row is set aside with its answers, holds up no other, and goes once it is corrected', async () => {
  await phone.addChild({ nickname: 'Ana' });
  const invalid = await phone.addChild({ nickname: 'a'.repeat(31) });
  const sittings = [
    await phone.finishDiagnostic(invalid, itemIds),
    await phone.finishDiagnostic(await phone.addChild(), itemIds),
  ];
  await phone.sync();
  await phone.sync();
  expect(await namesOnServer()).toEqual(['Ana', 'Bia']);
  expect(await Promise.all(sittings.map(answersOnServer))).toEqual([0, 48]);
  expect(phone.messages).toEqual(['invalid']);

  await phone.changes.saveChild({ ...invalid, nickname: 'Caio' });
  await phone.sync();
  expect(await answersOnServer(sittings[0])).toBe(48);
  expect(phone.state).toMatchObject({ waiting: 0, setAside: 0 });
  expect((await phone.reads.child(invalid.id)).planItems).not.toEqual([]);
});

test('a refusal discards that change alone, with a message', async () => {
  await phone.addChild({ nickname: 'Ana' });
  const { id } = await phone.addChild();
  await createChild(await createAdult(), { id });
  await phone.sync();

  expect(phone.messages).toEqual(['refused']);
  expect(await namesOnServer()).toEqual(['Ana']);
  expect((await phone.reads.roster()).children).toMatchObject([{ nickname: 'Ana' }]);
});

test('another phone shows no level until all of the answers have arrived', async () => {
  const child = await phone.addChild();
  const sitting = await phone.startDiagnostic(child, itemIds);
  await phone.answer(sitting, itemIds.slice(0, 20));
  await phone.sync();
  await phone.answer(sitting, itemIds.slice(20));
  await phone.changes.completeAssessment(sitting);
  phone.line = lineWith(/responses/, noLine);
  await phone.engine.sync();

  const other = await syncedPhone();
  expect((await other.reads.roster()).children).toMatchObject([{ lastAssessment: null }]);

  phone.line = goodLine;
  await (await phone.start()).sync();
  await other.sync();
  expect((await other.reads.roster()).children).toMatchObject([
    { lastAssessment: { levels: { writing: 4 } }, nextActivityId: expect.any(String) },
  ]);
});

test.each([
  [DAY, -DAY],
  [-DAY, DAY],
])('the later edit wins with clocks wrong by %i and %i ms', async (first, second) => {
  const child = await phone.addChild();
  const other = await signInPhone(adult);
  [phone.clockError, other.clockError] = [first, second];
  for (const each of [phone, other]) await each.sync();

  await phone.changes.saveChild({ ...child, nickname: 'Antes' });
  await other.sync();
  await other.changes.saveChild({ ...child, nickname: 'Depois' });
  for (const each of [other, phone]) await each.sync();
  expect(await namesOnServer()).toEqual(['Depois']);
});

test('work done offline counts although the plan has replaced its items, and the plan keeps its limit', async () => {
  const child = await phone.addChild();
  await phone.finishDiagnostic(child, itemIds, () => false);
  await phone.sync();
  const [done, started] = (await phone.reads.child(child.id)).planItems;
  await sql('delete from plan_items where child_id = $1', [child.id]);
  const other = await syncedPhone();
  await other.changes.requestPlan(child.id);
  await other.sync();
  const twin = await signInPhone(adult, new Map(phone.disk));

  await twin.changes.updatePlanItem({
    childId: child.id,
    planItemId: done.id,
    status: 'done',
    mode: 'digital',
    score: 75,
  });
  await twin.sync();
  await phone.changes.updatePlanItem({ childId: child.id, planItemId: started.id, status: 'inProgress' });
  await phone.sync();
  await phone.sync();

  const { planItems } = await phone.reads.child(child.id);
  const itemsOf = ({ activityId }) => planItems.filter((item) => item.activityId === activityId);
  expect(itemsOf(done)).toMatchObject([{ id: done.id, status: 'done', score: 75 }]);
  expect(itemsOf(started)).toMatchObject([{ id: started.id, status: 'inProgress' }]);
  expect(planItems.filter(isOpen).length).toBeLessThanOrEqual(12);
});

test('a deleted child leaves no trace on a phone that holds newer work for them', async () => {
  const child = await phone.addChild();
  await phone.sync();
  const other = await syncedPhone();
  await phone.changes.deleteChild(child.id);
  await phone.sync();

  await other.changes.saveChild({ ...child, nickname: 'Beatriz' });
  const sitting = await other.finishDiagnostic(child, itemIds);
  await other.sync();

  expect([await namesOnServer(), await answersOnServer(sitting)]).toEqual([[], 0]);
  for (const each of [phone, other]) {
    expect(textOn(each.disk)).not.toContain(child.id);
    expect(each.forgottenExports).toContain(child.id);
    expect(each.messages).toEqual([]);
  }
});

test('a deleted class does not show again while an earlier edit to it fails to go', async () => {
  const { id } = await phone.changes.saveClass({ name: '1º A', schoolYear: 'y1' });
  await phone.changes.deleteClass(id);
  phone.line = lineWith(/POST class_groups/, noLine);
  await phone.engine.sync();
  expect((await phone.reads.roster()).classes).toEqual([]);
});

test("a second adult on the phone sees and sends nothing of the first's, whose work waits for them", async () => {
  await phone.addChild();
  const second = await createAdult();
  const theirs = await signInPhone(second, phone.disk);
  await theirs.sync();
  expect((await theirs.everything()).children).toEqual([]);
  expect(theirs.requests).toEqual(['GET pull_changes']);

  await (await signInPhone(adult, phone.disk)).sync();
  expect([await namesOnServer(), await namesOnServer(second)]).toEqual([['Bia'], []]);
});

test('a damaged history is an error, not an empty child, and the next sync restores it', async () => {
  const child = await phone.addChild();
  await phone.finishDiagnostic(child, itemIds);
  await phone.sync();
  const whole = await phone.everything();
  phone.disk.set(
    [...phone.disk.keys()].find((key) => key.endsWith(child.id)),
    '{"version":1,"val',
  );

  await phone.start();
  await expect(phone.reads.child(child.id)).rejects.toMatchObject({ reason: 'unreadable' });
  await phone.sync();
  expect(await phone.everything()).toEqual(whole);
});

test('a full disk still sends what is waiting, says why it cannot finish, and spoils nothing', async () => {
  const sitting = await phone.finishDiagnostic(await phone.addChild(), itemIds);
  const before = await phone.everything();
  phone.isDiskFull = true;
  await phone.engine.sync();
  expect(phone.state.problem).toBe('diskFull');
  expect(await answersOnServer(sitting)).toBe(48);
  expect(await (await phone.start()).everything()).toEqual(before);

  phone.isDiskFull = false;
  await phone.sync();
  expect(phone.state.waiting).toBe(0);
});
