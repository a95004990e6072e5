import { SCHOOL_YEARS } from '@shared/vocabulary';

import { fetchActivities, fetchQuizItems } from '@/services/catalog/fetchRows';
import { encode } from '@/services/records/format';

import { createAdult, sql } from '../support/backend';
import { goodLine, noLine, publishedItemIds, signInPhone } from '../support/connectedPhone';
import { Phone } from '../support/phone';

/** A diagnostic every 60 days, and three activities a week for 40 weeks. */
const FULL_YEAR = { diagnostics: 5, activities: 120 };

async function createTeacher(children, { diagnostics, activities }) {
  const adult = await createAdult({ role: 'teacher' });
  const theirs = `c.owner_id = '${adult.id}'`;
  await sql(`
    insert into children (owner_id, nickname, school_year, avatar_key)
    select '${adult.id}', 'Maria Eduarda ' || n, 'y1', 'unicorn' from generate_series(1, ${children}) n;

    insert into assessments (child_id, kind, status, started_at, completed_at)
    select c.id, 'reassessment', 'completed', now() - n * interval '60 days', now() - n * interval '60 days'
    from children c, generate_series(1, ${diagnostics}) n where ${theirs};

    insert into area_results select a.id, s.key, 62.5, 3
    from children c join assessments a on a.child_id = c.id, skill_areas s where ${theirs};

    -- Their triggers would add only time.
    set local session_replication_role = replica;
    insert into responses (assessment_id, item_id, answer, correct, ms_taken)
    select a.id, unnest(a.item_ids), '{"values": ["bor", "bo", "le", "ta"]}', false, 12345
    from children c join assessments a on a.child_id = c.id where ${theirs};

    insert into plan_items (child_id, activity_id, area_key, priority, status, mode, score, completed_at, reason)
    select c.id, v.id, v.area_key, 12, 'done', 'digital', 87.5, now() - n * interval '2 days',
      '{"kind": "missed", "subskill": "syllableCount"}'
    from children c, generate_series(1, ${activities} + 12) n,
      (select * from activities where id like 'book-%' order by length(id) desc limit 1) v
    where ${theirs};`);
  return adult;
}

let forty, fourHundred, bigSchool;
beforeAll(async () => {
  forty = await signInPhone(await createTeacher(40, FULL_YEAR));
  await forty.sync();
  bigSchool = await createTeacher(400, { diagnostics: 1, activities: 0 });
  fourHundred = await signInPhone(bigSchool);
  await fourHundred.sync();
});

test('40 children with a full year and the catalog take under 4 MB, with no key over 500 KB', async () => {
  const { records } = await forty.everything();
  expect(
    records.flatMap(({ assessments }) => assessments.flatMap(({ responses }) => responses)),
  ).toHaveLength(9600);
  expect(records.flatMap(({ planItems }) => planItems)).toHaveLength(40 * 132);

  const client = await forty.connect();
  const catalog = await Promise.all([
    fetchActivities(client),
    ...SCHOOL_YEARS.map((year) => fetchQuizItems(client, year)),
  ]);
  const sizes = [...[...forty.disk].map((entry) => entry.join('')), ...catalog.map(encode)].map((text) =>
    Buffer.byteLength(text),
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(4_000_000);
  expect(Math.max(...sizes)).toBeLessThan(500_000);
});

test('a sync with nothing new costs the same for 400 children as for 40', async () => {
  for (const phone of [forty, fourHundred]) {
    await phone.sync();
    Object.assign(phone, { requests: [], bytesReceived: 0 });
  }
  await Promise.all([forty.sync(), fourHundred.sync()]);
  expect([forty.requests, fourHundred.requests]).toEqual([['GET pull_changes'], ['GET pull_changes']]);
  expect(fourHundred.bytesReceived).toBeLessThanOrEqual(forty.bytesReceived * 1.2);
});

test('400 children arrive whole through a restart and edits between two pages', async () => {
  const phone = await signInPhone(bigSchool);
  phone.line = (_request, deliver) => (phone.requests.length > 2 ? noLine() : deliver());
  await phone.engine.sync();
  expect(phone.state).toMatchObject({ firstPullDone: false, problem: 'offline' });
  const [{ id }] = (await phone.reads.roster()).children;
  await bigSchool.client.from('children').update({ nickname: 'Duda' }).eq('id', id).throwOnError();

  phone.line = goodLine;
  await (await phone.start()).sync();

  const { records } = await phone.everything();
  expect(records.map(({ assessments }) => assessments[0].responses.length)).toEqual(Array(400).fill(48));
  expect((await phone.reads.child(id)).child.nickname).toBe('Duda');
  expect(Math.max(...[...phone.disk.values()].map((text) => Buffer.byteLength(text)))).toBeLessThan(500_000);
});

test("Home reads no history, and an answer writes one small key and reads no other child's", async () => {
  const phone = await new Phone(forty.accountId, new Map(forty.disk)).start();
  const [child, ...others] = (await phone.reads.roster()).children;
  expect(phone.keysRead).toEqual([]);

  const itemIds = await publishedItemIds('y1');
  for (const other of others) await phone.startDiagnostic(other, itemIds);
  const sitting = await phone.startDiagnostic(child, itemIds);
  await phone.reads.roster();
  const before = new Map(phone.disk);
  phone.keysRead = [];
  await phone.answer(sitting, itemIds.slice(0, 1));
  const { children } = await phone.reads.roster();

  expect(children[0].openAssessment.answered).toBe(1);
  expect(phone.keysRead.filter((key) => !key.endsWith(child.id))).toEqual([]);
  const written = [...phone.disk].filter(([key, text]) => before.get(key) !== text);
  expect(written).toHaveLength(1);
  expect(written[0][1].length).toBeLessThan(400);
});
