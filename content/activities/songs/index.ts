import type { AuthoredActivity } from '@/types/activity.types';

import { alligatorAtMarket } from './alligatorAtMarket';
import { animalTrain } from './animalTrain';
import { goalkeeperXote } from './goalkeeperXote';
import { riverJourney } from './riverJourney';
import { snakeJoinsBand } from './snakeJoinsBand';
import { swappingGame } from './swappingGame';
import { waitingForRain } from './waitingForRain';
import { whoIsAwake } from './whoIsAwake';

export const songs: AuthoredActivity[] = [
  alligatorAtMarket,
  animalTrain,
  goalkeeperXote,
  riverJourney,
  snakeJoinsBand,
  swappingGame,
  waitingForRain,
  whoIsAwake,
];
