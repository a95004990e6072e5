import { Client } from 'pg';

import { createAdult, stack } from '../support/backend';
import { phoneWith, publishedItemIds, signInPhone } from '../support/connectedPhone';
import { playSchedule } from './schedule';

const ACCOUNTS_AT_ONCE = 3;

/** Plays the seeds from `first` to `last`. Returns those that failed, and how often each event happened. */
export async function runSchedules(first, last, onPlayed = (_outcome) => {}) {
  const itemIds = await publishedItemIds('pre');
  const failures = [];
  const counts = {};
  const count = (event) => (counts[event] = (counts[event] ?? 0) + 1);
  let next = first;

  // Auth limits sign-ins, so an account is emptied and used again.
  async function playOnOneAccount() {
    const adult = await createAdult({ role: 'teacher' });
    let phones = [await signInPhone(adult), await signInPhone(adult)];
    const database = new Client(stack.dbUrl);
    await database.connect();
    try {
      while (next <= last) {
        const outcome = await playSchedule({ seed: next++, phones, database, itemIds, count });
        if (outcome.problems.length > 0) failures.push(outcome);
        onPlayed(outcome);
        for (const table of ['children', 'class_groups', 'tombstones']) {
          await database.query(`delete from ${table} where owner_id = $1`, [adult.id]);
        }
        phones = await Promise.all(phones.map(({ session }) => phoneWith(session)));
      }
    } finally {
      await database.end();
    }
  }

  await Promise.all(Array.from({ length: ACCOUNTS_AT_ONCE }, playOnOneAccount));
  return { failures, counts };
}
