// A phone and the server, each flattened to `name: value`, so that they compare and a difference has a name.

function flatten({ account, classes, records }) {
  const facts = {};
  const add = (name, row, fields) => {
    for (const field of fields.split(' ')) facts[`${name} ${field}`] = row[field];
  };
  add('account', account, 'displayName pinHash');
  for (const group of classes) add(group.id, group, 'name schoolYear');
  for (const { child, assessments, planItems } of records) {
    add(child.id, child, 'nickname classId schoolYear avatarKey');
    for (const one of assessments) {
      add(one.id, one, 'childId status itemIds startedAt completedAt');
      for (const response of one.responses)
        add(`${one.id} ${response.itemId}`, response, 'answer correct msTaken');
      for (const result of one.results) add(`${one.id} ${result.areaKey}`, result, 'percentCorrect level');
    }
    for (const item of planItems) add(item.id, item, 'childId activityId status score priority completedAt');
  }
  return facts;
}

export const factsOnPhone = async (phone) => flatten(await phone.everything());

function camelCased(value, key = '') {
  if (Array.isArray(value)) return value.map((entry) => camelCased(entry));
  if (value && key.endsWith('_at')) return new Date(value).toISOString();
  if (!value || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, entry]) => [
      name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
      camelCased(entry, name),
    ]),
  );
}

/** Read from the tables, not through the pull that is under test. */
export async function readServer(database, accountId) {
  const { rows } = await database.query(
    `select
      (select to_json(a) from accounts a where id = $1) as account,
      array(select to_json(g) from class_groups g where owner_id = $1) as classes,
      array(select json_build_object(
        'child', c,
        'plan_items', array(select p from plan_items p where child_id = c.id),
        'assessments', array(select to_jsonb(a) || jsonb_build_object(
          'responses', array(select r from responses r where assessment_id = a.id),
          'results', array(select r from area_results r where assessment_id = a.id)
        ) from assessments a where child_id = c.id)
      ) from children c where owner_id = $1) as records`,
    [accountId],
  );
  const server = camelCased(rows[0]);
  return { records: server.records, facts: flatten(server) };
}

export function differences(phone, server) {
  return Object.keys({ ...phone, ...server })
    .filter((name) => JSON.stringify(phone[name]) !== JSON.stringify(server[name]))
    .map((name) => `${name} is ${phone[name]} here and ${server[name]} on the server`);
}
