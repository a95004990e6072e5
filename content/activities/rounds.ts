import type { Round } from '@/types/activity.types';
import type { Option, Stimulus } from '@/types/question.types';

import { noto } from '../authoring';
import { sayText } from '../lexicon/speech';

/** Text as it is drawn, or a picture with the name that adults and screen readers get. */
export type Card = string | [name: string, icon: string];

interface Wording {
  /** Spoken in the app. */
  ask: string;
  /** Spoken after a wrong try. It shows how to think and does not give the answer. */
  hint: string;
  /** The instruction on the worksheet, where it differs from `ask`. */
  onPaper?: string;
  adultSays?: string;
  stimulus?: Stimulus;
  /** The cards are said aloud, for a child who does not read them yet. */
  aloud?: boolean;
}

function toOption(card: Card, aloud = false): Option {
  const face =
    typeof card === 'string' ? { value: card, text: card } : { value: card[0], picture: noto(card[1]) };
  return aloud ? { ...face, speech: sayText(face.value) } : face;
}

function worded({ ask, hint, onPaper = ask, adultSays, stimulus }: Wording) {
  return {
    prompt: [sayText(ask)],
    hint: [sayText(hint)],
    onPaper,
    ...(adultSays && { adultSays }),
    ...(stimulus && { stimulus }),
  };
}

/** A question with one right card. */
export function pickRound(round: Wording & { right: Card; wrong: Card[] }): Round {
  const right = toOption(round.right, round.aloud);
  const wrong = round.wrong.map((card) => toOption(card, round.aloud));
  return { kind: 'choice', ...worded(round), options: [right, ...wrong], key: [right.value] };
}

/** Cards to put in order, in an open row or in the gaps (null) of a frame. */
export function orderRound(
  round: Wording & { order: Card[]; spare?: Card[]; frame?: (string | null)[] },
): Round {
  const { order, spare = [], frame, aloud } = round;
  return {
    kind: 'tiles',
    ...worded(round),
    ...(frame && { frame }),
    options: [...order, ...spare].map((card) => toOption(card, aloud)),
    key: order.map((card) => toOption(card).value),
  };
}
