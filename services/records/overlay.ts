import type { Account, AssessmentRecord, Child, ChildRecord, ClassGroup } from '@/types/records.types';
import type { Change } from '@/types/sync.types';

// What the adult sees is the server's copy with the waiting changes laid over it.

export function changesOf<One extends Change>(childId: string, changes: readonly One[]): One[] {
  return changes.filter((change) => 'childId' in change && change.childId === childId);
}

export function byChild<One extends Change>(changes: readonly One[]): Map<string, One[]> {
  const groups = new Map<string, One[]>();
  for (const change of changes) {
    if (!('childId' in change)) continue;
    if (!groups.has(change.childId)) groups.set(change.childId, []);
    groups.get(change.childId)?.push(change);
  }
  return groups;
}

/** `list` with `entry` in place of `old`, or at the end. */
function replace<Entry>(list: Entry[], old: Entry | undefined, entry: Entry): Entry[] {
  return old ? list.map((one) => (one === old ? entry : one)) : [...list, entry];
}

export function overlayAccount(account: Account, changes: readonly Change[]): Account {
  return changes.reduce(
    (sum, change) => (change.kind === 'account' ? { ...sum, ...change.fields } : sum),
    account,
  );
}

export function overlayClasses(classes: ClassGroup[], changes: readonly Change[]): ClassGroup[] {
  const byId = new Map(classes.map((group) => [group.id, group]));
  for (const change of changes) if (change.kind === 'class') byId.set(change.group.id, change.group);
  for (const change of changes) if (change.kind === 'classDeleted') byId.delete(change.classId);
  return [...byId.values()];
}

/** Deleting a class keeps its children, with no class. */
export function withoutDeletedClass<One extends Child>(child: One, classes: ClassGroup[]): One {
  return !child.classId || classes.some(({ id }) => id === child.classId)
    ? child
    : { ...child, classId: null };
}

export function firstUnanswered({ itemIds, responses }: AssessmentRecord): number {
  const answered = new Set(responses.map(({ itemId }) => itemId));
  const index = itemIds.findIndex((itemId) => !answered.has(itemId));
  return index < 0 ? itemIds.length : index;
}

function applyChange(record: ChildRecord | null, change: Change): ChildRecord | null {
  if (change.kind === 'child') return { assessments: [], planItems: [], ...record, child: change.child };
  if (!record) return null;
  const { assessments, planItems } = record;

  switch (change.kind) {
    case 'assessment': {
      const old = assessments.find(({ id }) => id === change.assessment.id);
      if (old?.status === 'completed') return record;
      const changed = { responses: [], results: [], ...old, ...change.assessment };
      return { ...record, assessments: replace(assessments, old, changed) };
    }
    case 'answer': {
      const old = assessments.find(({ id }) => id === change.assessmentId);
      if (!old) return record;
      const earlier = old.responses.find(({ itemId }) => itemId === change.response.itemId);
      const changed = { ...old, responses: replace(old.responses, earlier, change.response), results: [] };
      return { ...record, assessments: replace(assessments, old, changed) };
    }
    case 'planItem': {
      const old = planItems.find(({ id }) => id === change.item.id);
      if (old?.status === 'done' && change.item.status !== 'done') return record;
      const changed = { ...change.item, priority: (old ?? change.item).priority };
      return { ...record, planItems: replace(planItems, old, changed) };
    }
    default:
      return record;
  }
}

/** Takes the changes of that child alone. */
export function overlayChild(history: ChildRecord | null, changes: readonly Change[]): ChildRecord | null {
  return changes.some(({ kind }) => kind === 'childDeleted') ? null : changes.reduce(applyChange, history);
}
