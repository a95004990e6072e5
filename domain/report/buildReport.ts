import type { QuizItem } from '@/types/question.types';
import type { Child, Role } from '@/types/records.types';
import type { Report } from '@/types/report.types';
import { formatDay } from '@/utils/dates';
import { t } from '@/utils/i18n';

import { compare, describeArea } from './area';
import { attemptsOf } from './attempts';
import { findPatterns } from './evidence';
import { type Finding, findingsOf } from './findings';
import { summarize } from './summary';
import { type CompletedAssessment, listed, yearAndDay } from './wording';

export interface ReportSources {
  child: Pick<Child, 'id' | 'nickname'>;
  role: Role;
  assessment: CompletedAssessment;
  /** The completed assessment just before this one. */
  previous?: CompletedAssessment;
  /** Whichever items are on the device; levels need none. */
  items: QuizItem[];
}

function namesOf(findings: Finding[]): string {
  return listed(findings.map(({ areaKey }) => t(`common.areas.${areaKey}`)));
}

/** Voices spell out a word in capitals, and a stretched sound (MMMALA) letter by letter. */
function forVoice(text: string): string {
  return text.replace(/[A-ZÀ-Ú]{2,}/g, (word) => word.toLowerCase()).replace(/([a-zà-ú])\1{2,}/g, '$1');
}

/** Reads only what was frozen with the assessment, so nothing that happens later changes its report. */
export function buildReport({ child, role, assessment, previous, items }: ReportSources): Report {
  const attempts = attemptsOf(assessment, items);
  const findings = findingsOf(assessment, attempts);
  const earlier = previous ? findingsOf(previous, attemptsOf(previous, items)) : [];
  const beforeOf = (now: Finding) => earlier.find(({ areaKey }) => areaKey === now.areaKey);

  const summary = summarize(findings, role);
  const rushed = namesOf(findings.filter(({ rush }) => rush));
  const stuck = namesOf(findings.filter((now) => now.level === 1 && beforeOf(now)?.level === 1));
  const areas = findings.map((now) => {
    const before = beforeOf(now);
    return describeArea(now, role, previous && before ? compare(before, previous.completedAt, now) : null);
  });

  return {
    childId: child.id,
    nickname: child.nickname,
    subtitle: yearAndDay(assessment),
    // Joined here, since i18next would read braces in a nickname as placeholders.
    fileTitle: [t('report.title'), child.nickname, formatDay(assessment.completedAt)].join(' '),
    summary,
    spoken: forVoice(summary.map(({ title, text }) => `${title}. ${text}`).join(' ')),
    rushed: rushed ? t('report.summary.rushed', { areas: rushed }) : null,
    stillStarting: stuck ? t(`report.notes.stillStarting.${role}`, { areas: stuck }) : null,
    otherYear:
      previous && previous.schoolYear !== assessment.schoolYear
        ? t('report.comparison.otherYear', { year: t(`common.years.${previous.schoolYear}`) })
        : null,
    areas,
    adviceTitle: t(`report.advice.${role}`),
    patterns: findPatterns(attempts),
    hasEvidence: attempts.length > 0,
  };
}
