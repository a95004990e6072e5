import type { AreaSlots } from '../slots';
import { pre } from './pre';
import { y1 } from './y1';
import { y2 } from './y2';
import { y3 } from './y3';

export const comprehension: AreaSlots = { pre, y1, y2, y3 };
