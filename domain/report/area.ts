import type { Role } from '@/types/records.types';
import type { AreaReport, Comparison } from '@/types/report.types';
import { formatDay } from '@/utils/dates';
import { t } from '@/utils/i18n';

import { isUnsure } from './attempts';
import { explainCodes } from './codes';
import { itemEvidence } from './evidence';
import type { Finding } from './findings';
import { capitalized, outOf, rightAnswers } from './wording';

const MOST_GAMES = 2;

function adviceKey({ areaKey, schoolYear }: Finding) {
  if (areaKey !== 'writing') return `advice.areas.${areaKey}.${schoolYear}` as const;
  // Writing starts in the 1st year.
  return `advice.areas.writing.${schoolYear === 'pre' ? 'y1' : schoolYear}` as const;
}

export function adviceFor(finding: Finding, role: Role): string {
  return t(`${adviceKey(finding)}.${finding.level}.${role}`);
}

function verdictOn(before: Finding, now: Finding): string {
  if (before.schoolYear !== now.schoolYear) return t('report.comparison.otherYear');
  if (before.rush || now.rush) return t('report.comparison.rushed');
  const gain = rightAnswers(now) - rightAnswers(before);
  if (gain === 0) return t('report.comparison.same');
  // One answer in eight is chance, even when it crosses into another level.
  if (Math.abs(gain) === 1) return t('report.comparison.close');
  return t(gain > 0 ? 'report.comparison.better' : 'report.comparison.worse');
}

export function compare(before: Finding, beforeAt: string, now: Finding): Comparison {
  const scoreOf = (finding: Finding) =>
    t('report.comparison.score', { level: finding.level, score: outOf(rightAnswers(finding)) });
  return {
    beforeTitle: t('report.comparison.beforeOn', {
      when:
        before.schoolYear === now.schoolYear ? formatDay(beforeAt) : t(`common.years.${before.schoolYear}`),
    }),
    before: scoreOf(before),
    now: scoreOf(now),
    verdict: verdictOn(before, now),
  };
}

function notesOn({ attempts, tallies, followsDecoding }: Finding): string[] {
  const notes: string[] = [];
  if (followsDecoding) {
    const missedByEar = tallies.some(
      ({ subskill, right, total }) => subskill === 'listening' && 2 * right < total,
    );
    notes.push(t(missedByEar ? 'report.notes.decodingAndListening' : 'report.notes.decoding'));
  }
  const unsure = attempts.filter(isUnsure).length;
  if (unsure > 0) notes.push(t('report.notes.unsure', { score: outOf(unsure) }));
  return notes;
}

export function describeArea(finding: Finding, role: Role, comparison: Comparison | null): AreaReport {
  const { areaKey, schoolYear, level, attempts, rush, needsFoundations } = finding;
  const goal = t(`${adviceKey(finding)}.goal`);
  return {
    areaKey,
    name: t(`common.areas.${areaKey}`),
    level,
    levelName: t('common.levelOf', { level, name: t(`common.levels.${level}`) }),
    percent: `${Number(finding.percentCorrect.toFixed(1))}%`.replace('.', ','),
    score: outOf(rightAnswers(finding)),
    goal: capitalized(`${goal}.`),
    meaning: `${t(`report.goal.${schoolYear}`, { goal })} ${t(`report.meaning.${level}`)}`,
    comparison,
    rushed: rush && t('report.notes.rushed', { score: outOf(rush.hasty, rush.total) }),
    notes: notesOn(finding),
    advice: adviceFor(finding, role),
    games: finding.missed.slice(0, needsFoundations ? 1 : MOST_GAMES).map((subskill) => ({
      title: t(needsFoundations ? 'report.trainLater' : 'report.train', {
        subskill: t(`skills.subskills.${subskill}`),
      }),
      text: t(`advice.games.${subskill}.${role}`),
    })),
    codes: explainCodes(
      attempts.map(({ item }) => item),
      areaKey,
      schoolYear,
    ),
    subskills: finding.tallies.map(({ subskill, right, total }) => ({
      title: capitalized(t(`skills.subskills.${subskill}`)),
      text: outOf(right, total),
    })),
    items: attempts.map(itemEvidence),
  };
}
