import type { ChoiceQuestion, Option, Speech, TilesQuestion } from '@/types/question.types';
import type { Cue } from '@/types/voice.types';

import { narrate } from './narration';
import { keyPicks, noPicks, type Picks, tapOption } from './picks';
import { interactionOf } from './sitting';

/** One moment of a shown example. */
export interface Beat {
  picks: Picks;
  say?: Cue | Speech;
  lit?: number;
  /** The option or button under the hand. */
  hand?: number | 'listen' | 'unsure' | 'go';
}

/** The mascot answers a practice item step by step. The first example also shows the two side buttons. */
export function exampleBeats(
  question: ChoiceQuestion | TilesQuestion,
  options: Option[],
  showsButtons: boolean,
): Beat[] {
  let picks = noPicks(question);
  const beats: Beat[] = [{ picks, say: 'watch' }];
  for (const line of narrate(question, options)) beats.push({ picks, say: line, lit: line.option });
  if (showsButtons)
    beats.push({ picks, say: 'listenHow', hand: 'listen' }, { picks, say: 'unsureHow', hand: 'unsure' });

  const interaction = interactionOf(question);
  for (const [turn, option] of keyPicks(question, options).entries()) {
    beats.push({ picks, hand: option, say: turn === 0 && interaction !== 'adult' ? interaction : undefined });
    picks = tapOption(question, picks, option);
    beats.push({ picks, hand: option });
  }
  return [...beats, { picks, say: 'confirmHow', hand: 'go' }];
}
