import { completedAssessments, type PastAssessment } from '../_shared/rules/history.ts';
import { areasFor, ITEMS_PER_AREA, scoreAreas } from '../_shared/rules/levels.ts';
import { buildPlan, type PlanInput } from '../_shared/rules/plan.ts';
import type { AreaKey, SchoolYear, Subskill } from '../_shared/vocabulary.ts';

interface AnsweredAssessment extends PastAssessment {
  schoolYear: SchoolYear;
  answers: { areaKey: AreaKey; subskill: Subskill; correct: boolean }[];
}

/** What `read_plan_sources` returns. */
export interface PlanSources extends Pick<PlanInput, 'schoolYear' | 'planItems' | 'catalog'> {
  revision: string;
  assessments: AnsweredAssessment[];
}

/** An assessment can reach the server ahead of its answers, and counting it then would give wrong levels. */
function isReadyToCount({ results, schoolYear, answers }: AnsweredAssessment): boolean {
  const hasAllOf = (areaKey: AreaKey) =>
    answers.filter((each) => each.areaKey === areaKey).length >= ITEMS_PER_AREA;
  return results.length === 0 && areasFor(schoolYear).every(hasAllOf);
}

/** The area results that are not stored yet, and the plan that follows from all of them. */
export function planFrom(sources: PlanSources, now: Date) {
  const counted = sources.assessments
    .filter(isReadyToCount)
    .map((assessment) => ({ ...assessment, results: scoreAreas(assessment.answers) }));
  const assessments = completedAssessments([...sources.assessments, ...counted]);
  const missed = (assessments.at(-1)?.answers ?? [])
    .filter(({ correct }) => !correct)
    .map(({ subskill }) => subskill);

  return {
    results: counted.flatMap(({ id, results }) => results.map((result) => ({ assessmentId: id, ...result }))),
    items: buildPlan({ ...sources, assessments, missed, now }),
  };
}
