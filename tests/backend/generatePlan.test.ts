import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

import { createAdult, createChild, serviceClient, sql, stack } from '../support/backend';
import { daysAgo, finishItem, generatePlan, seedAssessment } from '../support/history';

let adult;
beforeAll(async () => {
  adult = await createAdult();
});

async function assessedChild(scores, school_year = 'y1') {
  const child = await createChild(adult, { school_year });
  return { child, assessment: await seedAssessment(adult, child, scores) };
}

const inArea = (items, areaKey) => items.filter((item) => item.area_key === areaKey);
const idsOf = (items) => items.map((item) => item.id);
const activitiesOf = (items) => items.map((item) => item.activity_id);
const storedItems = (child) =>
  sql('select * from plan_items where child_id = $1 order by priority', [child.id]);
const storedResults = (assessment) =>
  sql('select area_key, percent_correct, level from area_results where assessment_id = $1 order by 1', [
    assessment.id,
  ]);
const revisionOf = async (child) =>
  (await sql('select changed_in::text from children where id = $1', [child.id]))[0].changed_in;
const setStatus = (item, status) =>
  adult.client.from('plan_items').update({ status }).eq('id', item.id).throwOnError();

/** Whatever `work` does not commit is rolled back, unseen by the other test files. */
async function inTransaction(work) {
  const database = new Client(stack.dbUrl);
  await database.connect();
  try {
    await database.query('begin');
    return await work(async (text, values) => (await database.query(text, values)).rows);
  } finally {
    await database.end();
  }
}

describe('levels', () => {
  test('are counted only once every answer has arrived', async () => {
    const { child, assessment } = await assessedChild({ right: { decoding: 5 }, holdBack: 1 });
    expect(await generatePlan(adult, child)).toEqual([]);
    expect(await storedResults(assessment)).toEqual([]);

    await adult.client.from('responses').insert(assessment.unsent).throwOnError();
    expect(await generatePlan(adult, child)).toHaveLength(6);
    expect(await storedResults(assessment)).toContainEqual({
      area_key: 'decoding',
      percent_correct: 62.5,
      level: 3,
    });
  });

  test('leave writing out in pre-school', async () => {
    const { child, assessment } = await assessedChild({ others: 0 }, 'pre');
    const items = await generatePlan(adult, child);
    expect(items).toHaveLength(12);
    expect(inArea(items, 'writing')).toEqual([]);
    expect(await storedResults(assessment)).toHaveLength(5);
  });

  test('are replaced by a reassessment, and both assessments keep their results', async () => {
    const { child, assessment } = await assessedChild({ right: { spelling: 1 }, completedAt: daysAgo(61) });
    await seedAssessment(adult, child, { right: { letters: 3 }, form: 'B' });
    const items = await generatePlan(adult, child);
    expect(inArea(items.slice(0, 4), 'letters')).toHaveLength(4);
    expect(inArea(items, 'spelling')).toHaveLength(1);
    expect(await storedResults(assessment)).toContainEqual({
      area_key: 'spelling',
      percent_correct: 12.5,
      level: 1,
    });
  });
});

describe('the plan', () => {
  test('differs between two children at one level who missed different sub-skills', async () => {
    const plans = [];
    for (const missed of [
      ['voicedPairs', 'complexSpelling'],
      ['nasals', 'contextSpelling'],
    ]) {
      const { child, assessment } = await assessedChild({ missed }, 'y2');
      const items = inArea(await generatePlan(adult, child), 'spelling');
      expect(inArea(await storedResults(assessment), 'spelling')).toMatchObject([{ level: 2 }]);
      expect(missed).toContain(items[0].reason.subskill);
      plans.push(activitiesOf(items).sort());
    }
    expect(plans[0]).not.toEqual(plans[1]);
  });

  test('refills after a done and a skipped item, and the rest keep their ids', async () => {
    const { child } = await assessedChild({ right: { spelling: 4 } });
    const [done, skipped, started, ...rest] = await generatePlan(adult, child);
    await finishItem(adult, done, 70);
    await setStatus(skipped, 'skipped');
    await setStatus(started, 'inProgress');

    const items = await generatePlan(adult, child);
    expect(inArea(items, 'spelling')).toHaveLength(4);
    expect(items[0]).toMatchObject({ id: started.id, status: 'inProgress' });
    expect(idsOf(items)).toEqual(expect.arrayContaining(idsOf(rest)));
    expect(activitiesOf(items)).not.toContain(done.activity_id);
    expect(activitiesOf(items)).not.toContain(skipped.activity_id);
  });

  test('counts a result that arrives after its item was replaced', async () => {
    const { child } = await assessedChild({ right: { spelling: 4 } });
    const [late, ...three] = inArea(await generatePlan(adult, child), 'spelling');
    for (const item of three) await finishItem(adult, item, 100);
    expect(idsOf(await generatePlan(adult, child))).not.toContain(late.id);

    await finishItem(adult, late, 100);
    const nextSpelling = async () => inArea(await generatePlan(adult, child), 'spelling')[0];
    await finishItem(adult, await nextSpelling(), 100);
    await finishItem(adult, await nextSpelling(), 100);
    const { activity_id, reason } = await nextSpelling();
    expect(reason).toEqual({ kind: 'levelUp' });
    expect(await sql('select min_level from activities where id = $1', [activity_id])).toEqual([
      { min_level: 4 },
    ]);
  });
});

