import type { AuthoredActivity } from '@/types/activity.types';

import { antAndStrawberry } from './antAndStrawberry';
import { camelSuitcase } from './camelSuitcase';
import { grandpaLetters } from './grandpaLetters';
import { hoarseRooster } from './hoarseRooster';
import { jaguarShade } from './jaguarShade';
import { lastPlace } from './lastPlace';
import { literalRobot } from './literalRobot';
import { missingSandals } from './missingSandals';
import { moonInBucket } from './moonInBucket';
import { mysterySeed } from './mysterySeed';
import { nightNoise } from './nightNoise';
import { schoolBoat } from './schoolBoat';
import { slothOnTime } from './slothOnTime';
import { walkingHat } from './walkingHat';
import { whaleHiccups } from './whaleHiccups';
import { wordCollector } from './wordCollector';

export const books: AuthoredActivity[] = [
  antAndStrawberry,
  camelSuitcase,
  grandpaLetters,
  hoarseRooster,
  jaguarShade,
  lastPlace,
  literalRobot,
  missingSandals,
  moonInBucket,
  mysterySeed,
  nightNoise,
  schoolBoat,
  slothOnTime,
  walkingHat,
  whaleHiccups,
  wordCollector,
];
