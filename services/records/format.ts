import type { AssessmentRecord, Child, ChildRecord, ItemResponse, PlanItem } from '@/types/records.types';

import { RecordsError } from './errors';

// How records are laid out on the device. Phones keep this data across updates: a change to it,
// or to a type that is stored, needs a new version that still reads tests/fixtures/device-v1.json.

const VERSION = 1;

export function keysOf(accountId: string) {
  const account = `lj:${accountId}:`;
  const records = `${account}records:`;
  return {
    account,
    records,
    index: `${records}index`,
    queue: `${records}queue:`,
    history: (childId: string) => `${records}child:${childId}`,
  };
}

export function encode(value: unknown): string {
  return JSON.stringify({ version: VERSION, value });
}

/** Null for a missing or damaged value. Throws on one that a newer app wrote, so nothing overwrites it. */
export function decode<Value>(text: string | null): Value | null {
  let stored: { version: number; value: Value } | null;
  try {
    stored = JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
  if (stored && stored.version > VERSION) throw new RecordsError('newerData');
  return stored?.value ?? null;
}

// Responses and plan items are most of a history, and take half the room without their field names.
const packResponse = (response: ItemResponse) =>
  [response.itemId, response.answer, response.correct, response.msTaken] as const;

const packPlanItem = ({
  id,
  activityId,
  areaKey,
  priority,
  reason,
  status,
  mode,
  score,
  completedAt,
}: PlanItem) => [id, activityId, areaKey, priority, reason, status, mode, score, completedAt] as const;

interface PackedHistory {
  child: Child;
  assessments: (Omit<AssessmentRecord, 'responses'> & { responses: ReturnType<typeof packResponse>[] })[];
  planItems: ReturnType<typeof packPlanItem>[];
}

export function encodeHistory({ child, assessments, planItems }: ChildRecord): string {
  return encode({
    child,
    assessments: assessments.map((one) => ({ ...one, responses: one.responses.map(packResponse) })),
    planItems: planItems.map(packPlanItem),
  } satisfies PackedHistory);
}

export function decodeHistory(text: string | null): ChildRecord | null {
  const packed = decode<PackedHistory>(text);
  if (!packed) return null;
  return {
    child: packed.child,
    assessments: packed.assessments.map((one) => ({
      ...one,
      responses: one.responses.map(([itemId, answer, correct, msTaken]) => ({
        itemId,
        answer,
        correct,
        msTaken,
      })),
    })),
    planItems: packed.planItems.map(
      ([id, activityId, areaKey, priority, reason, status, mode, score, completedAt]) => {
        const childId = packed.child.id;
        return { id, childId, activityId, areaKey, priority, reason, status, mode, score, completedAt };
      },
    ),
  };
}
