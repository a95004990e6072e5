import { isOpen } from '@shared/rules/history';

// What people do on a phone. Each edit acts on what that phone shows, and writes a value of its own.

const saved = async () => {};

async function addChild({ dice, ledger, childIds, serial }, phone, { classes }) {
  const nickname = `Criança ${serial()}`;
  const { id } = await phone.addChild({
    nickname,
    schoolYear: 'pre',
    classId: dice.pick(classes)?.id ?? null,
  });
  childIds.push(id);
  await ledger.write(`${id} nickname`, { ownerId: id, value: nickname }, saved);
}

async function startDiagnostic({ ledger, itemIds }, phone, { record: { child } }) {
  const { assessmentId } = await phone.startDiagnostic(child, itemIds);
  await ledger.write(`${assessmentId} childId`, { ownerId: child.id, value: child.id }, saved);
  return { id: assessmentId, responses: [], currentIndex: 0 };
}

/** Starts one item back at times, as an adult who corrects a verdict does. */
async function answer(world, phone, view, count) {
  const { dice, ledger, itemIds, serial } = world;
  const open =
    view.record.assessments.find(({ status }) => status === 'inProgress') ??
    (await startDiagnostic(world, phone, view));
  const ownerId = view.record.child.id;
  const sitting = { childId: ownerId, assessmentId: open.id };
  const from = Math.max(open.currentIndex - dice.below(2), 0);
  for (const itemId of itemIds.slice(from, from + count)) {
    const response = { itemId, answer: { values: ['ã'] }, correct: dice.chance(0.5), msTaken: serial() };
    const replaces = open.responses.find((earlier) => earlier.itemId === itemId)?.msTaken;
    await ledger.write(`${open.id} ${itemId} msTaken`, { ownerId, value: response.msTaken, replaces }, () =>
      phone.changes.recordAnswer({ ...sitting, response }),
    );
  }
  if (from + count < itemIds.length) return;
  await ledger.write(`${open.id} status`, { ownerId, value: 'completed' }, () =>
    phone.changes.completeAssessment(sitting),
  );
}

const moveItem =
  (status) =>
  (_world, phone, { item }) =>
    phone.changes.updatePlanItem({ childId: item.childId, planItemId: item.id, status });

/** By name: how often, what has to be on screen, and the edit. */
const EDITS = {
  addChild: [2, 'account', addChild],
  renameAccount: [
    1,
    'account',
    ({ ledger, serial }, phone, { account }) => {
      const value = `Marta ${serial()}`;
      return ledger.write(
        'account displayName',
        { ownerId: account.id, value, replaces: account.displayName },
        () => phone.changes.updateAccount({ displayName: value }),
      );
    },
  ],
  saveClass: [
    2,
    'account',
    async ({ ledger, classIds, serial }, phone, { group }) => {
      const { id, name } = await phone.changes.saveClass({
        ...group,
        name: `Turma ${serial()}`,
        schoolYear: 'pre',
      });
      if (!group) classIds.push(id);
      await ledger.write(`${id} name`, { ownerId: id, value: name, replaces: group?.name }, saved);
    },
  ],
  deleteClass: [
    2,
    'group',
    ({ ledger }, phone, { group }) => ledger.delete(group.id, () => phone.changes.deleteClass(group.id)),
  ],
  editChild: [
    4,
    'record',
    ({ ledger, serial }, phone, { record: { child }, group }) => {
      const value = `Apelido ${serial()}`;
      return ledger.write(
        `${child.id} nickname`,
        { ownerId: child.id, value, replaces: child.nickname },
        () => phone.changes.saveChild({ ...child, nickname: value, classId: group?.id ?? null }),
      );
    },
  ],
  deleteChild: [
    1,
    'record',
    ({ ledger }, phone, { record: { child } }) =>
      ledger.delete(child.id, () => phone.changes.deleteChild(child.id)),
  ],
  startDiagnostic: [2, 'record', startDiagnostic],
  answerSome: [5, 'record', (world, phone, view) => answer(world, phone, view, 1 + world.dice.below(6))],
  finishDiagnostic: [4, 'record', (world, phone, view) => answer(world, phone, view, Infinity)],
  startActivity: [4, 'item', moveItem('inProgress')],
  skipActivity: [3, 'item', moveItem('skipped')],
  finishActivity: [
    10,
    'item',
    ({ dice, ledger }, phone, { item }) => {
      const result = {
        childId: item.childId,
        planItemId: item.id,
        status: 'done',
        mode: 'digital',
        score: dice.below(101),
      };
      return ledger.write(`${item.id} score`, { ownerId: item.childId, value: result.score }, () =>
        ledger.write(`${item.id} status`, { ownerId: item.childId, value: 'done' }, () =>
          phone.changes.updatePlanItem(result),
        ),
      );
    },
  ],
};

export async function makeAnEdit(world, phone) {
  const { dice, childIds, classIds } = world;
  const roster = await phone.reads.roster();
  // In order of creation: ids are random, and a seed has to give the same schedule again.
  const inOrder = (ids, rows) => ids.flatMap((id) => rows.filter((row) => row.id === id));
  const classes = inOrder(classIds, roster.classes);
  const children = inOrder(childIds, roster.children);
  // Both phones favour the first child and the first activities, so that they collide.
  const child = dice.chance(0.7) ? children[0] : dice.pick(children);
  const record = child && (await phone.reads.child(child.id));
  const item = dice.pick(record?.planItems.filter(isOpen).slice(0, 2) ?? []);
  const view = { account: await phone.reads.account(), classes, group: dice.pick(classes), record, item };

  const possible = Object.entries(EDITS).flatMap(([name, [weight, needs]]) =>
    view[needs] ? [[name, weight]] : [],
  );
  const name = child ? dice.weighted(Object.fromEntries(possible)) : 'addChild';
  world.log.push(`${phone.name} ${name} (child ${child?.id}, item ${item?.id})`);
  world.count(name);
  try {
    await EDITS[name][2](world, phone, view);
  } catch (error) {
    if (!phone.isKilled && !phone.isDiskFull) throw error;
  }
}
