import type { AuthoredActivity } from '@/types/activity.types';

export const books: AuthoredActivity[] = [];
