import type { AuthoredActivity } from '@/types/activity.types';

import { books } from './books';
import { games } from './games';
import { songs } from './songs';
import { texts } from './texts';

export const activities: AuthoredActivity[] = [...games, ...books, ...songs, ...texts];
