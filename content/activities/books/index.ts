import type { AuthoredActivity } from '@/types/activity.types';

import { walkingHat } from './walkingHat';

export const books: AuthoredActivity[] = [walkingHat];
