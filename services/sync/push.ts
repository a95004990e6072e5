import type { RecordStore } from '@/services/records/store';
import type { Supabase } from '@/services/supabase/clients';
import type { QueuedChange } from '@/types/sync.types';

import { type Verdict, verdictOf } from './request';
import { type Outgoing, rowsOf } from './rows';

/** Small enough for a slow line's 15 seconds, and for a list of ids in a URL. */
const BATCH_SIZE = 100;

/** Asks for the written ids back, as a receipt. */
type Send<Row> = (rows: Row[]) => PromiseLike<Parameters<typeof verdictOf>[0]>;

/**
 * Sends changes, parents first, and notes the server's verdict on each by its key.
 * Throws at the first request that has to be repeated; the verdicts up to there stand.
 */
export async function push(
  client: Supabase,
  store: RecordStore,
  changes: QueuedChange[],
  verdicts: Map<string, Verdict>,
): Promise<void> {
  const rows = await rowsOf(changes, store);
  /** Rows that the server may lack for now. It refuses their children, through no fault of theirs. */
  const heldBack = new Set<string | null>();

  async function sendBatch<Row>(batch: Outgoing<Row>[], send: Send<Row>): Promise<void> {
    let verdict = verdictOf(await send(batch.map(({ row }) => row)));
    if (verdict !== 'accepted' && batch.every(({ parentId }) => heldBack.has(parentId))) {
      verdict = 'invalid';
    } else if (verdict !== 'accepted' && batch.length > 1) {
      // One bad row fails its whole batch, so halve it until that row is alone.
      const half = Math.ceil(batch.length / 2);
      await sendBatch(batch.slice(0, half), send);
      return sendBatch(batch.slice(half), send);
    }
    for (const { id, keys } of batch) {
      // A refused class is dropped, and its children go out next time with no class.
      if (verdict === 'invalid' || (verdict === 'refused' && rows.classes.rowOf(id))) heldBack.add(id);
      for (const key of keys) verdicts.set(key, verdict);
    }
  }

  async function sendAll<Row>(outbox: { list(): Outgoing<Row>[] }, send: Send<Row>): Promise<void> {
    const all = outbox.list();
    for (let start = 0; start < all.length; start += BATCH_SIZE) {
      await sendBatch(all.slice(start, start + BATCH_SIZE), send);
    }
  }

  const deleteFrom = (table: 'children' | 'class_groups') => async (ids: string[]) => {
    const deletion = await client.from(table).delete().in('id', ids).select('id');
    if (!deletion.data) return deletion;
    // A row that the server has not seen leaves no tombstone, yet a request that timed out may still bring it.
    const tombstones = ids.map((id) => ({ owner_id: store.accountId, id }));
    return client.from('tombstones').upsert(tombstones, { ignoreDuplicates: true }).select('id');
  };

  await sendAll(rows.deletedChildren, deleteFrom('children'));
  await sendAll(rows.deletedClasses, deleteFrom('class_groups'));
  await sendAll(rows.account, ([fields = {}]) =>
    client.from('accounts').update(fields).eq('id', store.accountId).select('id'),
  );
  await sendAll(rows.classes, (batch) => client.from('class_groups').upsert(batch).select('id'));
  await sendAll(rows.children, (batch) => client.from('children').upsert(batch).select('id'));
  await sendAll(rows.assessments, (batch) => client.from('assessments').upsert(batch).select('id'));
  await sendAll(rows.responses, (batch) =>
    client.from('responses').upsert(batch, { onConflict: 'assessment_id,item_id' }).select('id'),
  );
  await sendAll(rows.planItems, (batch) => client.from('plan_items').upsert(batch).select('id'));
}
