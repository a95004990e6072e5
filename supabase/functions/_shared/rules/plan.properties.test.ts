import fc from 'fast-check';

import { seededRandom } from '@/domain/shuffle';
import { withPlan } from '@/scripts/simulation/schoolYear';
import { violations } from '@/scripts/simulation/violations';

import { ACTIVITY_TYPES, AREA_KEYS, LEVELS, SCHOOL_YEARS, SUBSKILLS } from '../vocabulary';
import { eligibleActivities, nextEligibleDate } from './eligibility';
import { isOpen } from './history';
import { areasFor, scoreAreas } from './levels';
import { buildPlan, isPlanOutdated, plannedAreas } from './plan';

const HOUR = 60 * 60 * 1000;
const pick = (list, random) => list[Math.floor(random() * list.length)];

function randomCatalog(random) {
  return AREA_KEYS.flatMap((areaKey) =>
    Array.from({ length: pick([0, 3, 8, 14], random) }, (_, n) => {
      const [minLevel, maxLevel] = [pick([1, 1, 2, 3], random), pick(LEVELS, random)].sort();
      return {
        id: `${areaKey}-${n}`,
        areaKey,
        type: pick(ACTIVITY_TYPES, random),
        schoolYears: SCHOOL_YEARS.filter(() => random() < 0.8),
        minLevel,
        maxLevel,
        difficulty: pick(LEVELS, random),
        subskills: [pick(SUBSKILLS[areaKey], random)],
        retired: random() < 0.05,
      };
    }),
  );
}

function assess(input, random) {
  const answers = areasFor(input.schoolYear).flatMap((areaKey) => {
    const skill = random();
    return Array.from({ length: 8 }, () => ({
      areaKey,
      subskill: pick(SUBSKILLS[areaKey], random),
      correct: random() < skill,
    }));
  });
  const completedAt = input.now.toISOString();
  return {
    ...input,
    assessments: [
      ...input.assessments,
      { id: completedAt, status: 'completed', completedAt, results: scoreAreas(answers) },
    ],
    missed: answers.filter((answer) => !answer.correct).map((answer) => answer.subskill),
  };
}

/** Several items may change between two plans, as they do offline. */
function act(input, { action, from, count, score }, random) {
  if (action === 'assess') return assess(input, random);
  if (action === 'changeYear') return { ...input, schoolYear: pick(SCHOOL_YEARS, random) };
  const touched = input.planItems.filter(isOpen).slice(from, from + count);
  const change = {
    status: action,
    score: action === 'done' ? score : null,
    completedAt: action === 'inProgress' ? null : input.now.toISOString(),
  };
  return {
    ...input,
    planItems: input.planItems.map((item) => (touched.includes(item) ? { ...item, ...change } : item)),
  };
}

const step = fc.record({
  action: fc.constantFrom('done', 'done', 'done', 'done', 'skipped', 'inProgress', 'assess', 'changeYear'),
  from: fc.constantFrom(0, 0, 0, 2, 5),
  count: fc.integer({ min: 1, max: 4 }),
  score: fc.constantFrom(0, 39, 40, 79, 80, 100),
  hours: fc.constantFrom(1, 24, 240, 719, 720),
});

/** Calls `check` with every plan of 1,000 seeded histories. */
function forEveryPlan(seed, check) {
  fc.assert(
    fc.property(fc.nat(), fc.array(step, { minLength: 2, maxLength: 8 }), (world, steps) => {
      const random = seededRandom(String(world));
      const start = {
        catalog: randomCatalog(random),
        schoolYear: pick(SCHOOL_YEARS, random),
        now: new Date('2027-02-01'),
      };
      let input = assess({ ...start, assessments: [], planItems: [] }, random);
      for (const next of steps) {
        const plan = buildPlan(input);
        check(input, plan);
        input = act(
          { ...withPlan(input, plan), now: new Date(input.now.getTime() + next.hours * HOUR) },
          next,
          random,
        );
      }
    }),
    { seed, numRuns: 1000 },
  );
}

test('no plan breaks a rule of order, limits, year, level, easing, refilling or the 30 days', () => {
  const reasons = new Set();
  forEveryPlan(1, (input, plan) => {
    expect(violations(input, plan)).toEqual([]);
    plan.forEach((item) => reasons.add(item.reason.kind));
  });
  expect([...reasons].sort()).toEqual([
    'easier',
    'foundation',
    'keepStrong',
    'levelUp',
    'missed',
    'practice',
  ]);
});

test('planning again changes nothing, in whatever order the rows are read', () => {
  const outline = (items) =>
    items.map(({ id, priority, reason }) => [id, priority, reason.kind, reason.subskill]).join();
  forEveryPlan(2, (input, plan) => {
    const saved = withPlan(input, plan);
    const again = buildPlan({
      ...saved,
      catalog: saved.catalog.toReversed(),
      planItems: saved.planItems.toReversed(),
      assessments: saved.assessments.toReversed(),
      missed: saved.missed.toReversed(),
    });
    expect(outline(again)).toBe(outline(saved.planItems.filter(isOpen)));
    expect(isPlanOutdated(saved)).toBe(false);
  });
});

test('an eligible open item keeps its id, but for one place after a rise or an assessment', () => {
  forEveryPlan(3, (input, plan) => {
    const churned = plannedAreas(input, input.schoolYear).filter((area) => {
      const eligible = eligibleActivities(area, input).map(({ id }) => id);
      const lostOne = input.planItems.some(
        (item) =>
          isOpen(item) && eligible.includes(item.activityId) && !plan.some(({ id }) => id === item.id),
      );
      const added = plan.filter(({ id, areaKey }) => id === null && areaKey === area.areaKey).length;
      return !area.needsEasier && lostOne && added > (area.recentScores.length === 0 ? 1 : 0);
    });
    expect(churned).toEqual([]);
  });
});

test('an area that has run out fills again on the date promised, and not before', () => {
  let promises = 0;
  forEveryPlan(4, (input) => {
    for (const area of plannedAreas(input, input.schoolYear)) {
      const date = nextEligibleDate(area, input);
      if (!date || date <= input.now) continue;
      promises += 1;
      expect(eligibleActivities(area, { ...input, now: new Date(date.getTime() - 1) })).toHaveLength(0);
      expect(eligibleActivities(area, { ...input, now: date })).not.toHaveLength(0);
    }
  });
  expect(promises).toBeGreaterThan(100);
});

test('the judge itself notices a broken plan', () => {
  const random = seededRandom('judge');
  const start = { catalog: randomCatalog(random), schoolYear: 'y1', now: new Date('2027-02-01') };
  const input = assess({ ...start, assessments: [], planItems: [] }, random);
  const plan = buildPlan(input);

  expect(violations(input, plan.toReversed())).toContain('weakest area first');
  expect(violations(input, plan.slice(0, -1))).toContain('no place left unused');
  expect(violations(input, [plan[0], ...plan])).toContain('no activity twice');
  expect(violations({ ...input, catalog: [] }, plan)).toContain('year, level and the 30 days');
});
