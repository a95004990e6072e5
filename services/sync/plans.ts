import { isOpen } from '@shared/rules/history';

import { byChild } from '@/services/records/overlay';
import type { RecordStore } from '@/services/records/store';
import type { Supabase } from '@/services/supabase/clients';
import type { ChildRecord } from '@/types/records.types';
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
  return [...byChild(changes.filter(outdatesPlan)).keys()];
}

/** The server gives this to an item that its plan does not hold. */
const UNPLANNED_PRIORITY = 0;

function cameTooLate(change: Change, { assessments, planItems }: ChildRecord): boolean {
  switch (change.kind) {
    case 'answer':
      return assessments.some(({ id, status }) => id === change.assessmentId && status === 'completed');
    case 'planItem':
      return planItems.some(({ id, priority }) => id === change.item.id && priority === UNPLANNED_PRIORITY);
    default:
      return false;
  }
}

/**
 * Children whose plan these changes turn out to have outdated, as the pull after them shows:
 * an answer to an assessment that was completed elsewhere, or the start of an item that had been replaced.
 */
export async function childrenOvertaken(changes: readonly Change[], store: RecordStore): Promise<string[]> {
  const childIds = [];
  for (const [childId, own] of byChild(changes)) {
    const record = await store.child(childId).catch(() => null);
    if (record && own.some((change) => cameTooLate(change, record))) childIds.push(childId);
  }
  return childIds;
}

/** The plan itself arrives with the next pull. */
export async function generatePlan(client: Supabase, childId: string): Promise<void> {
  const { data, error, response } = await client.functions.invoke('generate-plan', { body: { childId } });
  if (data?.items) return;
  const refusal: { code?: string } | null = await response?.json().catch(() => null);
  if (refusal?.code !== 'child_not_found') throw new RequestFailure({ status: response?.status ?? 0, error });
}
