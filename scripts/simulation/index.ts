import { SCHOOL_YEARS } from '@shared/vocabulary';

import { activities } from '@/content/activities';
import { quizItems } from '@/content/items';

import { type Profile, simulateYear, WEEKS } from './schoolYear';

const CHILDREN_PER_GROUP = 50;
const DRY_WEEKS_LIMIT = 0.05;
const PROFILES: Record<string, Profile> = {
  struggling: { startingSkill: [0.05, 0.4], gainPerWeek: 0.003, gainPerActivity: 0.005 },
  average: { startingSkill: [0.3, 0.7], gainPerWeek: 0.005, gainPerActivity: 0.01 },
  fast: { startingSkill: [0.5, 0.95], gainPerWeek: 0.01, gainPerActivity: 0.03 },
};

const groups = SCHOOL_YEARS.flatMap((schoolYear) =>
  Object.entries(PROFILES).map(([name, profile]) => {
    const years = Array.from({ length: CHILDREN_PER_GROUP }, (_, child) =>
      simulateYear({
        profile,
        schoolYear,
        catalog: activities,
        quizItems,
        seed: `${schoolYear} ${name} ${child}`,
      }),
    );
    const weeks = years.flatMap((year) => year.weeks);
    return {
      name: `${schoolYear} ${name}`,
      brokenRules: years.flatMap((year) => year.brokenRules),
      emptyWeeks: weeks.filter((week) => week.wasEmpty).length,
      dryShare: weeks.filter((week) => week.dryAreas.length > 0).length / weeks.length,
      dryCells: weeks.flatMap((week) => week.dryAreas.map((area) => `${area.areaKey} level ${area.level}`)),
      risesPerChild: years.reduce((sum, year) => sum + year.rises, 0) / years.length,
    };
  }),
);

function tally(names: string[]): string {
  return [...new Set(names)]
    .map((name) => ({ name, count: names.filter((each) => each === name).length }))
    .sort((a, b) => b.count - a.count)
    .map(({ name, count }) => `${name} (${count})`)
    .join(', ');
}

console.log(
  `${CHILDREN_PER_GROUP} children per row, ${WEEKS} weeks, three activities a week, ${activities.length} activities in the catalog.`,
);
console.table(
  Object.fromEntries(
    groups.map((group) => [
      group.name,
      {
        'rule violations': group.brokenRules.length,
        'weeks with an empty plan': group.emptyWeeks,
        '% of weeks with a weak area dry': Number((100 * group.dryShare).toFixed(1)),
        'rises per child': Number(group.risesPerChild.toFixed(1)),
      },
    ]),
  ),
);

const failures = groups.flatMap(({ name, brokenRules, emptyWeeks, dryShare, dryCells }) => [
  ...(brokenRules.length > 0 ? [`${name} broke: ${tally(brokenRules)}`] : []),
  ...(emptyWeeks > 0 ? [`${name} ran out of activities in every area at once`] : []),
  ...(dryShare >= DRY_WEEKS_LIMIT ? [`${name} had days with nothing in: ${tally(dryCells)}`] : []),
]);
console.log(
  failures.join('\n') ||
    `Passed: no violation, no empty plan, and under ${100 * DRY_WEEKS_LIMIT}% in every row.`,
);
process.exitCode = failures.length > 0 ? 1 : 0;
