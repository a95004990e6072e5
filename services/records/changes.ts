import { assessmentDeadline, isAssessmentExpired } from '@shared/rules/dayLimits';
import { isOpen } from '@shared/rules/history';

import type {
  Assessment,
  AssessmentRecord,
  Child,
  ClassGroup,
  ItemResponse,
  PlanItem,
} from '@/types/records.types';
import type { AccountFields } from '@/types/sync.types';

import { RecordsError } from './errors';
import { firstUnanswered, overlayClasses } from './overlay';
import type { RecordStore } from './store';

/** Without an id, a new one. */
type Draft<Saved> = Omit<Saved, 'id'> & { id?: string };

type AssessmentStart = Pick<Assessment, 'childId' | 'schoolYear' | 'form' | 'itemIds'>;

interface AssessmentRef {
  childId: string;
  assessmentId: string;
}

interface PlanItemUpdate
  extends Pick<PlanItem, 'childId' | 'status'>, Partial<Pick<PlanItem, 'mode' | 'score'>> {
  planItemId: string;
  msTaken?: number;
}

const LARGEST_INTEGER_COLUMN = 2 ** 31 - 1;

/** A clock that jumps must not make the database refuse an answer. */
const wholeMs = (ms: number) => Math.min(Math.max(Math.round(ms) || 0, 0), LARGEST_INTEGER_COLUMN);

function existing<Value>(value: Value | null | undefined): Value {
  if (!value) throw new RecordsError('gone');
  return value;
}

/** All that an adult or a child can change. Each resolves once the change is on the device. */
export function createChanges(store: RecordStore, onSaved: (urgency: 'now' | 'later') => void) {
  function command<Input, Result>(task: (input: Input) => Promise<Result>, urgency: 'now' | 'later' = 'now') {
    return async (input: Input) => {
      const result = await store.write(() => task(input));
      onSaved(urgency);
      return result;
    };
  }

  async function findAssessment({ childId, assessmentId }: AssessmentRef) {
    return existing((await store.child(childId))?.assessments.find(({ id }) => id === assessmentId));
  }

  function endAssessment(record: AssessmentRecord, ending: Pick<Assessment, 'status' | 'completedAt'>) {
    const { responses, results, ...fields } = record;
    const assessment = { ...fields, ...ending, currentIndex: firstUnanswered(record) };
    return store.enqueue({ kind: 'assessment', childId: record.childId, assessment });
  }

  return {
    updateAccount: command(({ displayName, pinHash }: AccountFields) => {
      const fields = {
        ...(displayName !== undefined && { displayName: displayName.trim() }),
        ...(pinHash !== undefined && { pinHash }),
      };
      return store.enqueue({ kind: 'account', fields });
    }),

    saveClass: command(async ({ id, name, schoolYear }: Draft<ClassGroup>): Promise<ClassGroup> => {
      const { index, queue } = await store.contents();
      if (id) existing(overlayClasses(index.classes, queue).find((group) => group.id === id));
      const group = { id: id ?? store.device.newId(), name: name.trim(), schoolYear };
      await store.enqueue({ kind: 'class', group });
      return group;
    }),

    deleteClass: command((classId: string) => store.enqueue({ kind: 'classDeleted', classId })),

    saveChild: command(
      async ({ id, classId, nickname, schoolYear, avatarKey }: Draft<Child>): Promise<Child> => {
        const before = id ? existing(await store.child(id)).child : null;
        const child = {
          id: id ?? store.device.newId(),
          classId,
          nickname: nickname.trim(),
          schoolYear,
          avatarKey,
        };
        const yearChanged = !!before && before.schoolYear !== schoolYear;
        await store.enqueue({ kind: 'child', childId: child.id, child, yearChanged });
        return child;
      },
    ),

    deleteChild: command(async (childId: string) => {
      await store.enqueue({ kind: 'childDeleted', childId });
      // The deletion already holds, and each sync finishes a clean-up that was cut short.
      await store.forgetChildren([childId]).catch(() => undefined);
    }),

    /** Abandons the child's open assessment, if there is one. */
    startAssessment: command(async ({ childId, schoolYear, form, itemIds }: AssessmentStart) => {
      const { assessments } = existing(await store.child(childId));
      const assessment: Assessment = {
        id: store.device.newId(),
        childId,
        kind: assessments.some(({ status }) => status === 'completed') ? 'reassessment' : 'initial',
        status: 'inProgress',
        schoolYear,
        form,
        itemIds,
        currentIndex: 0,
        // After all earlier work, even if the clock was set back since.
        startedAt: new Date(Math.max((await store.today()).getTime(), await store.nextStamp())).toISOString(),
        completedAt: null,
      };
      await store.enqueue({ kind: 'assessment', childId, assessment });
      for (const open of assessments.filter(({ status }) => status === 'inProgress')) {
        await endAssessment(open, { status: 'abandoned', completedAt: null });
      }
      return assessment;
    }),

    recordAnswer: command(
      async ({ childId, assessmentId, response }: AssessmentRef & { response: ItemResponse }) => {
        await findAssessment({ childId, assessmentId });
        const timed = { ...response, msTaken: wholeMs(response.msTaken) };
        await store.enqueue({ kind: 'answer', childId, assessmentId, response: timed });
      },
      'later',
    ),

    completeAssessment: command(async (ref: AssessmentRef) => {
      const assessment = await findAssessment(ref);
      if (assessment.status === 'completed') return;
      if (firstUnanswered(assessment) < assessment.itemIds.length) throw new RecordsError('unanswered');
      if (isAssessmentExpired(assessment.startedAt, await store.today())) throw new RecordsError('expired');
      // A clock that was once far ahead leaves the stamps there, and the server would take this for late.
      const lastMoment = assessmentDeadline(assessment.startedAt).getTime();
      const completedAt = new Date(Math.min(await store.nextStamp(), lastMoment)).toISOString();
      await endAssessment(assessment, { status: 'completed', completedAt });
    }),

    updatePlanItem: command(async ({ childId, planItemId, status, mode, score, msTaken }: PlanItemUpdate) => {
      const old = existing((await store.child(childId))?.planItems.find(({ id }) => id === planItemId));
      if (old.status === 'done' && status !== 'done') return;
      const completedAt = isOpen({ status }) ? null : new Date(await store.nextStamp()).toISOString();
      await store.enqueue({
        kind: 'planItem',
        childId,
        item: { ...old, status, mode: mode ?? old.mode, score: score ?? old.score, completedAt },
        msTaken: msTaken === undefined ? null : wholeMs(msTaken),
      });
    }),

    requestPlan: command((childId: string) => queuePlanRequest(store, childId)),
  };
}

export async function queuePlanRequest(store: RecordStore, childId: string): Promise<void> {
  const { queue } = await store.contents();
  if (queue.some((change) => change.kind === 'planRequest' && change.childId === childId)) return;
  await store.enqueue({ kind: 'planRequest', childId });
}
