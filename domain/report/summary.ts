import { isWeak } from '@shared/rules/levels';

import type { Role } from '@/types/records.types';
import type { Report } from '@/types/report.types';
import { t } from '@/utils/i18n';

import { adviceFor } from './area';
import { isUnsure } from './attempts';
import type { Finding } from './findings';
import { outOf, rightAnswers } from './wording';

/** The best thing that is true, down to having finished. */
function strengthOf(findings: Finding[], best: Finding): string {
  const facts = { area: t(`common.areas.${best.areaKey}`), score: outOf(rightAnswers(best)) };
  if (!isWeak(best.level)) return t('report.summary.strongArea', facts);

  const [mastered] = findings
    .flatMap(({ tallies }) => tallies)
    .filter(({ right, total }) => total >= 2 && right === total)
    .sort((a, b) => b.total - a.total);
  if (mastered)
    return t('report.summary.strongSubskill', { subskill: t(`skills.subskills.${mastered.subskill}`) });
  if (best.level === 2) return t('report.summary.bestArea', facts);

  const misses = findings.flatMap(({ attempts }) => attempts).filter(({ correct }) => !correct);
  const admitted = misses.filter((attempt) => isUnsure(attempt) && !attempt.hasty);
  return t(2 * admitted.length > misses.length ? 'report.summary.saidUnsure' : 'report.summary.finished');
}

function focusOf(first: Finding, best: Finding): string {
  const area = t(`common.areas.${first.areaKey}`);
  const subskill = first.missed[0] && t(`skills.subskills.${first.missed[0]}`);
  if (first.percentCorrect === 100) return t('report.summary.allRight');
  if (!isWeak(first.level)) return t('report.summary.noneWeak', { topic: subskill ?? area });

  const sentences: string[] = [];
  if (first.needsFoundations) sentences.push(t('report.summary.focusBase', { area }));
  else if (subskill) sentences.push(t('report.summary.focusSubskill', { area, subskill }));
  else sentences.push(t('report.summary.focusArea', { area }));

  if (first.followsDecoding) sentences.push(t('report.summary.afterDecoding'));
  if (isWeak(best.level)) sentences.push(t('report.summary.allWeak'));
  return sentences.join(' ');
}

function todayFor(first: Finding, best: Finding, role: Role): string {
  // With nothing missed, the challenge comes from the most advanced area.
  if (first.percentCorrect === 100) return adviceFor(best, role);
  const [subskill] = first.missed;
  return subskill && !first.needsFoundations ? t(`advice.games.${subskill}.${role}`) : adviceFor(first, role);
}

/** Takes the findings with the area that most needs work first. */
export function summarize(findings: Finding[], role: Role): Report['summary'] {
  const [first] = findings;
  const best = findings.at(-1);
  if (!first || !best) throw new Error('An assessment without results has no report.');
  return [
    { title: t('report.summary.strength'), text: strengthOf(findings, best) },
    {
      title: t(isWeak(first.level) ? 'report.summary.focus' : 'report.summary.nextStep'),
      text: focusOf(first, best),
    },
    { title: t(`report.summary.today.${role}`), text: todayFor(first, best, role) },
  ];
}
