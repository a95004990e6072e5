import { queuePlanRequest } from '@/services/records/changes';
import { changesOf } from '@/services/records/overlay';
import type { RecordStore } from '@/services/records/store';
import type { Supabase } from '@/services/supabase/clients';
import type { ChildRecord } from '@/types/records.types';
import type { QueuedChange } from '@/types/sync.types';

import { childrenAwaitingPlan, childrenOvertaken, generatePlan } from './plans';
import { childrenBeingDeleted, pull } from './pull';
import { push } from './push';
import { isUnreachable, type Verdict } from './request';

export interface RoundEvents {
  onPulled: (histories: ChildRecord[]) => void;
  onRejected: (verdict: 'refused' | 'invalid') => void;
}

/**
 * A round of sync: push, ask for plans, pull, and only then take the sent changes off the queue,
 * so that they never vanish from the screen in between. Every step is safe to repeat.
 */
export function createRounds(store: RecordStore, { onPulled, onRejected }: RoundEvents) {
  // By queue key, and in memory only: after a restart a change is simply sent again.
  const verdicts = new Map<string, Verdict>();
  const planned = new Set<string>();
  const announced = new Set<string>();

  const judged = (verdict: Verdict) => (change: QueuedChange) => verdicts.get(change.key) === verdict;
  const isFinished = (change: QueuedChange) =>
    change.kind === 'planRequest'
      ? planned.has(change.key)
      : judged('accepted')(change) || judged('refused')(change);
  const isUnplanned = (change: QueuedChange) =>
    !planned.has(change.key) && (change.kind === 'planRequest' || judged('accepted')(change));

  async function send(client: Supabase, queue: QueuedChange[]): Promise<void> {
    await push(
      client,
      store,
      queue.filter((change) => !isFinished(change)),
      verdicts,
    );

    let failure: unknown;
    const unplanned = queue.filter(isUnplanned);
    for (const childId of childrenAwaitingPlan(unplanned)) {
      try {
        await generatePlan(client, childId);
        for (const { key } of changesOf(childId, unplanned)) planned.add(key);
      } catch (error) {
        failure = error;
        if (isUnreachable(error)) break;
      }
    }
    if (failure) throw failure;
  }

  async function settle(): Promise<void> {
    const { queue } = await store.contents();
    await store.dequeue((change) => change.kind === 'planRequest' && isFinished(change));
    const unplanned = queue.filter(isUnplanned);
    const owedPlans = [...childrenAwaitingPlan(unplanned), ...(await childrenOvertaken(unplanned, store))];
    for (const childId of owedPlans) await queuePlanRequest(store, childId);
    await store.dequeue(isFinished);

    const refused = queue.filter(judged('refused'));
    if (refused.length > 0) onRejected('refused');
    // The child is still on the server, and has to come back to this device.
    if (childrenBeingDeleted(refused).length > 0) store.isDamaged = true;

    const invalid = queue.filter(judged('invalid'));
    if (invalid.some(({ key }) => !announced.has(key))) onRejected('invalid');
    for (const { key } of invalid) announced.add(key);
    for (const { key } of queue.filter(isFinished)) {
      for (const memory of [verdicts, planned, announced]) memory.delete(key);
    }
  }

  return {
    isSetAside: judged('invalid'),

    async run(client: Supabase): Promise<void> {
      const beingDeleted = childrenBeingDeleted((await store.contents()).queue);
      if (beingDeleted.length > 0)
        await store.write(() => store.forgetChildren(beingDeleted)).catch(() => undefined);

      const { index, queue } = await store.contents();
      // A failure to send waits until after the pull, which may explain it: a deleted child, a blocked account.
      const [sending] = await Promise.allSettled([send(client, queue)]);
      // The rest of an earlier pull would not hold what was just sent.
      if (index.unfinishedPull) await pull(client, store, onPulled);
      await pull(client, store, onPulled);
      if (queue.length > 0) await store.write(settle);
      // Wrapped, so that a time-out is not taken for being offline: the pull has just worked.
      if (sending.status === 'rejected')
        throw new Error('Some changes were not sent', { cause: sending.reason });
    },
  };
}
