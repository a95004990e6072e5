import { completedAssessments, type History, oldestFirst, type PastItem } from './history.ts';
import { isWeak } from './levels.ts';
import { areaStandings, SCORES_TO_JUDGE } from './workingLevel.ts';

/**
 * Which of the `open` items, given in priority order, to suggest now. The areas take turns down the plan:
 * three activities in a weak one, enough to judge its level, and one in a strong one.
 * Always suggesting the first item would use up one area while the others waited for weeks.
 */
export function nextItem<Item extends PastItem>(open: readonly Item[], history: History): Item | undefined {
  const started = open.find(({ status }) => status === 'inProgress');
  const assessedAt = completedAssessments(history.assessments).at(-1)?.completedAt;
  if (started || !assessedAt) return started ?? open[0];

  const practised = oldestFirst(history.planItems)
    .filter(
      ({ status, completedAt }) => status === 'done' && Date.parse(completedAt) >= Date.parse(assessedAt),
    )
    .map(({ areaKey }) => areaKey);
  const last = areaStandings(history).find(({ areaKey }) => areaKey === practised.at(-1));
  const lately = practised.slice(-SCORES_TO_JUDGE).filter((areaKey) => areaKey === last?.areaKey);
  const isMidTurn = last && isWeak(last.level) && lately.length < SCORES_TO_JUDGE;

  const longestWaitingFirst = [...open].sort(
    (a, b) => practised.lastIndexOf(a.areaKey) - practised.lastIndexOf(b.areaKey),
  );
  return open.find(({ areaKey }) => isMidTurn && areaKey === last.areaKey) ?? longestWaitingFirst[0];
}
