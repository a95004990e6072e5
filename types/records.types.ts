import type { AreaKey, Level, PlanReason, SchoolYear } from '@shared/vocabulary';

import type { Answer, Form } from './question.types';

// An adult's records as the screens see them. Times are ISO 8601 strings.

export type Role = 'parent' | 'teacher';

export interface Account {
  /** Also the Auth user's id. */
  id: string;
  role: Role;
  displayName: string;
  pinHash: string | null;
}

export interface ClassGroup {
  id: string;
  name: string;
  schoolYear: SchoolYear;
}

export interface Child {
  id: string;
  classId: string | null;
  nickname: string;
  schoolYear: SchoolYear;
  avatarKey: string;
}

export interface Assessment {
  /** Also the seed that shuffles its options. */
  id: string;
  childId: string;
  kind: 'initial' | 'reassessment';
  status: 'inProgress' | 'completed' | 'abandoned';
  /** The year, form and scored items are frozen at the start. */
  schoolYear: SchoolYear;
  form: Form;
  itemIds: string[];
  /** The index in `itemIds` of the next item to answer. */
  currentIndex: number;
  startedAt: string;
  completedAt: string | null;
}

export interface ItemResponse {
  itemId: string;
  answer: Answer;
  correct: boolean;
  msTaken: number;
}

export interface AreaResult {
  areaKey: AreaKey;
  percentCorrect: number;
  level: Level;
}

export interface AssessmentRecord extends Assessment {
  responses: ItemResponse[];
  /** In prerequisite order; empty until the assessment is completed. */
  results: AreaResult[];
}

export interface PlanItem {
  id: string;
  childId: string;
  activityId: string;
  areaKey: AreaKey;
  priority: number;
  reason: PlanReason;
  status: 'recommended' | 'inProgress' | 'done' | 'skipped';
  mode: 'digital' | 'printed' | null;
  score: number | null;
  /** When it was done or skipped. */
  completedAt: string | null;
}

/** All that is known about one child. Assessments come oldest first. */
export interface ChildRecord {
  child: Child;
  assessments: AssessmentRecord[];
  planItems: PlanItem[];
}

/** What lists need about a child, without reading the child's history. */
export interface ChildSummary extends Child {
  openAssessment: { startedAt: string; answered: number; total: number } | null;
  lastAssessment: { completedAt: string; levels: Partial<Record<AreaKey, Level>> } | null;
  lastActivityAt: string | null;
  nextActivityId: string | null;
}

export interface Roster {
  children: ChildSummary[];
  classes: ClassGroup[];
}
