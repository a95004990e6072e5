import type { AuthoredActivity } from '@/types/activity.types';

import { capybaraEntry } from './capybaraEntry';
import { farmCaptions } from './farmCaptions';
import { frogInvitation } from './frogInvitation';
import { fruitFaceRecipe } from './fruitFaceRecipe';
import { goatOnBusNews } from './goatOnBusNews';
import { houseRiddles } from './houseRiddles';
import { libraryNotice } from './libraryNotice';
import { lostPetPoster } from './lostPetPoster';
import { mangoIceRecipe } from './mangoIceRecipe';
import { newSchoolDiary } from './newSchoolDiary';
import { noteFromDad } from './noteFromDad';
import { picnicList } from './picnicList';
import { raindropRhyme } from './raindropRhyme';
import { readerLetter } from './readerLetter';
import { seaTurtleFacts } from './seaTurtleFacts';
import { stringPhoneSteps } from './stringPhoneSteps';
import { tagRules } from './tagRules';
import { talentShowInvitation } from './talentShowInvitation';
import { toySwapPoster } from './toySwapPoster';
import { treasureNote } from './treasureNote';

export const texts: AuthoredActivity[] = [
  capybaraEntry,
  farmCaptions,
  frogInvitation,
  fruitFaceRecipe,
  goatOnBusNews,
  houseRiddles,
  libraryNotice,
  lostPetPoster,
  mangoIceRecipe,
  newSchoolDiary,
  noteFromDad,
  picnicList,
  raindropRhyme,
  readerLetter,
  seaTurtleFacts,
  stringPhoneSteps,
  tagRules,
  talentShowInvitation,
  toySwapPoster,
  treasureNote,
];
