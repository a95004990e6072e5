import type { TablesInsert, TablesUpdate } from '@shared/database.types';

import { firstUnanswered, overlayClasses, withoutDeletedClass } from '@/services/records/overlay';
import type { RecordStore } from '@/services/records/store';
import type { Assessment } from '@/types/records.types';
import type { QueuedChange } from '@/types/sync.types';

/** A row to send, standing for all the waiting changes to it. */
export interface Outgoing<Row> {
  id: string;
  parentId: string | null;
  row: Row;
  keys: string[];
}

class Outbox<Row> {
  private readonly byId = new Map<string, Outgoing<Row>>();

  rowOf(id: string): Row | undefined {
    return this.byId.get(id)?.row;
  }

  put(id: string, parentId: string | null, key: string | null, row: Row): void {
    const keys = this.byId.get(id)?.keys ?? [];
    this.byId.set(id, { id, parentId, row, keys: key ? [...keys, key] : keys });
  }

  list(): Outgoing<Row>[] {
    return [...this.byId.values()];
  }
}

function assessmentRow(assessment: Assessment, updated_at: string): TablesInsert<'assessments'> {
  return {
    id: assessment.id,
    child_id: assessment.childId,
    kind: assessment.kind,
    status: assessment.status,
    school_year: assessment.schoolYear,
    form: assessment.form,
    item_ids: assessment.itemIds,
    current_index: assessment.currentIndex,
    started_at: assessment.startedAt,
    completed_at: assessment.completedAt,
    updated_at,
  };
}

/** Folds changes, oldest first, into one row each: a batch may not name an id twice. */
export async function rowsOf(changes: QueuedChange[], store: RecordStore) {
  const { index, queue } = await store.contents();
  const classes = overlayClasses(index.classes, queue);
  const owner_id = store.accountId;
  const lastAnswers = new Map(
    changes.flatMap((one) => (one.kind === 'answer' ? [[one.assessmentId, one]] : [])),
  );
  const rows = {
    deletedChildren: new Outbox<string>(),
    deletedClasses: new Outbox<string>(),
    account: new Outbox<TablesUpdate<'accounts'>>(),
    classes: new Outbox<TablesInsert<'class_groups'>>(),
    children: new Outbox<TablesInsert<'children'>>(),
    assessments: new Outbox<TablesInsert<'assessments'>>(),
    responses: new Outbox<TablesInsert<'responses'>>(),
    planItems: new Outbox<TablesInsert<'plan_items'>>(),
  };

  for (const change of changes) {
    const { key } = change;
    const updated_at = new Date(change.stamp).toISOString();
    switch (change.kind) {
      case 'childDeleted':
        rows.deletedChildren.put(change.childId, null, key, change.childId);
        break;
      case 'classDeleted':
        rows.deletedClasses.put(change.classId, null, key, change.classId);
        break;
      case 'account': {
        const before = rows.account.rowOf(owner_id);
        const { displayName = before?.display_name, pinHash = before?.pin_hash } = change.fields;
        rows.account.put(owner_id, null, key, { display_name: displayName, pin_hash: pinHash, updated_at });
        break;
      }
      case 'class': {
        const { id, name, schoolYear } = change.group;
        rows.classes.put(id, null, key, { id, owner_id, name, school_year: schoolYear, updated_at });
        break;
      }
      case 'child': {
        // Before the first pull, a class that the device lacks may well exist.
        const child = index.cursor ? withoutDeletedClass(change.child, classes) : change.child;
        const { id, classId, nickname, schoolYear, avatarKey } = child;
        const fields = { class_id: classId, nickname, school_year: schoolYear, avatar_key: avatarKey };
        rows.children.put(id, classId, key, { id, owner_id, ...fields, updated_at });
        break;
      }
      case 'assessment': {
        const { assessment, childId } = change;
        const before = rows.assessments.rowOf(assessment.id);
        const row = before?.status === 'completed' ? before : assessmentRow(assessment, updated_at);
        rows.assessments.put(assessment.id, childId, key, row);
        break;
      }
      case 'answer': {
        const { assessmentId, childId, response } = change;
        rows.responses.put(`${assessmentId}/${response.itemId}`, assessmentId, key, {
          assessment_id: assessmentId,
          item_id: response.itemId,
          answer: response.answer,
          correct: response.correct,
          ms_taken: response.msTaken,
          updated_at,
        });
        if (lastAnswers.get(assessmentId) !== change) break;
        // Answering also moves the assessment on, and makes it the child's latest.
        const record = await store.child(childId).catch(() => null);
        const assessment = record?.assessments.find(({ id }) => id === assessmentId);
        if (!assessment) break;
        const moved = { ...assessment, currentIndex: firstUnanswered(assessment) };
        rows.assessments.put(assessmentId, childId, null, assessmentRow(moved, updated_at));
        break;
      }
      case 'planItem': {
        const { item, childId, msTaken } = change;
        const before = rows.planItems.rowOf(item.id);
        // Without its priority: the order is the server's.
        const row = {
          id: item.id,
          child_id: childId,
          activity_id: item.activityId,
          area_key: item.areaKey,
          reason: item.reason,
          status: item.status,
          mode: item.mode,
          score: item.score,
          completed_at: item.completedAt,
          ms_taken: msTaken,
          updated_at,
        };
        const wouldUndo = before?.status === 'done' && item.status !== 'done';
        rows.planItems.put(item.id, childId, key, wouldUndo ? before : row);
        break;
      }
    }
  }
  return rows;
}