describe('writing the plan', () => {
  test('eight calls at once give one plan, and one more writes nothing', async () => {
    const { child } = await assessedChild({ others: 3 });
    const [first, ...others] = await Promise.all(Array.from({ length: 8 }, () => generatePlan(adult, child)));
    const revision = await revisionOf(child);

    expect([...others, await generatePlan(adult, child)]).toEqual(Array(8).fill(first));
    expect(idsOf(await storedItems(child))).toEqual(idsOf(first));
    expect(first).toHaveLength(12);
    expect(await revisionOf(child)).toBe(revision);
  });

  test('an edit that lands between the read and the write is planned for', async () => {
    const { child } = await assessedChild({ right: { spelling: 4 } });
    const [first] = await generatePlan(adult, child);

    const items = await inTransaction(async (query) => {
      const [{ pid }] = await query(
        "update plan_items set status = 'skipped' where id = $1 returning pg_backend_pid() pid",
        [first.id],
      );
      const call = generatePlan(adult, child);
      const waiting = 'select from pg_stat_activity where $1 = any (pg_blocking_pids(pid))';
      while ((await sql(waiting, [pid])).length === 0)
        await new Promise((resolve) => setTimeout(resolve, 20));
      await query('commit');
      return call;
    });
    expect(inArea(items, 'spelling')).toHaveLength(4);
    expect(activitiesOf(items)).not.toContain(first.activity_id);
  });

  test('a write that fails halfway leaves nothing', async () => {
    const { child, assessment } = await assessedChild({});
    const outcome = {
      results: [{ assessmentId: assessment.id, areaKey: 'letters', percentCorrect: 100, level: 4 }],
      items: [
        {
          id: null,
          activityId: 'no-such-activity',
          areaKey: 'letters',
          priority: 1,
          reason: { kind: 'practice' },
        },
      ],
    };
    const { error } = await serviceClient().rpc('save_plan', {
      child: child.id,
      revision: await revisionOf(child),
      outcome,
    });
    expect(error.code).toBe('23503');
    expect(await storedResults(assessment)).toEqual([]);
  });
});

describe('size', () => {
  test('the catalog is read past 1,000 rows', async () => {
    const { child } = await assessedChild({});
    const [{ sources }] = await inTransaction(async (query) => {
      await query(`insert into activities (id, title, area_key, type, school_years, min_level, max_level, minutes, content_url, difficulty)
        select 'extra-' || n, 'Extra', 'letters', 'game', '{y1}', 1, 4, 5, 'x.json', 1 from generate_series(1, 1500) n`);
      return query('select read_plan_sources($1, $2) sources', [child.id, adult.id]);
    });
    expect(sources.catalog.filter(({ id }) => id.startsWith('extra-'))).toHaveLength(1500);
  });

  test("an index leads to every row of an adult's tables", async () => {
    const { child } = await assessedChild({ others: 3 });
    const [kept, added] = (await generatePlan(adult, child)).map((item) => ({
      ...item,
      activityId: item.activity_id,
    }));
    const outcome = {
      results: [],
      items: [
        { ...kept, priority: 9 },
        { ...added, id: null },
      ],
    };

    const scanned = await inTransaction(async (query) => {
      // On small tables the planner prefers to scan. With this it scans only where it must.
      await query('set local enable_seqscan = off');
      await query("select save_plan($1, read_plan_sources($1, $2) ->> 'revision', $3)", [
        child.id,
        adult.id,
        outcome,
      ]);
      return query(
        "select relname, seq_scan::int, n_tup_del::int from pg_stat_xact_user_tables where relname <> 'activities'",
      );
    });
    expect(scanned).toContainEqual({ relname: 'plan_items', seq_scan: 0, n_tup_del: 11 });
    expect(scanned.filter((table) => table.seq_scan > 0)).toEqual([]);
  });
});

describe('refusals', () => {
  async function call(body, token = adult.session.access_token, method = 'POST') {
    const headers = { apikey: stack.publishableKey, Authorization: `Bearer ${token}` };
    const response = await fetch(`${stack.url}/functions/v1/generate-plan`, { method, headers, body });
    return [response.status, (await response.json()).code];
  }

  test.each([
    ['', 400, 'invalid_json'],
    ['{childId', 400, 'invalid_json'],
    ['null', 400, 'missing_child_id'],
    ['{}', 400, 'missing_child_id'],
    ['{"childId":7}', 400, 'invalid_child_id'],
    ['{"childId":"Bia"}', 400, 'invalid_child_id'],
    [`{"childId":" ${randomUUID().toUpperCase()}"}`, 404, 'child_not_found'],
  ])('the body %j gets %d %s', async (body, ...refusal) => {
    expect(await call(body)).toEqual(refusal);
  });

  test('only the owner is served, and not once the account is being deleted', async () => {
    const owner = await createAdult();
    const child = await createChild(owner);
    await seedAssessment(owner, child);
    const body = JSON.stringify({ childId: child.id });

    expect(await call(body)).toEqual([404, 'child_not_found']);
    expect(await call(body, stack.publishableKey)).toEqual([401, 'not_signed_in']);
    expect(await call(undefined, owner.session.access_token, 'GET')).toEqual([405, 'method_not_allowed']);
    await sql('update accounts set deletion_requested_at = now() where id = $1', [owner.id]);
    expect(await call(body, owner.session.access_token)).toEqual([403, 'account_blocked']);
    expect(await storedItems(child)).toEqual([]);
  });

  test("adults cannot call the function's own read and write", async () => {
    const child = await createChild(adult);
    const read = await adult.client.rpc('read_plan_sources', { child: child.id, account: adult.id });
    const write = await adult.client.rpc('save_plan', { child: child.id, revision: '1', outcome: {} });
    expect([read.error.code, write.error.code]).toEqual(['42501', '42501']);
  });
});
