import { shallow } from 'zustand/vanilla/shallow';

import type { Account, ChildRecord, ChildSummary, Roster } from '@/types/records.types';

import { byChild, overlayAccount, overlayClasses, withoutDeletedClass } from './overlay';
import { presentRecord, summarize, withoutExpired } from './present';
import type { RecordStore } from './store';

/** `signedIn` stands in for the account until the first pull. */
export function createReads(store: RecordStore, signedIn: Omit<Account, 'pinHash'>) {
  // A class that was assessed offline would otherwise have all its histories read for each list.
  const remembered = new Map<string, { sources: unknown[]; summary: ChildSummary | null }>();

  async function summaryWith(childId: string, sources: unknown[], today: Date): Promise<ChildSummary | null> {
    const known = remembered.get(childId);
    if (known && shallow(known.sources, sources)) return known.summary;
    const record = await store.child(childId);
    const summary = record && summarize(record, today);
    remembered.set(childId, { sources, summary });
    return summary;
  }

  return {
    async account(): Promise<Account> {
      const { index, queue } = await store.contents();
      return overlayAccount(index.account ?? { ...signedIn, pinHash: null }, queue);
    },

    /** Reads the history of a child only if a change to it is waiting. */
    async roster(): Promise<Roster> {
      const { index, queue } = await store.contents();
      const today = await store.today();
      const summaries = new Map(index.children.map((child) => [child.id, child]));
      // One unreadable history leaves that child's stored summary, and the others as they are.
      await Promise.allSettled(
        [...byChild(queue)].map(async ([childId, changes]) => {
          const summary = await summaryWith(childId, [summaries.get(childId), ...changes], today);
          if (summary) summaries.set(childId, summary);
          else summaries.delete(childId);
        }),
      );
      const classes = overlayClasses(index.classes, queue);
      const children = [...summaries.values()].map((child) =>
        withoutDeletedClass(withoutExpired(child, today), classes),
      );
      return { children, classes };
    },

    async child(childId: string): Promise<ChildRecord | null> {
      const record = await store.child(childId);
      if (!record) return null;
      const { index, queue } = await store.contents();
      const child = withoutDeletedClass(record.child, overlayClasses(index.classes, queue));
      return presentRecord({ ...record, child }, await store.today());
    },
  };
}
