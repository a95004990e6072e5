import { AREA_KEYS } from '@shared/vocabulary';

import { common } from '@/locales/pt-BR/common';

import { quizItems } from './items';

/** Each area carries the curriculum codes that its diagnostic items test. */
export const skillAreas = AREA_KEYS.map((key) => {
  const codes = quizItems.filter(({ areaKey }) => areaKey === key).flatMap((item) => item.curriculumCodes);
  return { key, name: common.areas[key], curriculumCodes: [...new Set(codes)].sort() };
});
