import { activities } from './activities';
import { quizItems } from './items';
import { skillAreas } from './skillAreas';

/** All that is built and published. */
export const catalog = { skillAreas, quizItems, activities };

export type Catalog = typeof catalog;
