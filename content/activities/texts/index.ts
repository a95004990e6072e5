import type { AuthoredActivity } from '@/types/activity.types';

import { noteFromDad } from './noteFromDad';

export const texts: AuthoredActivity[] = [noteFromDad];
