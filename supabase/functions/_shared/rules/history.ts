import type { AreaKey } from '../vocabulary.ts';
import type { AreaScore } from './levels.ts';

// The parts of a child's records that the rules read. The app's ChildRecord fits as it is.

export interface PastAssessment {
  id: string;
  status: 'inProgress' | 'completed' | 'abandoned';
  completedAt: string | null;
  results: readonly AreaScore[];
}

export interface PastItem {
  id: string;
  activityId: string;
  areaKey: AreaKey;
  status: 'recommended' | 'inProgress' | 'done' | 'skipped';
  score: number | null;
  completedAt: string | null;
}

export interface History {
  assessments: readonly PastAssessment[];
  planItems: readonly PastItem[];
}

type Dated<Entry> = Entry & { completedAt: string };

/** The entries that have ended. Ids break ties, so the order in which they were read never matters. */
export function oldestFirst<Entry extends { id: string; completedAt: string | null }>(
  entries: readonly Entry[],
): Dated<Entry>[] {
  return entries
    .filter((entry): entry is Dated<Entry> => entry.completedAt !== null)
    .map((entry) => ({ entry, time: Date.parse(entry.completedAt) }))
    .sort((a, b) => a.time - b.time || (a.entry.id < b.entry.id ? -1 : 1))
    .map(({ entry }) => entry);
}

/** Oldest first. One whose answers are still on their way has no results, and does not count yet. */
export function completedAssessments<Assessment extends PastAssessment>(
  assessments: readonly Assessment[],
): Dated<Assessment>[] {
  return oldestFirst(
    assessments.filter(({ status, results }) => status === 'completed' && results.length > 0),
  );
}

export function isOpen({ status }: Pick<PastItem, 'status'>): boolean {
  return status === 'recommended' || status === 'inProgress';
}
