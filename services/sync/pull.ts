import { summarize } from '@/services/records/present';
import type { RecordStore } from '@/services/records/store';
import type { Supabase } from '@/services/supabase/clients';
import type { ChildRecord } from '@/types/records.types';
import type { Change, PullPage, ServerIndex } from '@/types/sync.types';

import { RequestFailure } from './request';

/** The snapshot of an empty database: everything is newer. */
const BEGINNING = '1:1:';

export class AccountBlocked extends Error {
  override name = 'AccountBlocked';
}

export function childrenBeingDeleted(changes: readonly Change[]): string[] {
  return changes.flatMap((change) => (change.kind === 'childDeleted' ? [change.childId] : []));
}

async function fetchPage(client: Supabase, accountId: string, index: ServerIndex): Promise<PullPage> {
  const position = { since: index.cursor ?? BEGINNING, after_child: index.unfinishedPull?.after };
  const reply = await client.rpc('pull_changes', position, { get: true }).retry(false);
  const page = reply.data as PullPage | { blocked: true } | null;
  if (page?.blocked) throw new AccountBlocked();
  // Whatever else answered, such as a Wi-Fi sign-in page, did not say that the account is empty.
  if (page?.account?.id !== accountId) throw new RequestFailure(reply);
  return page;
}

function merge<Row extends { id: string }>(known: Row[], changed: Row[], goneIds: Set<string>): Row[] {
  const byId = new Map([...known, ...changed].map((row) => [row.id, row]));
  return [...byId.values()].filter(({ id }) => !goneIds.has(id));
}

/** The cursor is written last, so a page that was cut short is fetched again. */
async function savePage(store: RecordStore, page: PullPage, receivedAt: number): Promise<void> {
  await store.forgetChildren(page.deletedIds);
  await store.dequeue((change) => change.kind === 'class' && page.deletedIds.includes(change.group.id));
  const { index, queue } = await store.contents();
  const goneIds = new Set([...page.deletedIds, ...childrenBeingDeleted(queue)]);
  const histories = page.children.filter(({ child }) => !goneIds.has(child.id));
  for (const history of histories) await store.saveHistory(history);

  const summaries = histories.map((history) => summarize(history, new Date(page.serverTime)));
  // The first page's cursor: a child on that page may change while the later ones are fetched.
  const { cursor } = index.unfinishedPull ?? page;
  await store.saveIndex({
    account: page.account,
    classes: merge(index.classes, page.classes, goneIds),
    children: merge(index.children, summaries, goneIds),
    serverTime: page.serverTime,
    clockOffset: page.serverTime - receivedAt,
    ...(page.moreAfter
      ? { unfinishedPull: { after: page.moreAfter, cursor } }
      : { cursor, unfinishedPull: null }),
  });
}

/** Brings the server's copy up to the moment of this pull's first page. It never touches a waiting edit. */
export async function pull(
  client: Supabase,
  store: RecordStore,
  onPulled: (histories: ChildRecord[]) => void,
): Promise<void> {
  if (store.isDamaged) {
    await store.write(() => store.saveIndex({ cursor: BEGINNING, unfinishedPull: null }));
    store.isDamaged = false;
  }
  for (;;) {
    const { index } = await store.contents();
    const page = await fetchPage(client, store.accountId, index);
    const receivedAt = store.device.now();
    await store.write(() => savePage(store, page, receivedAt));
    onPulled(page.children);
    if (!page.moreAfter) return;
  }
}
