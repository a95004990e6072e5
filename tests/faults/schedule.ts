import { isOpen } from '@shared/rules/history';

import { goodLine } from '../support/connectedPhone';
import { textOn } from '../support/disk';
import { createDice } from './dice';
import { makeAnEdit } from './edits';
import { differences, factsOnPhone, readServer } from './facts';
import { faultyLine } from './faultyLine';
import { Ledger } from './ledger';

const STEPS = 30;
const DAY = 24 * 60 * 60 * 1000;

const deliverLate = ({ dice, lateRequests }) =>
  lateRequests.splice(dice.below(lateRequests.length), 1)[0]?.();

async function sync(world, phone) {
  if (phone.state.isSyncing || phone.isKilled) return;
  world.log.push(`${phone.name} syncs`);
  await phone.engine.sync();
  world.log.push(`${phone.name} synced: ${phone.state.problem ?? 'ok'}`);
}

const WEIGHTS = {
  edit: 16,
  sync: 12,
  kill: 2,
  restart: 1,
  expireToken: 1,
  lateRequest: 2,
  fullDisk: 1,
  moveClock: 1,
};
const EVENTS = {
  edit: makeAnEdit,
  sync,
  kill: ({ dice }, phone) => (phone.writesLeft = dice.below(dice.pick([3, 8, 50]))),
  restart: (_world, phone) => phone.start(),
  expireToken: ({ dice }, phone) => phone.expireToken({ unnoticed: dice.chance(0.5) }),
  lateRequest: deliverLate,
  async fullDisk(world, phone) {
    phone.isDiskFull = true;
    await world.dice.pick([sync, makeAnEdit])(world, phone);
    phone.isDiskFull = false;
  },
  moveClock({ dice, ledger }, phone) {
    ledger.clocksMoved = true;
    phone.clockError = dice.pick([-DAY, 0, DAY]);
  },
};

/** Not even for a moment: what left a phone's list was deleted, and does not show there again. */
async function watchList({ ledger, problems }, phone) {
  const { children, classes } = await phone.reads.roster();
  const shown = new Set([...children, ...classes].map(({ id }) => id));
  for (const [id, wasShown] of phone.listed) {
    if (!wasShown && shown.has(id)) problems.push(`${phone.name} shows ${id} again`);
    if (wasShown && !shown.has(id) && !ledger.deletions.has(id)) problems.push(`${phone.name} lost ${id}`);
    phone.listed.set(id, false);
  }
  for (const id of shown) phone.listed.set(id, true);
}

async function recover(world) {
  for (const phone of world.phones) Object.assign(phone, { line: goodLine, writesLeft: Infinity });
  const isBusy = ({ state }) => state.problem || state.waiting > 0 || state.childrenAwaitingPlan.length > 0;
  const syncAll = async (phones) => {
    for (const phone of phones) await sync(world, phone);
  };
  const drain = async () => {
    for (let round = 0; round < 4; round++) await syncAll(world.phones.filter(isBusy));
  };
  await drain();
  // The worst moment for a request that timed out long ago: when no phone has anything left to send.
  while (world.lateRequests.length > 0) await deliverLate(world);
  await syncAll(world.phones);
  if (!world.phones.some(isBusy)) return;
  await drain();
  await syncAll(world.phones);
  for (const phone of world.phones.filter(isBusy))
    world.problems.push(`${phone.name} is stuck: ${JSON.stringify(phone.state)}`);
}

function brokenRules({ child, assessments, planItems }) {
  const problems = [];
  for (const { id, status, results, responses } of assessments) {
    if (status === 'completed' && results.length !== 5) problems.push(`${id} has ${results.length} results`);
    for (const { areaKey, percentCorrect } of results) {
      const right = responses.filter(({ itemId, correct }) => correct && itemId.includes(areaKey)).length;
      if (percentCorrect !== right * 12.5)
        problems.push(`${id} ${areaKey} has ${right} right and ${percentCorrect}%`);
    }
  }
  const recommended = planItems.filter(({ status }) => status === 'recommended');
  if (recommended.length > 0 && planItems.filter(isOpen).length > 12)
    problems.push(`${child.id} has over 12 open items`);
  for (const item of recommended) {
    if (planItems.some((other) => other !== item && other.activityId === item.activityId))
      problems.push(`${item.id} repeats an activity`);
  }
  return problems;
}

/** Plays one seed on two open phones of an empty account. Returns what went wrong, and the steps that led there. */
export async function playSchedule({ seed, phones, database, itemIds, count }) {
  const dice = createDice(`faults-${seed}`);
  let serial = 0;
  const ledger = new Ledger();
  const [log, problems] = [[], []];
  const world = {
    dice,
    phones,
    itemIds,
    count,
    ledger,
    log,
    problems,
    serial: () => ++serial,
    childIds: [],
    classIds: [],
    lateRequests: [],
  };
  function meanwhile() {
    count('duringRequest');
    return dice.pick([makeAnEdit, makeAnEdit, sync])(world, dice.pick(phones));
  }

  for (const [index, phone] of phones.entries()) {
    Object.assign(phone, { name: 'AB'[index], listed: new Map(), clockError: dice.pick([-DAY, 0, 0, DAY]) });
    log.push(`${phone.name} has a clock ${phone.clockError / DAY} days ahead`);
    // Until its first pull a phone cannot know that its clock is wrong.
    if (dice.chance(0.9)) await phone.sync();
    else ledger.clocksMoved = true;
  }
  await makeAnEdit(world, phones[0]);
  if (dice.chance(0.7)) for (const phone of phones) await phone.sync();
  for (const phone of phones) phone.line = faultyLine(world, dice.pick([0.1, 0.2, 0.4]), meanwhile);

  for (let step = 0; step < STEPS; step++) {
    const [event, actor] = [dice.weighted(WEIGHTS), dice.pick(phones)];
    log.push(`${step}. ${actor.name} ${event}`);
    count(event);
    await EVENTS[event](world, actor);
    for (const phone of phones) {
      if (phone.isKilled) {
        log.push(`${phone.name} was killed`);
        await phone.start();
      }
      await watchList(world, phone);
    }
  }
  log.push('The faults end');
  await recover(world);

  const server = await readServer(database, phones[0].accountId);
  problems.push(...ledger.brokenPromises(server.facts), ...server.records.flatMap(brokenRules));
  for (const phone of phones) {
    const traces = ledger.deletedIds().filter((id) => textOn(phone.disk).includes(id));
    const found = [
      ...differences(await factsOnPhone(phone), server.facts),
      ...traces.map((id) => `still stores ${id}`),
      ...phone.messages.map((message) => `was told "${message}"`),
    ];
    problems.push(...found.map((problem) => `${phone.name}: ${problem}`));
  }
  return { seed, problems, log };
}
