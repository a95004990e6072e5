import { isOpen } from '@shared/rules/history';

import type { RecordStore } from '@/services/records/store';
import type { Supabase } from '@/services/supabase/clients';
import type { Change } from '@/types/sync.types';

import { RequestFailure } from './request';

function outdatesPlan(change: Change): boolean {
  switch (change.kind) {
    case 'child':
      return change.yearChanged;
    case 'assessment':
      return change.assessment.status === 'completed';
    case 'planItem':
      return !isOpen(change.item);
    default:
      return change.kind === 'planRequest';
  }
}

export function childrenAwaitingPlan(changes: readonly Change[]): string[] {
  return [...new Set(changes.flatMap((one) => ('childId' in one && outdatesPlan(one) ? [one.childId] : [])))];
}

/** Children with an answer that reached an assessment after another device had completed it. */
export async function childrenAwaitingRecount(
  changes: readonly Change[],
  store: RecordStore,
): Promise<string[]> {
  const answered = new Map(
    changes.flatMap((one) => (one.kind === 'answer' ? [[one.assessmentId, one.childId]] : [])),
  );
  const childIds = [];
  for (const [assessmentId, childId] of answered) {
    const record = await store.child(childId).catch(() => null);
    const assessment = record?.assessments.find(({ id }) => id === assessmentId);
    if (assessment?.status === 'completed') childIds.push(childId);
  }
  return childIds;
}

/** The plan itself arrives with the next pull. */
export async function generatePlan(client: Supabase, childId: string): Promise<void> {
  const { error, response } = await client.functions.invoke('generate-plan', { body: { childId } });
  if (!error) return;
  const refusal: { code?: string } | null = await response?.json().catch(() => null);
  if (refusal?.code !== 'child_not_found') throw new RequestFailure({ status: response?.status ?? 0, error });
}
