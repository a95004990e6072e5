import type { AuthoredActivity } from '@/types/activity.types';

import { animalTrain } from './animalTrain';

export const songs: AuthoredActivity[] = [animalTrain];
