import { type AreaKey, SCHOOL_YEARS, type SchoolYear } from '@shared/vocabulary';

import type { QuizItem } from '@/types/question.types';
import type { Passage } from '@/types/report.types';
import { t } from '@/utils/i18n';

/** The curriculum asks none of these of pre-school, so there even a pre-school code is only the nearest. */
const NOT_IN_PRE_SCHOOL: AreaKey[] = ['letters', 'decoding', 'spelling'];

/** The first and last year of a code, pre-school being 0: EI03 is 0, EF02 is 2, EF15 is 1 to 5. */
function yearsOf(code: string): [number, number] {
  if (code.startsWith('EI')) return [0, 0];
  const last = Number(code.charAt(3));
  return [Number(code.charAt(2)) || last, last];
}

function labelFor(code: string, areaKey: AreaKey, schoolYear: SchoolYear): string {
  const [first, last] = yearsOf(code);
  const year = SCHOOL_YEARS.indexOf(schoolYear);
  if (year > last) return t('report.codes.review', { code });
  const isAhead = year < first || (schoolYear === 'pre' && NOT_IN_PRE_SCHOOL.includes(areaKey));
  return isAhead ? t('report.codes.ahead', { code }) : code;
}

export function explainCodes(asked: QuizItem[], areaKey: AreaKey, schoolYear: SchoolYear): Passage[] {
  return [...new Set(asked.flatMap((item) => item.curriculumCodes))].sort().map((code) => ({
    title: labelFor(code, areaKey, schoolYear),
    // The catalog can gain a code before the app does.
    text: t(`skills.codes.${code}`, { defaultValue: '' }),
  }));
}
