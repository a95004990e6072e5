import activityDone from '@/assets/cues/activityDone.mp3';
import adultIntro from '@/assets/cues/adultIntro.mp3';
import adultPaper from '@/assets/cues/adultPaper.mp3';
import buildRow from '@/assets/cues/buildRow.mp3';
import callAdult from '@/assets/cues/callAdult.mp3';
import confirmHow from '@/assets/cues/confirmHow.mp3';
import fillGaps from '@/assets/cues/fillGaps.mp3';
import finished from '@/assets/cues/finished.mp3';
import hello from '@/assets/cues/hello.mp3';
import helloAgain from '@/assets/cues/helloAgain.mp3';
import listenHow from '@/assets/cues/listenHow.mp3';
import needAdult from '@/assets/cues/needAdult.mp3';
import paused from '@/assets/cues/paused.mp3';
import pickMany from '@/assets/cues/pickMany.mp3';
import pickOne from '@/assets/cues/pickOne.mp3';
import readText from '@/assets/cues/readText.mp3';
import restBreathe from '@/assets/cues/restBreathe.mp3';
import restClap from '@/assets/cues/restClap.mp3';
import restStretch from '@/assets/cues/restStretch.mp3';
import restWings from '@/assets/cues/restWings.mp3';
import review from '@/assets/cues/review.mp3';
import right from '@/assets/cues/right.mp3';
import sample from '@/assets/cues/sample.mp3';
import showAnswer from '@/assets/cues/showAnswer.mp3';
import singAlong from '@/assets/cues/singAlong.mp3';
import toQuestions from '@/assets/cues/toQuestions.mp3';
import traceHow from '@/assets/cues/traceHow.mp3';
import tryAgain from '@/assets/cues/tryAgain.mp3';
import turnPage from '@/assets/cues/turnPage.mp3';
import unsure from '@/assets/cues/unsure.mp3';
import unsureHow from '@/assets/cues/unsureHow.mp3';
import watch from '@/assets/cues/watch.mp3';
import yourTurn from '@/assets/cues/yourTurn.mp3';
import type { Cue, SoundSource } from '@/types/voice.types';

/** What the app itself says ships with it, so the sound check needs no download. */
export const CUE_CLIPS: Record<Cue, SoundSource> = {
  activityDone,
  adultIntro,
  adultPaper,
  buildRow,
  callAdult,
  confirmHow,
  fillGaps,
  finished,
  hello,
  helloAgain,
  listenHow,
  needAdult,
  paused,
  pickMany,
  pickOne,
  readText,
  restBreathe,
  restClap,
  restStretch,
  restWings,
  review,
  right,
  sample,
  showAnswer,
  singAlong,
  toQuestions,
  traceHow,
  tryAgain,
  turnPage,
  unsure,
  unsureHow,
  watch,
  yourTurn,
};
